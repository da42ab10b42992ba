import * as z from 'zod';

import { parseJson } from '@tapeko/data/parseJson';
import { type PlaceVisit, placeVisitSchema } from '@tapeko/data/placeVisit';

import type { StorageService } from '@app/services/storage';

import {
  newCopy,
  newVenue,
  type SavedVenue,
  savedVenueSchema,
} from './savedVenue';

const INDEX_KEY = 'venues';
const VENUES_KEPT = 5;

const indexSchema = z.array(savedVenueSchema);

/** Version 1 had an entry for each venue and language, and no revisions. */
const version1IndexSchema = z.array(
  z.object({
    venueId: z.string(),
    lang: z.string(),
    placeIds: z.array(z.string()),
  }),
);

function parseVersion1Index(text: string | null): SavedVenue[] {
  const index = parseJson(version1IndexSchema, text) ?? [];
  const venueIds = new Set(index.map(entry => entry.venueId));
  return [...venueIds].map(venueId => {
    const entries = index.filter(entry => entry.venueId === venueId);
    const placeIds = new Set(entries.flatMap(entry => entry.placeIds));
    return {
      ...newVenue(venueId),
      copies: entries.map(({ lang }) => ({
        ...newCopy(lang),
        isBehind: false,
      })),
      items: [...placeIds].map(id => ({ id, characters: 0 })),
      isComplete: true,
    };
  });
}

function itemKey(venueId: string, lang: string, placeId: string): string {
  return `venue/${venueId}/${lang}/${placeId}`;
}

/** The keys of these items, in each of the venue's copies. */
function itemKeys(
  { venueId, copies }: Pick<SavedVenue, 'venueId' | 'copies'>,
  placeIds: string[],
): string[] {
  return copies.flatMap(({ lang }) =>
    placeIds.map(id => itemKey(venueId, lang, id)),
  );
}

/** The most recently used first. */
export async function readVenues(cache: StorageService): Promise<SavedVenue[]> {
  const text = await cache.get(INDEX_KEY);
  return parseJson(indexSchema, text) ?? parseVersion1Index(text);
}

export async function readVenue(
  cache: StorageService,
  venueId: string,
): Promise<SavedVenue | undefined> {
  return (await readVenues(cache)).find(venue => venue.venueId === venueId);
}

/** Reads the items in every language that the venue is saved in. */
export async function readItems(
  cache: StorageService,
  venue: SavedVenue,
  placeIds: string[],
): Promise<PlaceVisit[]> {
  const texts = await cache.getMany(itemKeys(venue, placeIds));
  return Object.values(texts)
    .flatMap(text => parseJson(placeVisitSchema, text) ?? [])
    .map(item => ({ ...item, venueId: venue.venueId }));
}

export async function writeItems(
  cache: StorageService,
  venueId: string,
  lang: string,
  items: PlaceVisit[],
): Promise<void> {
  const entries = items.map(item => [
    itemKey(venueId, lang, item.placeTagId),
    JSON.stringify(item),
  ]);
  await cache.set(Object.fromEntries(entries));
}

export async function removeItems(
  cache: StorageService,
  venue: Pick<SavedVenue, 'venueId' | 'copies'>,
  placeIds: string[],
): Promise<void> {
  await cache.remove(itemKeys(venue, placeIds));
}

/** Stores the venue's entry, and leaves the order of the venues as it is. */
export async function updateVenue(
  cache: StorageService,
  venue: SavedVenue,
): Promise<void> {
  const venues = (await readVenues(cache)).map(old =>
    old.venueId === venue.venueId ? venue : old,
  );
  await cache.set({ [INDEX_KEY]: JSON.stringify(venues) });
}

/** Stores the venue as the most recently used, and frees the copies that are no longer kept. */
export async function putVenueFirst(
  cache: StorageService,
  venue: SavedVenue,
): Promise<void> {
  const before = await readVenues(cache);
  const others = before.filter(old => old.venueId !== venue.venueId);
  const kept = [venue, ...others].slice(0, VENUES_KEPT);
  // The index goes first, so that a failed write loses nothing.
  await cache.set({ [INDEX_KEY]: JSON.stringify(kept) });

  for (const { venueId, copies, items } of before) {
    const keptCopies = kept.find(other => other.venueId === venueId)?.copies;
    const dropped = copies.filter(
      ({ lang }) => !keptCopies?.some(copy => copy.lang === lang),
    );
    const placeIds = items.map(item => item.id);
    await removeItems(cache, { venueId, copies: dropped }, placeIds);
  }
}
