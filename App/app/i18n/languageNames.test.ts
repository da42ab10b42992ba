import { UI_LANGUAGES } from '@tapeko/data/languages';

import { languageName } from './languageNames';

describe('languageName', () => {
  it('calls a language by its own name', () => {
    expect(languageName('el')).toBe('Ελληνικά');
  });

  it('has a name for each of the app’s languages', () => {
    expect(UI_LANGUAGES.filter(tag => languageName(tag) === tag)).toEqual([]);
  });

  it('adds the region to the name of a regional variant', () => {
    expect(languageName('de-AT')).toBe('Deutsch (Austria)');
  });

  it.each([
    ['sw-KE', 'Swahili (Kenya)'],
    ['yue', 'Cantonese'],
    ['uz-Cyrl', 'Uzbek (Cyrillic)'],
  ])('calls the rarer %s by its English name', (tag, name) => {
    expect(languageName(tag)).toBe(name);
  });

  it('shows a code that names no language as it is', () => {
    expect(languageName('qaa')).toBe('qaa');
  });
});
