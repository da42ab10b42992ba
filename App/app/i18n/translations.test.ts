import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { UI_LANGUAGES } from '@tapeko/data/languages';

import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Each text that names a button, tab or row, with the label that it names. */
const NAMED_BUTTONS = [
  ['home.empty', 'scan.button'],
  ['onboarding.scan.systemSheet', 'scan.button'],
  ['home.emptyNoNfc', 'tabs.Settings'],
  ['features.useSoon.text', 'tabs.Home'],
  ['record.saveFirst', 'common.save'],
  ['several.steps.always', 'record.record'],
  ['several.steps.systemSheet', 'record.record'],
  ['several.steps.systemSheet', 'several.stop'],
  ['several.refill.systemSheet', 'common.save'],
  ['several.kept', 'tabs.Home'],
  ['family.unsendable.more_other', 'tabs.Home'],
  ['family.leave.delete', 'deleted.title'],
  ['family.leave.deleted', 'deleted.title'],
  ['plans.pending', 'plans.continue'],
  ['questions.takeLockedTag.message', 'tabs.Home'],
  ['errors.linkMissing', 'memo.move'],
];

/** Turns `{ a: { b: 'text' } }` into `[['a.b', 'text']]`. */
function flatten(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

function textsOf(language) {
  return Object.fromEntries(flatten(TRANSLATIONS[language]));
}

function placeholdersIn(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

const english = textsOf('en');
const plainKeys = Object.keys(english).filter(key => !PLURAL_SUFFIX.test(key));
const countedKeys = Object.keys(english)
  .filter(key => key.endsWith('_other'))
  .map(key => key.replace(PLURAL_SUFFIX, ''));

describe.each(UI_LANGUAGES)('the %s translation', language => {
  const texts = textsOf(language);
  const keys = Object.keys(texts);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const neededKeys = [
    ...plainKeys,
    ...countedKeys.flatMap(key =>
      pluralCategories.map(form => `${key}_${form}`),
    ),
  ];

  it('lacks no text or plural form', () => {
    expect(neededKeys.filter(key => !texts[key])).toEqual([]);
  });

  it('has no extra text or plural form', () => {
    expect(keys.filter(key => !neededKeys.includes(key))).toEqual([]);
  });

  it('has the placeholders of the English texts', () => {
    const mismatched = keys.filter(key => {
      // A plural form that English lacks follows the English `other` form.
      const source =
        english[key] ?? english[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return placeholdersIn(texts[key]) !== placeholdersIn(source);
    });

    expect(mismatched).toEqual([]);
  });

  it('names buttons by their exact labels', () => {
    const misnamed = NAMED_BUTTONS.filter(
      ([text, button]) => !texts[text].includes(texts[button]),
    );

    expect(misnamed).toEqual([]);
  });

  it('never labels a dialog’s yes button like Cancel', () => {
    const { common, questions } = TRANSLATIONS[language];
    const yesLabels = Object.values(questions).map(question => question.yes);

    expect(yesLabels).not.toContain(common.cancel);
  });
});

describe('the two Portuguese translations', () => {
  const brazilian = Object.values(textsOf('pt-BR'));
  const european = Object.values(textsOf('pt-PT'));

  it('differ in most texts', () => {
    const different = brazilian.filter(text => !european.includes(text));

    expect(different.length).toBeGreaterThan(brazilian.length / 2);
  });

  it('keep European words out of the Brazilian texts', () => {
    const words = /\b(telemóve|guardar|partilh|ficheiro|aplicação|definições)/i;

    expect(brazilian.filter(text => words.test(text))).toEqual([]);
  });

  it('keep Brazilian words out of the European texts', () => {
    const words = /\b(celular|salvar|compartilh|arquivo|aplicativo|você)/i;

    expect(european.filter(text => words.test(text))).toEqual([]);
  });
});

describe('the app’s source', () => {
  function readSource() {
    const folder = join(__dirname, '..');
    return readdirSync(folder, { recursive: true })
      .filter(file => /\.tsx?$/.test(file) && !file.includes('.test.'))
      .map(file => readFileSync(join(folder, file), 'utf8'))
      .join('\n');
  }

  /** In a key such as `tabs.${name}`, each blank stands for any one name. */
  function templateKeysIn(source) {
    return [...source.matchAll(/\bt\(\s*`(.+?)`/g)].map(([, template]) => {
      const pattern = template
        .replace(/\${.+?}/g, '\\w+')
        .replaceAll('.', '\\.');
      return new RegExp(`^${pattern}$`);
    });
  }

  it('uses every English text', () => {
    const source = readSource();
    const templates = templateKeysIn(source);

    const unused = [...plainKeys, ...countedKeys]
      .filter(key => !source.includes(`'${key}'`))
      .filter(key => !templates.some(template => template.test(key)));

    expect(unused).toEqual([]);
  });
});
