import * as z from 'zod';

import type { Place } from './api/places';
import { closestLanguage } from './languages';

/** A copy of a place item in one language. */
export const placeVisitSchema = z.object({
  placeTagId: z.string(),
  venueName: z.string(),
  itemTitle: z.string(),
  /** The language that the text is really in. */
  lang: z.string(),
  text: z.string(),
  fetchedAt: z.iso.datetime(),
  defaultLang: z.string(),
  languages: z.array(z.string()),
});
export type PlaceVisit = z.infer<typeof placeVisitSchema>;

const VISITS_KEPT = 50;
/**
 * The visits are stored as one row, and Android cannot read a row over 2 MB. A
 * character takes up to 3 bytes. Fifty texts of 10,000 characters still fit.
 */
const CHARACTERS_KEPT = 600_000;

export function copyOf(place: Place, now: Date): PlaceVisit {
  const { id, venueName, title, lang, text, defaultLang, languages } = place;
  return {
    placeTagId: id,
    venueName,
    itemTitle: title,
    lang,
    text,
    fetchedAt: now.toISOString(),
    defaultLang,
    languages,
  };
}

/** Puts the visit first, in place of any to the same item in the same language. */
export function withVisit(
  visits: PlaceVisit[],
  visit: PlaceVisit,
): PlaceVisit[] {
  const others = visits.filter(
    other => other.placeTagId !== visit.placeTagId || other.lang !== visit.lang,
  );
  const kept: PlaceVisit[] = [];
  let characters = 0;
  for (const next of [visit, ...others].slice(0, VISITS_KEPT)) {
    characters += JSON.stringify(next).length;
    if (characters > CHARACTERS_KEPT) break;
    kept.push(next);
  }
  return kept;
}

/** Among one item's copies: the nearest language, then its default, then any; the newest. */
export function bestCopy(
  copies: PlaceVisit[],
  wanted: string,
): PlaceVisit | undefined {
  const newestFirst = [...copies].sort(
    (one, other) => Date.parse(other.fetchedAt) - Date.parse(one.fetchedAt),
  );
  const [newest] = newestFirst;
  if (!newest) return undefined;

  // The venue may have withdrawn a translation because it was wrong.
  const offered = newestFirst.filter(copy =>
    newest.languages.includes(copy.lang),
  );
  const languages = offered.map(copy => copy.lang);
  const lang = closestLanguage(wanted, languages) ?? newest.defaultLang;
  return offered.find(copy => copy.lang === lang) ?? newest;
}
