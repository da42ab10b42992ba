import * as z from 'zod';

import {
  MAX_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TYPED_MEMO_LENGTH,
} from '../limits';
import { LINK_ID } from '../links';

/** A name without a folder, because iOS moves the app's folder on updates. */
export const audioFileSchema = z.string().regex(/^[\w-]+\.m4a$/);

const shareIdSchema = z.string().regex(LINK_ID);

/** A recording or a typed text. A memo erased for good has neither. */
export const memoContentSchema = z.object({
  audioPath: audioFileSchema.nullable(),
  durationMs: z.int().nonnegative(),
  text: z.string().max(MAX_TYPED_MEMO_LENGTH).nullable().default(null),
});
export type MemoContent = z.infer<typeof memoContentSchema>;

export const NO_CONTENT: MemoContent = {
  audioPath: null,
  durationMs: 0,
  text: null,
};

/** A token and the one tag it is for. It is stored before the tag is written. */
export const tagAssignmentSchema = z.object({
  tagToken: z.guid(),
  tagUid: z.string().nullable(),
});
export type TagAssignment = z.infer<typeof tagAssignmentSchema>;

export const memoSchema = z.object({
  id: z.guid(),
  ...tagAssignmentSchema.shape,
  ...memoContentSchema.shape,
  title: z.string().max(MAX_TITLE_LENGTH),
  /** Where the tag is, such as "Freezer". */
  label: z.string().max(MAX_LABEL_LENGTH).default(''),
  useBy: z.iso.date().nullable().default(null),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** A deleted memo stays as a tombstone, so that its tag can say it was deleted. */
  deletedAt: z.iso.datetime().nullable().default(null),
  /** What Undo brings back after Replace. */
  previous: memoContentSchema.nullable().default(null),

  locked: z.boolean().default(false),
  /**
   * A token whose write is not confirmed yet. It is for a new tag (`move`) or, in
   * records stored by version 1.0, possibly for the same one (`renew`).
   */
  nextTag: tagAssignmentSchema
    .extend({ reason: z.enum(['move', 'renew']) })
    .nullable()
    .default(null),
  /** Paths of links that once played this memo and must not any more. */
  retiredLinks: z.array(z.string()).default([]),

  shareState: z.enum(['none', 'uploading', 'shared', 'failed']).default('none'),
  shareId: shareIdSchema.nullable().default(null),
  shareUrl: z.string().nullable().default(null),
  /** Proves ownership of the share, and makes its upload idempotent. */
  shareKey: z.guid().nullable().default(null),
  /** What must still be uploaded to the share. `audio` includes the title. */
  shareUpdate: z.enum(['none', 'title', 'audio']).default('none'),
  /** Keys of ended shares, kept until the server confirms each revocation. */
  keysToRevoke: z.array(z.guid()).default([]),
  /** Ended shares. Their links still play this memo on its owner's phone. */
  formerShareIds: z.array(shareIdSchema).default([]),
  /** The share whose link the tag holds in place of the token. */
  tagShareId: shareIdSchema.nullable().default(null),
});
export type Memo = z.infer<typeof memoSchema>;

export function contentOf({
  audioPath,
  durationMs,
  text,
}: MemoContent): MemoContent {
  return { audioPath, durationMs, text };
}

export function hasContent({ audioPath, text }: MemoContent): boolean {
  return audioPath !== null || Boolean(text?.trim());
}

export function isSameContent(one: MemoContent, other: MemoContent): boolean {
  return one.audioPath === other.audioPath && one.text === other.text;
}

export function audioFilesOf(memo: Memo): string[] {
  return [memo.audioPath, memo.previous?.audioPath ?? null].filter(
    file => file !== null,
  );
}
