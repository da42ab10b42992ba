import languages from 'cldr-localenames-full/main/en/languages.json';
import scripts from 'cldr-localenames-full/main/en/scripts.json';
import territories from 'cldr-localenames-full/main/en/territories.json';

import { baseLanguage, normalizeLanguage } from '@tapeko/data/languages';

/** The common languages by their own names, so that their speakers can always find them. */
const OWN_NAMES: Record<string, string> = {
  ar: 'العربية',
  bg: 'Български',
  ca: 'Català',
  cs: 'Čeština',
  cy: 'Cymraeg',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  et: 'Eesti',
  eu: 'Euskara',
  fa: 'فارسی',
  fi: 'Suomi',
  fr: 'Français',
  ga: 'Gaeilge',
  gl: 'Galego',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  is: 'Íslenska',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  lt: 'Lietuvių',
  lv: 'Latviešu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  no: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sr: 'Српски',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  zh: '中文',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** Unicode's name for every subtag, because Hermes lacks Intl.DisplayNames. */
const ENGLISH_NAMES: Record<string, string> = {
  ...languages.main.en.localeDisplayNames.languages,
  ...scripts.main.en.localeDisplayNames.scripts,
  ...territories.main.en.localeDisplayNames.territories,
};

/** "Deutsch (Austria)" for `de-AT`. A rarer language has its English name. */
export function languageName(tag: string): string {
  const ownName = OWN_NAMES[tag];
  if (ownName) return ownName;

  const [language = tag, ...variants] = tag
    .split('-')
    .map(subtag => OWN_NAMES[subtag] ?? ENGLISH_NAMES[subtag] ?? subtag);
  return variants.length > 0
    ? `${language} (${variants.join(', ')})`
    : language;
}

/** False for a code that is well formed but names no language, such as `xx`. */
export function isKnownLanguage(code: string): boolean {
  return Object.hasOwn(
    ENGLISH_NAMES,
    baseLanguage(normalizeLanguage(code) ?? ''),
  );
}
