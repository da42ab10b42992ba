import {
  type PlaceAnswer,
  placeAnswerSchema,
  type VenueChanges,
  venueChangesSchema,
} from '@tapeko/data/api/places';

import { type ApiServices, request } from './request';

/** A page holds a hundred items, and nobody is waiting for it. */
const VENUE_PAGE_TIMEOUT_MS = 60 * 1000;

export function getPlace(
  services: ApiServices,
  id: string,
  languages: string[],
  timeoutMs: number,
): Promise<PlaceAnswer> {
  const query = new URLSearchParams({ lang: languages.join(',') });
  return request(
    services,
    { path: `/places/${id}?${query}`, timeoutMs },
    placeAnswerSchema,
  );
}

/** Without `since`, the changes are the whole venue. */
export function getVenueChanges(
  services: ApiServices,
  venueId: string,
  lang: string,
  since: string | null,
): Promise<VenueChanges> {
  const query = new URLSearchParams({ lang, ...(since && { since }) });
  return request(
    services,
    {
      path: `/venues/${venueId}/changes?${query}`,
      timeoutMs: VENUE_PAGE_TIMEOUT_MS,
    },
    venueChangesSchema,
  );
}
