import * as z from 'zod';

import { tagSchema } from '../tags/tag';
import {
  asUndeleted,
  nextTimestamp,
  withDetails,
  withVersion,
} from './changes';
import {
  audioFileSchema,
  audioFilesOf,
  contentOf,
  hasContent,
  isSameContent,
  type Memo,
  memoContentSchema,
  type MemoDetails,
  memoDetailsSchema,
  memoSchema,
  tagAssignmentSchema,
} from './memo';

/** A shorter take is a slip of the hand, not a recording. */
export const MIN_TAKE_MS = 500;

/**
 * An unsaved memo. It is stored, so it survives failed writes and restarts. It
 * holds only what the user changed, so saving it never reverts a later edit.
 */
export const draftSchema = z.object({
  /** A new memo takes this id. */
  id: z.guid(),
  /**
   * `replace` says the same thing again, and `newContents` clears the title and
   * date too. `reuseLockedTag` makes a new memo on a deleted memo's locked tag.
   */
  kind: z.enum(['new', 'replace', 'newContents', 'reuseLockedTag']),
  /** The existing memo that the draft is about. Null if `kind` is `new`. */
  memoId: z.guid().nullable(),
  /** That memo's `versionAt` when the draft was begun, to notice a later change. */
  memoVersionAt: z.iso.datetime().nullable().default(null),
  /** The draft is from "Redo the last one", which corrects a take that was just saved. */
  isRedo: z.boolean().default(false),
  /** The tag first scanned. Without one, a new memo goes to any free tag. */
  scannedTag: tagSchema.nullable(),
  /** The token of the latest write, which may have landed, or of the locked tag to reuse. */
  nextTag: tagAssignmentSchema.nullable(),
  /** The locked tag to reuse may hold the link of one of these shares, in place of its token. */
  formerShareIds: z.array(z.string()).default([]),
  ...memoContentSchema.shape,
  /** The microphone's level never rose above silence during the take. */
  isSilent: z.boolean().default(false),
  /** The file being recorded. It is stored first, so that a restart can find it. */
  recordingFile: audioFileSchema.nullable(),
  details: memoDetailsSchema.partial(),
  createdAt: z.iso.datetime(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Version 1.0 kept only the scanned tag's UID, and arranged the fields differently. */
const version1DraftSchema = z
  .looseObject({ target: tagSchema.pick({ uid: true }).nullable() })
  .transform(
    ({
      target,
      claim,
      openTake,
      replaces,
      title,
      label,
      ...draft
    }): unknown => ({
      ...draft,
      kind: replaces ? 'replace' : 'new',
      memoId: replaces,
      scannedTag: target && {
        uid: target.uid,
        access: 'writable',
        capacity: null,
        records: [],
      },
      nextTag: claim,
      recordingFile: openTake,
      details: { title, label },
    }),
  )
  .pipe(draftSchema);

export const storedDraftSchema = z.union([draftSchema, version1DraftSchema]);

/** Whether saving changes an existing memo, rather than making a new one. */
export function isReplacement({ kind }: Draft): boolean {
  return kind === 'replace' || kind === 'newContents';
}

/** The id of the memo that the draft becomes or changes. */
export function memoIdOf(draft: Draft): string {
  return isReplacement(draft) && draft.memoId ? draft.memoId : draft.id;
}

/** The title, tag label and date to show for a draft: its own edits over its memo's. */
export function detailsOf(draft: Draft, memo: Memo | undefined): MemoDetails {
  const kept = draft.kind === 'replace' ? memo : undefined;
  return {
    title: kept?.title ?? '',
    label: memo && isReplacement(draft) ? memo.label : '',
    useBy: kept?.useBy ?? null,
    ...draft.details,
  };
}

/** The text to show for a draft: its own or, until that is edited, its memo's. */
export function textOf(draft: Draft, memo: Memo | undefined): string | null {
  const showsMemoText = draft.kind === 'replace' && !draft.audioPath;
  return draft.text ?? (memo && showsMemoText ? memo.text : null);
}

export function hasEditedDetails(
  draft: Draft,
  memo: Memo | undefined,
): boolean {
  const edited = detailsOf(draft, memo);
  const original = detailsOf({ ...draft, details: {} }, memo);
  return (
    edited.title !== original.title ||
    edited.label !== original.label ||
    edited.useBy !== original.useBy
  );
}

/** Whether saving gives the memo a new version, rather than only new details. */
export function isNewVersion(draft: Draft, memo: Memo): boolean {
  return (
    hasContent(draft) &&
    (draft.kind === 'newContents' || !isSameContent(draft, memo))
  );
}

function detailsToSave(draft: Draft, memo?: Memo): MemoDetails {
  const { title, label, useBy } = detailsOf(draft, memo);
  return { title: title.trim(), label: label.trim(), useBy };
}

/** Throws unless the draft has been assigned a token. */
export function memoFromDraft(draft: Draft, now: Date): Memo {
  return memoSchema.parse({
    id: draft.id,
    ...draft.nextTag,
    locked: draft.kind === 'reuseLockedTag',
    formerShareIds: draft.formerShareIds,
    ...contentOf(draft),
    ...detailsToSave(draft),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
}

/**
 * A locked tag keeps its link, so the new memo takes the earlier one's token. Of
 * two memos with one token the later owns the tag, so this one must be later.
 */
export function memoOnLockedTag(earlier: Memo, draft: Draft, now: Date): Memo {
  return memoFromDraft(draft, new Date(nextTimestamp(earlier, now)));
}

/** The memo once a replacement is saved. That also brings a deleted memo back. */
export function replacedByDraft(memo: Memo, draft: Draft, now: Date): Memo {
  const { title, label, useBy } = detailsToSave(draft, memo);
  const live = hasContent(draft) ? asUndeleted(memo, now) : memo;
  if (!isNewVersion(draft, memo))
    return withDetails(live, { title, label, useBy }, now);

  const version = {
    ...contentOf(draft),
    title,
    useBy,
    recordedAt: now.toISOString(),
  };
  const replaced = withDetails(withVersion(live, version, now), { label }, now);

  // After a redone refill, Undo brings back the box's old contents, not the bad take.
  const redoesCurrentVersion =
    draft.isRedo && draft.memoVersionAt === memo.versionAt;
  return redoesCurrentVersion && memo.previous
    ? { ...replaced, previous: memo.previous }
    : replaced;
}

/** The app can be killed after storing a memo and before removing its draft. */
export function isSavedAs(draft: Draft, memo: Memo | undefined): boolean {
  if (!memo) return false;
  if (!isReplacement(draft)) return true;
  if (draft.audioPath) return audioFilesOf(memo).includes(draft.audioPath);
  // New contents can have the same words as the old, so the words prove nothing.
  if (draft.kind === 'newContents' && draft.memoVersionAt === memo.versionAt)
    return false;
  return !memo.deletedAt && isSameContent(draft, memo);
}
