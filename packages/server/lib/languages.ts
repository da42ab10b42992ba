import type { Request } from 'express';

const MAX_WANTED_LANGUAGES = 20;

/** Splits the value of `?lang=`, such as `sv-FI,fi,en`. */
export function parseLanguageList(list = ''): string[] {
  return list
    .split(',', MAX_WANTED_LANGUAGES)
    .map(tag => tag.trim())
    .filter(Boolean);
}

/** Returns the languages of `?lang=`, followed by those of the Accept-Language header. */
export function requestedLanguages(request: Request): string[] {
  const { lang } = request.query;
  const chosen = typeof lang === 'string' ? parseLanguageList(lang) : [];
  return [...chosen, ...request.acceptsLanguages()].slice(
    0,
    MAX_WANTED_LANGUAGES,
  );
}
