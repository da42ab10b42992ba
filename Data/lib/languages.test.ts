import { closestLanguage, normalizeLanguage } from './languages';

test.each([
  ['pt_br', 'pt-BR'],
  [' EN ', 'en'],
  ['zh-hant-tw', 'zh-Hant-TW'],
  ['es-419', 'es-419'],
])('"%s" is written %s', (code, tag) => {
  expect(normalizeLanguage(code)).toBe(tag);
});

test.each(['', 'e', 'german', '12', 'en-'])('"%s" is no language tag', code => {
  expect(normalizeLanguage(code)).toBeNull();
});

test('the exact language is preferred', () => {
  expect(closestLanguage('pt-PT', ['pt', 'pt-BR', 'pt-PT'])).toBe('pt-PT');
});

test('the bare language comes before another region’s', () => {
  expect(closestLanguage('de-AT', ['de-CH', 'de'])).toBe('de');
});

test('another region’s form is the last resort', () => {
  expect(closestLanguage('pt-PT', ['en', 'pt-BR'])).toBe('pt-BR');
});

test('a language that only starts alike is no match', () => {
  expect(closestLanguage('fi', ['fil', 'en'])).toBeUndefined();
});
