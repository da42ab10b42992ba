import { millisecondsInHour } from 'date-fns/constants';

import { copyOf, type PlaceVisit } from '@tapeko/data/placeVisit';

import { getVenuePlaces } from '@app/api/places';
import createLock from '@app/utils/createLock';
import type { Services } from '@app/services';

import { readVenues, storeVenue } from './venueCopies';

const MAX_ITEMS = 2000;
const MAX_CHARACTERS = 2_000_000;
/** Longer than a visit, shorter than the life of a daily menu. */
const FRESH_FOR_MS = 6 * millisecondsInHour;

const withLock = createLock();

async function fetchWithinLimits(
  services: Services,
  venueId: string,
  lang: string,
): Promise<PlaceVisit[]> {
  const copies: PlaceVisit[] = [];
  let characters = 0;
  let after: string | null = null;

  do {
    const page = await getVenuePlaces(services, venueId, lang, after);
    for (const place of page.items) {
      characters += place.text.length;
      if (characters > MAX_CHARACTERS || copies.length === MAX_ITEMS)
        return copies;
      copies.push(copyOf(place, new Date()));
    }
    after = page.items.length > 0 ? page.next : null;
  } while (after);
  return copies;
}

/** Copies a venue's items to the phone, for the rooms that have no signal. */
export default function keepVenueOffline(
  services: Services,
  venueId: string,
  lang: string,
): Promise<void> {
  const { cache } = services;
  return withLock(services, async () => {
    const kept = (await readVenues(cache)).find(
      venue => venue.venueId === venueId && venue.lang === lang,
    );
    if (kept && Math.abs(Date.now() - kept.fetchedAt) < FRESH_FOR_MS) return;
    await storeVenue(
      cache,
      venueId,
      lang,
      await fetchWithinLimits(services, venueId, lang),
    );
  });
}
