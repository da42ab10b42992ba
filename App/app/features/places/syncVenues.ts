import type { VenueChanges } from '@tapeko/data/api/places';
import { copyOf } from '@tapeko/data/placeVisit';

import type { AppThunk } from '@app/redux/store';
import { getVenueChanges } from '@app/api/places';
import createLock from '@app/utils/createLock';
import type { Services } from '@app/services';

import {
  applyMainPage,
  newVenue,
  type SavedVenue,
  withCopiesFor,
  withCursorAfter,
  withServerRevision,
} from './savedVenue';
import {
  placesChanged,
  placesHidden,
  placesTranslated,
  serverAnswered,
} from './slice';
import {
  putVenueFirst,
  readVenue,
  readVenues,
  removeItems,
  updateVenue,
  writeItems,
} from './venueStorage';

/** Held for one page at a time, so that a newly visited venue can overtake a long download. */
const withLock = createLock();

/** Notes that the venue was just used, and which copies of it `syncVenues` should fetch. */
export function markVenueUsed(
  services: Services,
  venueId: string,
  langs: string[],
  serverRevision: string | undefined,
): Promise<void> {
  const { cache } = services;
  return withLock(services, async () => {
    const saved = (await readVenue(cache, venueId)) ?? newVenue(venueId);
    const venue = withCopiesFor(saved, langs);
    await putVenueFirst(cache, withServerRevision(venue, serverRevision));
  });
}

/** Brings every copy that is behind up to date, page by page. It never rejects. */
export function syncVenues(): AppThunk {
  return async (dispatch, _getState, services) => {
    try {
      let isDone = false;
      while (!isDone && services.network.isOnline())
        isDone = await withLock(services, () => dispatch(syncNextPage()));
    } catch (error) {
      // What has arrived works. The rest follows at the next scan, or when the network returns.
      services.logger('places').warn('A venue was not fully saved', error);
    }
  };
}

/** Resolves true if no page was left to fetch. */
function syncNextPage(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    for (const venue of await readVenues(services.cache)) {
      const copy = venue.copies.find(({ isBehind }) => isBehind);
      if (!copy) continue;

      const { lang, revision } = copy;
      const page = await getVenueChanges(
        services,
        venue.venueId,
        lang,
        revision,
      );
      dispatch(serverAnswered());
      await dispatch(storePage(venue, lang, page));
      return false;
    }
    return true;
  };
}

function storePage(
  before: SavedVenue,
  lang: string,
  page: VenueChanges,
): AppThunk {
  return async (dispatch, _getState, { cache }) => {
    const { venueId, copies } = before;
    const [mainCopy, ...otherCopies] = copies;
    const items = page.items.map(place => copyOf(place, new Date()));
    let venue = before;

    if (lang === mainCopy?.lang) {
      const applied = applyMainPage(before, page);
      const changedIds = page.items.map(place => place.id);
      venue = applied.venue;
      dispatch(placesHidden(applied.goneIds));
      dispatch(placesChanged(items));
      await removeItems(cache, venue, applied.goneIds);
      await removeItems(cache, { venueId, copies: otherCopies }, changedIds);
    } else {
      dispatch(placesTranslated(items));
    }

    const keptIds = new Set(venue.items.map(item => item.id));
    const keptItems = items.filter(item => keptIds.has(item.placeTagId));
    await writeItems(cache, venueId, lang, keptItems);
    // The cursor moves last, so that a page that was only partly stored comes again.
    await updateVenue(cache, withCursorAfter(venue, lang, page));
  };
}
