import { UI_LANGUAGES } from '@tapeko/data/languages';

import { createI18n, systemLanguage } from './createI18n';
import { TRANSLATIONS } from './translations';

describe('systemLanguage', () => {
  it.each([
    ['ja', 'ja'],
    ['de-AT', 'de'],
    ['es-419', 'es'],
    ['pt-PT', 'pt-PT'],
    ['pt-AO', 'pt-PT'],
    ['pt-Latn-MZ', 'pt-PT'],
    ['pt-BR', 'pt-BR'],
    ['pt-US', 'pt-BR'],
    ['pt', 'pt-BR'],
  ])('answers a phone set to %s with %s', (phone, language) => {
    expect(systemLanguage([phone])).toBe(language);
  });

  it('prefers a regional first language to an exact second one', () => {
    expect(systemLanguage(['fr-CA', 'pt-BR'])).toBe('fr');
  });

  it('passes over an unknown language to the phone’s next', () => {
    expect(systemLanguage(['ca-ES', 'es-ES', 'en-GB'])).toBe('es');
  });

  it('falls back to English when it knows none of the languages', () => {
    expect(systemLanguage(['sv-SE', 'fi-FI'])).toBe('en');
  });
});

describe('createI18n', () => {
  it.each(UI_LANGUAGES)('speaks %s at once', language => {
    const { t } = createI18n(language);

    expect(t('scanSheet.scan')).toBe(TRANSLATIONS[language].scanSheet.scan);
  });

  it.each([
    [0, '0 notatek'],
    [1, '1 notatka'],
    [2, '2 notatki'],
    [5, '5 notatek'],
    [12, '12 notatek'],
    [21, '21 notatek'],
    [22, '22 notatki'],
  ])('counts %i in Polish as "%s"', (count, text) => {
    const { t } = createI18n('pl');

    expect(t('home.count', { count })).toBe(text);
  });

  it.each(['Salt & <pepper>', '$t(common.back)', '{{count}} pills'])(
    'says the title "%s" as it was typed',
    name => {
      const { t } = createI18n('en');

      expect(t('record.saved', { name })).toBe(`Saved: ${name}`);
    },
  );
});
