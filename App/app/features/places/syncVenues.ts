import type { VenueChanges } from '@tapeko/data/api/places';
import { copyOf } from '@tapeko/data/placeVisit';

import type { AppThunk } from '@app/redux/store';
import { getVenueChanges } from '@app/api/places';
import createLock from '@app/utils/createLock';

import { removeOutdatedItems } from './savedPlaces';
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
  updateVenue,
  writeItems,
} from './venueStorage';

/** Held for one page at a time, so that a newly visited venue can overtake a long download. */
const withLock = createLock();

/** Notes that the venue was just used, and which copies of it `syncVenues` should fetch. */
export function markVenueUsed(
  venueId: string,
  langs: string[],
  serverRevision: string | undefined,
): AppThunk {
  return (dispatch, _getState, services) =>
    withLock(services, async () => {
      const { cache, logger } = services;
      const saved = (await readVenue(cache, venueId)) ?? newVenue(venueId);
      const venue = withServerRevision(saved, serverRevision);
      try {
        await putVenueFirst(cache, withCopiesFor(venue, langs));
      } catch (error) {
        logger('places').warn('A venue’s use was not stored', error);
        await dispatch(syncRemovalsOnly(venue));
      }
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
  return async (dispatch, _getState, { cache }) => {
    const venue = (await readVenues(cache)).find(({ copies }) =>
      copies.some(copy => copy.isBehind),
    );
    if (!venue) return true;
    await dispatch(syncPageOf(venue));
    return false;
  };
}

/** Fetches and stores one page for the venue's first copy that is behind. */
function syncPageOf(before: SavedVenue): AppThunk {
  return async (dispatch, _getState, services) => {
    const { cache } = services;
    const { venueId, copies } = before;
    const copy = copies.find(({ isBehind }) => isBehind);
    if (!copy) return;

    const { lang, revision } = copy;
    const page = await getVenueChanges(services, venueId, lang, revision);
    dispatch(serverAnswered());

    const isMainCopy = copy === copies[0];
    const { venue, goneIds } = isMainCopy
      ? applyMainPage(before, page)
      : { venue: before, goneIds: [] };
    const after = withCursorAfter(venue, lang, page);
    const items = page.items.map(place => copyOf(place, new Date()));
    const keptIds = new Set(venue.items.map(item => item.id));
    const keptItems = items.filter(item => keptIds.has(item.placeTagId));

    try {
      // The old texts go first, so that none is left if the new ones do not fit.
      if (isMainCopy) await dispatch(removeOldTexts(venue, page, goneIds));
      else dispatch(placesTranslated(items));
      await writeItems(cache, venueId, lang, keptItems);
      // The cursor moves last, so that a page that was only partly stored comes again.
      await updateVenue(cache, after);
    } catch (error) {
      await dispatch(syncRemovalsOnly(after));
      throw error;
    }
  };
}

/**
 * A full disk has no room for new texts, but the outdated ones must still go.
 * The cursor is not stored, so these pages come again once there is room.
 */
function syncRemovalsOnly(before: SavedVenue): AppThunk {
  return async (dispatch, _getState, services) => {
    const { venueId } = before;
    let venue = before;
    while (venue.copies[0]?.isBehind) {
      const { lang, revision } = venue.copies[0];
      const page = await getVenueChanges(services, venueId, lang, revision);
      const applied = applyMainPage(venue, page);
      venue = withCursorAfter(applied.venue, lang, page);
      try {
        await dispatch(removeOldTexts(venue, page, applied.goneIds));
      } catch (error) {
        // The items are marked as outdated, so they stay silent all the same.
        services.logger('places').warn('Old texts were not removed', error);
      }
    }
  };
}

/** Takes the texts that a page of the main copy outdates out of the visits and the saved venue. */
function removeOldTexts(
  venue: SavedVenue,
  page: VenueChanges,
  goneIds: string[],
): AppThunk {
  return async dispatch => {
    const changedIds = page.items.map(place => place.id);
    dispatch(placesHidden(goneIds));
    dispatch(placesChanged(page.items.map(place => copyOf(place, new Date()))));
    await dispatch(removeOutdatedItems(venue, [...goneIds, ...changedIds]));
  };
}
