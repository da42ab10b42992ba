import * as z from 'zod';

import { MAX_TITLE_LENGTH } from '../limits';
import { idSchema, textSchema } from './fields';

export const SHARE_KEY_HEADER = 'Share-Key';

/**
 * The phone makes the key before its first upload. Uploading with it again
 * updates the same share, and once it is revoked every upload with it gets 410.
 */
export const shareKeySchema = z.uuid();

/** The `title` part beside `audio` in an upload. It may be empty. */
const shareTitleSchema = textSchema.max(MAX_TITLE_LENGTH);

/** A use-by date such as `2027-09-30`, or empty if the memo has none. */
const shareUseBySchema = z.union([z.iso.date(), z.literal('')]);

/** The text parts of an upload. A part that is left out keeps its value. */
export const shareFieldsSchema = z.object({
  title: shareTitleSchema.optional(),
  useBy: shareUseBySchema.optional(),
});
export type ShareFields = z.infer<typeof shareFieldsSchema>;

/** The answer to `POST /shares` and `PUT /shares/{shareId}`. */
export const shareLinkSchema = z.object({ shareId: idSchema, url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** `GET /s/{shareId}`. The title may be empty. */
export const sharedMemoSchema = z.object({
  title: z.string(),
  /** An older server leaves this out. */
  useBy: shareUseBySchema.default(''),
  mediaUrl: z.string(),
});
export type SharedMemo = z.input<typeof sharedMemoSchema>;
