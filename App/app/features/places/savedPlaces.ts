import { bestCopy, type PlaceVisit } from '@tapeko/data/placeVisit';

import type { AppThunk } from '@app/redux/store';

import type { SavedVenue } from './savedVenue';
import {
  removalFailed,
  removalSucceeded,
  selectIsItemOutdated,
  selectVisits,
} from './slice';
import { readItems, readVenue, readVenues, removeItems } from './venueStorage';
import { venueLanguages } from './wantedLanguages';

type VenuePlaces = { places: PlaceVisit[]; isComplete: boolean };

/** Removes changed or hidden items from a saved venue, in all its languages. */
export function removeOutdatedItems(
  venue: SavedVenue,
  placeIds: string[],
): AppThunk {
  return async (dispatch, _getState, { cache }) => {
    try {
      await removeItems(cache, venue, placeIds);
      dispatch(removalSucceeded(placeIds));
    } catch (error) {
      // A full disk can refuse even a removal, and these texts must not be spoken.
      dispatch(removalFailed(placeIds));
      throw error;
    }
  };
}

/** Every copy of the item on this phone, from the visits and from the saved venues. */
export function readSavedCopies(
  placeId: string,
): AppThunk<Promise<PlaceVisit[]>> {
  return async (_dispatch, getState, { cache, logger }) => {
    const venueCopies: PlaceVisit[] = [];
    try {
      for (const venue of await readVenues(cache))
        venueCopies.push(...(await readItems(cache, venue, [placeId])));
    } catch (error) {
      // The server or an earlier visit may still have the item.
      logger('places').warn('The saved venues are unreadable', error);
    }

    const visits = selectVisits(getState())
      .filter(visit => visit.placeTagId === placeId)
      // A visit that version 1 stored does not name its venue.
      .map(visit => ({ venueId: venueCopies[0]?.venueId, ...visit }));
    if (selectIsItemOutdated(getState(), placeId)) return visits;
    return [...visits, ...venueCopies];
  };
}

/** The venue's saved items by title, each in the best language that is saved. */
export function readVenuePlaces(
  venueId: string,
): AppThunk<Promise<VenuePlaces>> {
  return async (_dispatch, getState, services) => {
    const { cache, i18n } = services;
    const venue = await readVenue(cache, venueId);
    if (!venue) return { places: [], isComplete: false };

    const placeIds = venue.items
      .map(item => item.id)
      .filter(id => !selectIsItemOutdated(getState(), id));
    const copiesById = new Map<string, PlaceVisit[]>(
      placeIds.map(id => [id, []]),
    );
    for (const copy of await readItems(cache, venue, placeIds))
      copiesById.get(copy.placeTagId)?.push(copy);

    const wanted = venueLanguages(getState(), services, venueId);
    const collator = new Intl.Collator(i18n.language, { numeric: true });
    const places = [...copiesById.values()]
      .flatMap(copies => bestCopy(copies, wanted) ?? [])
      .sort((one, other) => collator.compare(one.itemTitle, other.itemTitle));
    return { places, isComplete: venue.isComplete };
  };
}
