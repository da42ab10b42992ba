import * as z from 'zod';

import type { Place } from './api/places';
import { preferredLanguage } from './languages';

/** A copy of a place item in one language. */
export const placeVisitSchema = z.object({
  placeTagId: z.string(),
  /** Version 1 did not store it. */
  venueId: z.string().optional(),
  venueName: z.string(),
  itemTitle: z.string(),
  /** The language that the text is really in. */
  lang: z.string(),
  text: z.string(),
  fetchedAt: z.iso.datetime(),
  defaultLang: z.string(),
  languages: z.array(z.string()),
  /** Once a venue's update has replaced a visit: the language that was heard. */
  heardLang: z.string().optional(),
});
export type PlaceVisit = z.infer<typeof placeVisitSchema>;

const ITEMS_KEPT = 50;
/**
 * The visits are stored as one row, and Android cannot read a row over 2 MB. A
 * character takes up to 3 bytes. Fifty texts of 10,000 characters still fit.
 */
const CHARACTERS_KEPT = 600_000;

export function copyOf(place: Place, now: Date): PlaceVisit {
  return {
    placeTagId: place.id,
    venueId: place.venueId,
    venueName: place.venueName,
    itemTitle: place.title,
    lang: place.lang,
    text: place.text,
    fetchedAt: now.toISOString(),
    defaultLang: place.defaultLang,
    languages: place.languages,
  };
}

/** Takes one item's copies, newest first, and keeps one for each language that still holds. */
function withoutOutdated(copies: PlaceVisit[]): PlaceVisit[] {
  const kept: PlaceVisit[] = [];
  for (const [index, copy] of copies.entries()) {
    // The venue may have withdrawn a translation because it was wrong.
    const isOffered = kept.every(newer => newer.languages.includes(copy.lang));
    const isRepeated = kept.some(newer => newer.lang === copy.lang);
    if (isOffered && !isRepeated) kept.push(copy);

    // An edit in one language makes the older copies in every language stale.
    const older = copies
      .slice(index + 1)
      .find(({ lang }) => lang === copy.lang);
    if (!older) continue;
    if (older.text !== copy.text || older.itemTitle !== copy.itemTitle) break;
  }
  return kept;
}

/** Of one item's copies, those that may be spoken: one a language, newest first. */
export function usableCopies(copies: PlaceVisit[]): PlaceVisit[] {
  return withoutOutdated(
    [...copies].sort(
      (one, other) => Date.parse(other.fetchedAt) - Date.parse(one.fetchedAt),
    ),
  );
}

/** Among one item's copies: a wanted language, then its default, then any. */
export function bestCopy(
  copies: PlaceVisit[],
  wanted: string[],
): PlaceVisit | undefined {
  const usable = usableCopies(copies);
  const [newest] = usable;
  const saved = usable.map(copy => copy.lang);
  const lang = preferredLanguage(wanted, saved) ?? newest?.defaultLang;
  return usable.find(copy => copy.lang === lang) ?? newest;
}

/** Each item once, in the language it was last heard in. */
export function latestVisits(visits: PlaceVisit[]): PlaceVisit[] {
  return visits.filter(
    visit =>
      visit === visits.find(first => first.placeTagId === visit.placeTagId),
  );
}

/** Puts the visit first, followed by the same item's other languages. */
export function withVisit(
  visits: PlaceVisit[],
  visit: PlaceVisit,
): PlaceVisit[] {
  const sameItem = visits.filter(old => old.placeTagId === visit.placeTagId);
  const otherItems = visits.filter(old => old.placeTagId !== visit.placeTagId);

  const kept: PlaceVisit[] = [];
  const itemIds = new Set<string>();
  let characters = 0;
  for (const next of [
    ...withoutOutdated([visit, ...sameItem]),
    ...otherItems,
  ]) {
    itemIds.add(next.placeTagId);
    characters += JSON.stringify(next).length;
    if (itemIds.size > ITEMS_KEPT || characters > CHARACTERS_KEPT) break;
    kept.push(next);
  }
  return kept;
}

/** Replaces the visits to each changed item, in all languages, with its new copy. */
export function withChanges(
  visits: PlaceVisit[],
  changed: PlaceVisit[],
): PlaceVisit[] {
  const latest = latestVisits(visits);
  return visits.flatMap(visit => {
    const copy = changed.find(item => item.placeTagId === visit.placeTagId);
    if (!copy) return visit;
    if (!latest.includes(visit)) return [];
    return { ...copy, heardLang: visit.heardLang ?? visit.lang };
  });
}

/** Puts visits back into the language they were heard in, where it is among the translations. */
export function withTranslations(
  visits: PlaceVisit[],
  translations: PlaceVisit[],
): PlaceVisit[] {
  return visits.map(
    visit =>
      translations.find(
        copy =>
          copy.placeTagId === visit.placeTagId &&
          copy.lang === (visit.heardLang ?? visit.lang),
      ) ?? visit,
  );
}
