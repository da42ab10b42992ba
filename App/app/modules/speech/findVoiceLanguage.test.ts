import resetTts from '@dev/libraryDoubles/tts';

import findVoiceLanguage from './findVoiceLanguage';

let engine;

beforeEach(() => {
  engine = resetTts();
  engine.isReady = true;
});

test.each([
  ['pt-PT', ['pt-BR', 'pt-PT'], 'pt-PT'],
  ['pt-PT', ['en-US', 'pt-BR'], 'pt-BR'],
  ['fr', ['fr-CA', 'fr-FR'], 'fr-FR'],
  ['en', ['en-AU', 'en-US'], 'en-US'],
  ['zh-Hant-TW', ['zh-CN', 'zh-TW'], 'zh-TW'],
  ['el', ['en-US'], null],
])('%s among %j is spoken as %s', async (lang, languages, expected) => {
  engine.voices = languages.map(language => ({ language }));

  expect(await findVoiceLanguage(lang, [])).toBe(expected);
});

test('a language without a region gets the phone’s own accent', async () => {
  engine.voices = [{ language: 'en-US' }, { language: 'en-GB' }];

  expect(await findVoiceLanguage('en', ['en-GB'])).toBe('en-GB');
});

test.each(['notInstalled', 'networkConnectionRequired'])(
  'a voice on the phone beats one marked %s',
  async mark => {
    engine.voices = [
      { language: 'de-DE', [mark]: true },
      { language: 'de-AT' },
    ];

    expect(await findVoiceLanguage('de', [])).toBe('de-AT');
  },
);

test('a language missing from the engine’s list is still tried', async () => {
  engine.unlisted = ['pl-PL'];

  expect(await findVoiceLanguage('pl-PL', [])).toBe('pl-PL');
});
