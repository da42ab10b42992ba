import { millisecondsInHour } from 'date-fns/constants';

import { copyOf, type PlaceVisit } from '@tapeko/data/placeVisit';

import type { Api } from '@app/api/createApi';
import type { Services } from '@app/services';

import { readVenues, storeVenue } from './venueCopies';

const MAX_ITEMS = 2000;
const MAX_CHARACTERS = 2_000_000;
/** Longer than a visit, shorter than the life of a daily menu. */
const FRESH_FOR_MS = 6 * millisecondsInHour;

async function fetchWithinLimits(
  api: Api,
  venueId: string,
  lang: string,
): Promise<PlaceVisit[]> {
  const copies: PlaceVisit[] = [];
  let characters = 0;
  let after: string | null = null;

  do {
    const page = await api.getVenuePlaces(venueId, lang, after);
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
  { api, cache, queues }: Services,
  venueId: string,
  lang: string,
): Promise<void> {
  return queues.venues(async () => {
    const kept = (await readVenues(cache)).find(
      venue => venue.venueId === venueId && venue.lang === lang,
    );
    if (kept && Math.abs(Date.now() - kept.fetchedAt) < FRESH_FOR_MS) return;
    await storeVenue(
      cache,
      venueId,
      lang,
      await fetchWithinLimits(api, venueId, lang),
    );
  });
}
