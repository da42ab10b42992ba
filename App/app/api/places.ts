import {
  type Place,
  placeSchema,
  type VenuePlaces,
  venuePlacesSchema,
} from '@tapeko/data/api/places';

import { type ApiServices, request } from './request';

/** A page holds a hundred items, and nobody is waiting for it. */
const VENUE_PAGE_TIMEOUT_MS = 60 * 1000;

export function getPlace(
  services: ApiServices,
  id: string,
  lang: string,
): Promise<Place> {
  const query = new URLSearchParams({ lang });
  return request(services, { path: `/places/${id}?${query}` }, placeSchema);
}

export function getVenuePlaces(
  services: ApiServices,
  venueId: string,
  lang: string,
  after: string | null,
): Promise<VenuePlaces> {
  const query = new URLSearchParams({ lang, ...(after && { after }) });
  return request(
    services,
    {
      path: `/venues/${venueId}/places?${query}`,
      timeoutMs: VENUE_PAGE_TIMEOUT_MS,
    },
    venuePlacesSchema,
  );
}
