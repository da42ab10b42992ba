import * as z from 'zod';

import { idSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';

export const placeQuerySchema = z.object({ lang: z.string().optional() });

/** `GET /places/{id}?lang=`: an item in one language. */
export const placeSchema = z.object({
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

export const venuePlacesQuerySchema = pageQuerySchema.extend(
  placeQuerySchema.shape,
);

/** `GET /venues/{venueId}/places?lang=&after=&limit=`, ordered by id. */
export const venuePlacesSchema = pageOf(placeSchema);
export type VenuePlaces = z.infer<typeof venuePlacesSchema>;
