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

/** Phones and venues use either code of each pair. */
const ALIASES = new Map([
  ['nb', 'no'],
  ['iw', 'he'],
  ['in', 'id'],
  ['tl', 'fil'],
]);
const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

type Subtags = { language: string; script?: string; region?: string };

function usualScript(language: string, region = ''): string | undefined {
  if (language === 'zh') {
    return TRADITIONAL_CHINESE_REGIONS.includes(region) ? 'hant' : 'hans';
  }
  return language === 'sr' ? 'cyrl' : undefined;
}

/** Splits a tag into lowercase parts by hand, because Hermes lacks Intl.Locale. */
function parseTag(tag: string): Subtags {
  const [code = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  const language = ALIASES.get(code) ?? code;
  const region = rest.find(subtag => /^([a-z]{2}|\d{3})$/.test(subtag));
  const script = rest.find(subtag => /^[a-z]{4}$/.test(subtag));
  return { language, script: script ?? usualScript(language, region), region };
}

function matchLanguage<Tag extends string>(
  wanted: string,
  available: readonly Tag[],
): Tag | undefined {
  const exact = available.find(
    tag => tag.toLowerCase() === wanted.toLowerCase(),
  );
  if (exact) return exact;

  const { language, script, region } = parseTag(wanted);
  const sameLanguage = available
    .map(tag => ({ tag, ...parseTag(tag) }))
    .filter(other => other.language === language);
  const sameScript = sameLanguage.filter(
    other => !script || !other.script || other.script === script,
  );
  const match =
    sameScript.find(
      other => other.script === script && other.region === region,
    ) ??
    sameScript.find(other => other.script === script && !other.region) ??
    sameScript[0] ??
    // A bare tag such as `zh` does not rule out either script.
    sameLanguage.find(other => other.tag === language);
  return match?.tag;
}

/** Picks the first wanted language that is available, exactly or in the same language and script. */
export function preferredLanguage<Tag extends string>(
  wanted: readonly string[],
  available: readonly Tag[],
): Tag | undefined {
  for (const tag of wanted) {
    const match = matchLanguage(tag, available);
    if (match) return match;
  }
  return undefined;
}

/** Like `preferredLanguage`, but settles for another script, as the choice of a voice should. */
export function closestLanguage<Tag extends string>(
  wanted: string,
  available: readonly Tag[],
): Tag | undefined {
  const { language } = parseTag(wanted);
  return (
    matchLanguage(wanted, available) ??
    available.find(tag => parseTag(tag).language === language)
  );
}
