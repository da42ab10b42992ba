import {
  closestLanguage,
  normalizeLanguage,
  preferredLanguage,
} from './languages';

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

test.each([
  ['zh-TW', ['zh', 'zh-Hans', 'zh-Hant'], 'zh-Hant'],
  ['zh-HK', ['zh-CN', 'zh-TW'], 'zh-TW'],
  ['zh-Hant-TW', ['zh-HK', 'zh-TW'], 'zh-TW'],
  ['zh-Hans-HK', ['zh-HK', 'zh-CN'], 'zh-CN'],
  ['zh', ['zh-Hant', 'zh-Hans'], 'zh-Hans'],
  ['zh-TW', ['en', 'zh'], 'zh'],
  ['sr-RS', ['sr-Latn', 'sr-Cyrl'], 'sr-Cyrl'],
  ['uz-Cyrl-UZ', ['uz', 'uz-Cyrl'], 'uz-Cyrl'],
  ['nb-NO', ['nn', 'no'], 'no'],
  ['no', ['en', 'nb'], 'nb'],
  ['iw-IL', ['en', 'he'], 'he'],
  ['PT_br', ['pt', 'pt-BR'], 'pt-BR'],
])('%s among %j gets %s', (wanted, available, match) => {
  expect(preferredLanguage([wanted], available)).toBe(match);
});

test('an earlier wanted language wins over an exact match of a later one', () => {
  expect(preferredLanguage(['fi', 'sv-FI', 'en'], ['en', 'sv'])).toBe('sv');
});

test('a text in another script is no match', () => {
  expect(preferredLanguage(['zh-TW'], ['zh-Hans'])).toBeUndefined();
});

test('a voice for another script is better than none', () => {
  expect(closestLanguage('zh-TW', ['en-US', 'zh-CN'])).toBe('zh-CN');
});
