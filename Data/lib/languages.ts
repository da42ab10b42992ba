export const UI_LANGUAGES = [
  'en',
  'fr',
  'de',
  'es',
  'it',
  'el',
  'nl',
  'pl',
  'ja',
  'pt-BR',
  'pt-PT',
] as const;

export type UiLanguage = (typeof UI_LANGUAGES)[number];

const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** Turns `pt_br` into `pt-BR`. Returns null for what is no language tag. */
export function normalizeLanguage(code: string): string | null {
  const tag = code.trim().replaceAll('_', '-');
  if (!LANGUAGE_TAG.test(tag)) return null;
  return Intl.getCanonicalLocales(tag)[0] ?? null;
}

/** `pt` for `pt-BR`. */
export function baseLanguage(tag: string): string {
  return tag.replace(/[-_].*/, '').toLowerCase();
}

/** Picks the exact tag, else the bare language, else a regional sibling. */
export function closestLanguage<Tag extends string>(
  wanted: string,
  available: readonly Tag[],
): Tag | undefined {
  const base = baseLanguage(wanted);
  return (
    available.find(tag => tag.toLowerCase() === wanted.toLowerCase()) ??
    available.find(tag => tag.toLowerCase() === base) ??
    available.find(tag => baseLanguage(tag) === base)
  );
}
