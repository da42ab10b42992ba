import type { Request } from 'express';

import { closestLanguage } from '@tapeko/data/languages';

/** The closest match for the first wanted language that has one. */
export function preferredLanguage<Tag extends string>(
  wanted: string[],
  available: readonly Tag[],
): Tag | undefined {
  return wanted
    .map(tag => closestLanguage(tag.replaceAll('_', '-'), available))
    .find(match => match !== undefined);
}

/** Returns `?lang=`, followed by the languages of the Accept-Language header. */
export function requestedLanguages(request: Request): string[] {
  const { lang } = request.query;
  const chosen = typeof lang === 'string' ? [lang] : [];
  return [...chosen, ...request.acceptsLanguages()];
}
