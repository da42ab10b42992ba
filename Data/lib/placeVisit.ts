import { z } from 'zod';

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

/** Among one item's copies: the nearest language, then its default, then any; the newest. */
export function bestCopy(
  copies: PlaceVisit[],
  wanted: string,
): PlaceVisit | undefined {
  const newestFirst = [...copies].sort(
    (one, other) => Date.parse(other.fetchedAt) - Date.parse(one.fetchedAt),
  );
  const [newest] = newestFirst;
  const lang =
    closestLanguage(
      wanted,
      newestFirst.map(copy => copy.lang),
    ) ?? newest?.defaultLang;
  return newestFirst.find(copy => copy.lang === lang) ?? newest;
}
