import { textToSpeak } from './content';
import { languageToSpeak } from './textLanguage';

test.each([
  ['あさのくすり', 'en', 'ja'],
  ['冷凍食品の賞味期限', 'de', 'ja'],
  ['Aspirin 朝のくすり', 'en', 'ja'],
  ['Πρωινά χάπια', 'en', 'el'],
  ['Ключи', 'en-US', 'ru'],
  ['备用钥匙', 'en', 'zh'],
  ['열쇠', 'en', 'ko'],
  ['Spare keys', 'el', 'en'],
])('"%s" cannot be %s, so it is spoken in %s', (text, lang, spoken) => {
  expect(languageToSpeak(text, lang)).toBe(spoken);
});

test.each([
  ['Schlüssel', 'de-AT'],
  ['Ключі', 'uk'],
  ['Ključevi', 'sr'],
  ['醤油', 'ja'],
  ['5 μg', 'en'],
  ['500 mg', 'el'],
  ['2027', 'ja'],
  ['The label on this bottle says 醤油', 'en'],
])('"%s" can be %s, and stays so', (text, lang) => {
  expect(languageToSpeak(text, lang)).toBe(lang);
});

test('the user’s language comes before the script’s usual one', () => {
  expect(languageToSpeak('醤油', 'en', 'ja')).toBe('ja');
});

test.each([
  ['あさのくすり', 'en', 'ja'],
  ['しょうゆ', 'jp', 'ja'],
  ['醤油', 'jp', 'ja'],
  ['Πρωινά χάπια', '', 'el'],
])('a tag’s "%s" marked "%s" is spoken in %s', (text, lang, spoken) => {
  expect(textToSpeak([{ text, lang }], 'en')).toEqual({ text, lang: spoken });
});

test('no text is dropped from a tag whose records differ only in script', () => {
  const texts = [
    { text: 'Aspirin', lang: 'en' },
    { text: 'あさのくすり', lang: 'en' },
  ];

  expect(textToSpeak(texts, 'en').text).toBe('Aspirin\nあさのくすり');
});
