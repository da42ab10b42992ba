import { createInstance, type i18n as I18n } from 'i18next';

import {
  baseLanguage,
  closestLanguage,
  UI_LANGUAGES,
  type UiLanguage,
} from '@tapeko/data/languages';

import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof TRANSLATIONS)['en'] };
  }
}

/** The regions that Unicode's CLDR gives European Portuguese. */
const EUROPEAN_PORTUGUESE = /-(AO|CH|CV|FR|GQ|GW|LU|MO|MZ|PT|ST|TL)$/;

function uiLanguageFor(tag: string): UiLanguage | undefined {
  if (baseLanguage(tag) === 'pt')
    return EUROPEAN_PORTUGUESE.test(tag) ? 'pt-PT' : 'pt-BR';
  return closestLanguage(tag, UI_LANGUAGES);
}

/** The first of the phone's languages that the app speaks, or English. */
export function systemLanguage(preferred: string[]): UiLanguage {
  return preferred.map(uiLanguageFor).find(Boolean) ?? 'en';
}

export function createI18n(language: UiLanguage): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([lang, translation]) => [
        lang,
        { translation },
      ]),
    ),
    // React Native draws text as text, so HTML escapes would be read aloud.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
