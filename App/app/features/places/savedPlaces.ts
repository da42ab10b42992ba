import { bestCopy, type PlaceVisit } from '@tapeko/data/placeVisit';

import type { AppThunk } from '@app/redux/store';

import { selectVisits } from './slice';
import { readItems, readVenue, readVenues } from './venueStorage';
import { venueLanguages } from './wantedLanguages';

type VenuePlaces = { places: PlaceVisit[]; isComplete: boolean };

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

    const placeIds = venue.items.map(item => item.id);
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
