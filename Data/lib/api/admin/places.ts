import * as z from 'zod';

import { normalizeLanguage } from '../../languages';
import { idSchema, textSchema } from '../fields';
import { pageOf, pageQuerySchema } from '../paging';

export const MAX_PLACE_LANGUAGES = 50;

const NO_LANGUAGE = 'Use a language tag such as "de" or "pt-BR"';

export const languageSchema = z
  .string()
  .refine(code => normalizeLanguage(code) !== null, NO_LANGUAGE)
  .overwrite(code => normalizeLanguage(code) ?? code);

const proseSchema = textSchema
  .overwrite(text => text.replace(/\r\n?/g, '\n'))
  .trim()
  .min(1);

export const venueNameSchema = proseSchema.max(200);
export const placeTitleSchema = proseSchema.max(300);
export const placeTextSchema = proseSchema.max(20_000);

/** An item in all its languages. */
const placeItemSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  venueName: venueNameSchema,
  title: z.record(languageSchema, placeTitleSchema),
  text: z.record(languageSchema, placeTextSchema),
  defaultLang: languageSchema,
  active: z.boolean().default(true),
});
export type PlaceItem = z.infer<typeof placeItemSchema>;

/** `PUT /admin/places/{id}`. A language without a title borrows the default's. */
export const placeItemInputSchema = placeItemSchema
  .partial({ id: true })
  // `url` is ignored, so that an item which was read can be sent back.
  .extend({ url: z.string().optional() })
  .strict()
  .refine(item => item.defaultLang in item.title, {
    path: ['title'],
    error: 'Needs a title in defaultLang',
  })
  .refine(item => item.defaultLang in item.text, {
    path: ['text'],
    error: 'Needs a text in defaultLang',
  })
  .refine(
    ({ title, text }) =>
      Object.keys({ ...title, ...text }).length <= MAX_PLACE_LANGUAGES,
    `An item has at most ${MAX_PLACE_LANGUAGES} languages`,
  );

/** An item with the address to write on its tag. */
export const taggedPlaceItemSchema = placeItemSchema.extend({
  url: z.string(),
});
export type TaggedPlaceItem = z.infer<typeof taggedPlaceItemSchema>;

export const placeItemsQuerySchema = pageQuerySchema
  .extend({
    venueId: idSchema.optional(),
  })
  .strict();
export const placeItemsSchema = pageOf(taggedPlaceItemSchema);
