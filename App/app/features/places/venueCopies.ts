import * as z from 'zod';

import { parseJson } from '@tapeko/data/parseJson';
import { type PlaceVisit, placeVisitSchema } from '@tapeko/data/placeVisit';

import type { StorageService } from '@app/services/storage';

const INDEX_KEY = 'venues';
const VENUES_KEPT = 5;

const venueSchema = z.object({
  venueId: z.string(),
  /** The language that was asked for. */
  lang: z.string(),
  fetchedAt: z.number(),
  placeIds: z.array(z.string()),
});

type KeptVenue = z.infer<typeof venueSchema>;

function copyKey({ venueId, lang }: KeptVenue, placeId: string): string {
  return `venue/${venueId}/${lang}/${placeId}`;
}

/** The latest first. */
export async function readVenues(cache: StorageService): Promise<KeptVenue[]> {
  return parseJson(z.array(venueSchema), await cache.get(INDEX_KEY)) ?? [];
}

async function keysOfPlace(
  cache: StorageService,
  placeId: string,
): Promise<string[]> {
  return (await readVenues(cache)).map(venue => copyKey(venue, placeId));
}

export async function readVenueCopies(
  cache: StorageService,
  placeId: string,
): Promise<PlaceVisit[]> {
  const texts = await cache.getMany(await keysOfPlace(cache, placeId));
  return Object.values(texts).flatMap(
    text => parseJson(placeVisitSchema, text) ?? [],
  );
}

export async function removeVenueCopies(
  cache: StorageService,
  placeId: string,
): Promise<void> {
  await cache.remove(await keysOfPlace(cache, placeId));
}

/** Replaces the venue's copies in this language, and drops the oldest venue's. */
export async function storeVenue(
  cache: StorageService,
  venueId: string,
  lang: string,
  copies: PlaceVisit[],
): Promise<void> {
  const venue = {
    venueId,
    lang,
    fetchedAt: Date.now(),
    placeIds: copies.map(copy => copy.placeTagId),
  };
  const before = await readVenues(cache);
  const others = before.filter(
    other => other.venueId !== venueId || other.lang !== lang,
  );
  const kept = [venue, ...others].slice(0, VENUES_KEPT);

  const dropped = before.filter(old => !kept.includes(old));
  await cache.remove(
    dropped.flatMap(old => old.placeIds.map(id => copyKey(old, id))),
  );
  await cache.set({
    ...Object.fromEntries(
      copies.map(copy => [
        copyKey(venue, copy.placeTagId),
        JSON.stringify(copy),
      ]),
    ),
    [INDEX_KEY]: JSON.stringify(kept),
  });
}
