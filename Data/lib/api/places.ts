import * as z from 'zod';

import { idSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';

/** `lang` lists the wanted languages in order, with commas: `sv-FI,fi,en`. */
export const placeQuerySchema = z.object({ lang: z.string().optional() });

/** An item in one language. */
const placeSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  venueName: z.string(),
  title: z.string(),
  /** Line breaks separate its paragraphs. */
  text: z.string(),
  /** The language the text is really in, which may not be the one asked for. */
  lang: z.string(),
  defaultLang: z.string(),
  languages: z.array(z.string()),
});
export type Place = z.infer<typeof placeSchema>;

/** `GET /places/{id}?lang=` */
export const placeAnswerSchema = placeSchema.extend({
  /** An offline copy of the venue with any other revision should ask for changes. */
  venueRevision: z.string(),
});
export type PlaceAnswer = z.infer<typeof placeAnswerSchema>;

export const venuePlacesQuerySchema = pageQuerySchema.extend(
  placeQuerySchema.shape,
);

/** `GET /venues/{venueId}/places?lang=&after=&limit=`, ordered by id. */
export const venuePlacesSchema = pageOf(placeSchema);
export type VenuePlaces = z.infer<typeof venuePlacesSchema>;

export const venueChangesQuerySchema = venuePlacesQuerySchema
  .omit({ after: true })
  .extend({
    /** The `revision` of the last page that the phone has stored. */
    since: z.guid().optional(),
  });
export type VenueChangesQuery = z.infer<typeof venueChangesQuerySchema>;

/** `GET /venues/{venueId}/changes?lang=&since=&limit=`: one page, oldest change first. */
export const venueChangesSchema = z.object({
  /** The server does not know `since`, as after a restored dump. This page starts a new copy. */
  isReset: z.boolean(),
  items: z.array(placeSchema),
  hiddenIds: z.array(idSchema),
  /** The next request's `since`. Null for a venue that never had an item. */
  revision: z.string().nullable(),
  hasMore: z.boolean(),
});
export type VenueChanges = z.infer<typeof venueChangesSchema>;
