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
const timeSchema = z.iso.datetime();

/** A recording or a typed text. A memo erased for good has neither. */
export const memoContentSchema = z.object({
  audioPath: audioFileSchema.nullable(),
  durationMs: z.int().nonnegative(),
  text: z.string().max(MAX_TYPED_MEMO_LENGTH).nullable().default(null),
  /** The app's language when the text was typed. */
  textLang: z.string().nullable().default(null),
});
export type MemoContent = z.infer<typeof memoContentSchema>;

export const NO_CONTENT: MemoContent = {
  audioPath: null,
  durationMs: 0,
  text: null,
  textLang: null,
};

export const memoDetailsSchema = z.object({
  title: z.string().max(MAX_TITLE_LENGTH),
  /** Where the tag is, such as "Freezer". */
  label: z.string().max(MAX_LABEL_LENGTH),
  useBy: z.iso.date().nullable(),
});
export type MemoDetails = z.infer<typeof memoDetailsSchema>;

/** What a memo says about the thing it labels. The parts change and come back together. */
const memoVersionSchema = z.object({
  ...memoContentSchema.shape,
  title: memoDetailsSchema.shape.title,
  useBy: memoDetailsSchema.shape.useBy,
  recordedAt: timeSchema,
});
export type MemoVersion = z.infer<typeof memoVersionSchema>;

/** A token and the one tag it is for. It is stored before the tag is written. */
export const tagAssignmentSchema = z.object({
  tagToken: z.guid(),
  tagUid: z.string().nullable(),
});
export type TagAssignment = z.infer<typeof tagAssignmentSchema>;

/** The optional fields are missing from older records. `memoSchema` fills them in. */
const storedMemoSchema = z.object({
  id: z.guid(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  /** A deleted memo stays as a tombstone, so that its tag can say it was deleted. */
  deletedAt: timeSchema.nullable().default(null),

  ...memoContentSchema.shape,
  title: memoDetailsSchema.shape.title,
  label: memoDetailsSchema.shape.label.default(''),
  useBy: memoDetailsSchema.shape.useBy.default(null),
  recordedAt: timeSchema.optional(),
  /** Names a recording that has no title, as in "Freezer 7". It never changes. */
  autoName: z
    .object({ label: memoDetailsSchema.shape.label, number: z.int() })
    .nullable()
    .default(null),
  /** When Replace, New contents or Undo made this the current version. */
  versionAt: timeSchema.optional(),
  /** When each detail last changed, so that a merge keeps edits to different ones. */
  editedAt: z
    .object({ title: timeSchema, label: timeSchema, useBy: timeSchema })
    .optional(),

  ...tagAssignmentSchema.shape,
  locked: z.boolean().default(false),
  /** Paths of links that once played this memo and must not any more. */
  retiredLinks: z.array(z.string()).default([]),
  /** How often the memo has changed its tag. In a merge, the higher count wins. */
  moveCount: z.int().nonnegative().optional(),

  shareId: shareIdSchema.nullable().default(null),
  shareUrl: z.string().nullable().default(null),
  /** Proves ownership of the share, and makes its upload idempotent. */
  shareKey: z.guid().nullable().default(null),
  /** Equals `shareId` once the tag holds the share's link in place of the token. */
  tagShareId: shareIdSchema.nullable().default(null),
  /** Ended shares. Their links still play this memo on its owner's phone. */
  formerShareIds: z.array(shareIdSchema).default([]),
  /** How many shares the memo has had. In a merge, the higher count wins. */
  shareCount: z.int().nonnegative().optional(),

  // The rest belongs to this phone, and a family does not share it.
  /** What Undo brings back. */
  previous: memoVersionSchema
    .partial({ title: true, useBy: true, recordedAt: true })
    .nullable()
    .default(null),
  /**
   * A token whose write is not confirmed yet. It is for a new tag (`move`) or, in
   * records stored by version 1.0, possibly for the same one (`renew`).
   */
  nextTag: tagAssignmentSchema
    .extend({
      reason: z.enum(['move', 'renew']),
      /** The use-by date that, as the user said, does not hold for the new box. */
      dateToRemove: z.iso.date().nullish(),
    })
    .nullable()
    .default(null),
  /** `ended` means that the share stopped without the user asking for that. */
  shareState: z
    .enum(['none', 'uploading', 'shared', 'failed', 'ended'])
    .default('none'),
  /** What must still be uploaded. `title` includes the date, and `audio` includes both. */
  shareUpdate: z.enum(['none', 'title', 'audio']).default('none'),
  /** Keys of ended shares, kept until the server confirms each revocation. */
  keysToRevoke: z.array(z.guid()).default([]),
  /** The family has changed the memo, and this phone lacks the new recording. */
  isOutdated: z.boolean().default(false),
  /**
   * What the family had when this copy parted from it, by a backup or by leaving.
   * Any later version or other share exists on this phone alone.
   */
  lastInFamily: z
    .object({ versionAt: timeSchema, shareId: shareIdSchema.nullable() })
    .optional(),
  /** How long the memo has been in Recently deleted, as last counted. */
  timeDeleted: z
    .object({ days: z.int(), countedAt: timeSchema })
    .nullable()
    .default(null),
});

export const memoSchema = storedMemoSchema.transform(memo => {
  const { createdAt, updatedAt, title, useBy, previous } = memo;
  // Version 1.0 left the use-by date out of shares, so it must be sent once.
  const shareLacksDate =
    !memo.versionAt && memo.shareId && useBy && memo.shareUpdate === 'none';
  return {
    ...memo,
    recordedAt: memo.recordedAt ?? updatedAt,
    versionAt: memo.versionAt ?? updatedAt,
    editedAt: memo.editedAt ?? {
      title: updatedAt,
      label: updatedAt,
      useBy: updatedAt,
    },
    moveCount:
      memo.moveCount ??
      memo.retiredLinks.filter(link => link.startsWith('m/')).length,
    shareCount:
      memo.shareCount ?? memo.formerShareIds.length + (memo.shareId ? 1 : 0),
    shareUpdate: shareLacksDate ? 'title' : memo.shareUpdate,
    previous: previous && { title, useBy, recordedAt: createdAt, ...previous },
  };
});
export type Memo = z.infer<typeof memoSchema>;

export function contentOf({
  audioPath,
  durationMs,
  text,
  textLang,
}: MemoContent): MemoContent {
  return { audioPath, durationMs, text, textLang };
}

export function versionOf(memo: MemoVersion): MemoVersion {
  const { title, useBy, recordedAt } = memo;
  return { ...contentOf(memo), title, useBy, recordedAt };
}

export function hasContent({ audioPath, text }: MemoContent): boolean {
  return audioPath !== null || Boolean(text?.trim());
}

export function isSameContent(one: MemoContent, other: MemoContent): boolean {
  return one.audioPath === other.audioPath && one.text === other.text;
}

/** Whether a listener would hear and see the same of both. */
export function isSameVersion(one: MemoVersion, other: MemoVersion): boolean {
  return (
    isSameContent(one, other) &&
    one.title === other.title &&
    one.useBy === other.useBy
  );
}

export function audioFilesOf(memo: Memo): string[] {
  return [memo.audioPath, memo.previous?.audioPath ?? null].filter(
    file => file !== null,
  );
}

/** Whether a scan that has begun to play `before` may go on now that the memo is `after`. */
export function soundsTheSame(before: Memo, after: Memo): boolean {
  return (
    isSameVersion(before, after) &&
    before.tagToken === after.tagToken &&
    !after.deletedAt &&
    !after.isOutdated
  );
}
