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
    expect(languageName('de-AT')).toBe('Deutsch (AT)');
  });

  it('shows an unlisted language as its tag', () => {
    expect(languageName('sw-KE')).toBe('sw-KE');
  });
});
