import * as z from 'zod';

import { tagSchema } from '../tags/tag';
import { asUndeleted, withContent, withDetails } from './changes';
import {
  audioFileSchema,
  audioFilesOf,
  contentOf,
  hasContent,
  isSameContent,
  type Memo,
  memoContentSchema,
  memoSchema,
  NO_CONTENT,
  tagAssignmentSchema,
} from './memo';

/** An unsaved memo. It is stored, so it survives failed writes and restarts. */
export const draftSchema = z.object({
  /** A new memo takes this id. */
  id: z.guid(),
  /** The memo whose content this replaces. Null for a new memo. */
  replaces: z.guid().nullable(),
  /** The tag first scanned. Without one, a new memo goes to any blank tag. */
  scannedTag: tagSchema.nullable(),
  /** The token of the latest try at saving, whose write may have landed. */
  nextTag: tagAssignmentSchema.nullable(),
  ...memoContentSchema.shape,
  /** The file being recorded. It is stored first, so that a restart can find it. */
  recordingFile: audioFileSchema.nullable(),
  title: memoSchema.shape.title,
  label: memoSchema.shape.label,
  createdAt: z.iso.datetime(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Version 1.0 kept only the scanned tag's UID, and named two fields differently. */
const version1DraftSchema = z
  .looseObject({ target: tagSchema.pick({ uid: true }).nullable() })
  .transform(({ target, claim, openTake, ...draft }): unknown => ({
    ...draft,
    scannedTag: target && {
      uid: target.uid,
      access: 'writable',
      capacity: null,
      records: [],
    },
    nextTag: claim,
    recordingFile: openTake,
  }))
  .pipe(draftSchema);

export const storedDraftSchema = z.union([draftSchema, version1DraftSchema]);

function namesOf(draft: Draft): Pick<Memo, 'title' | 'label'> {
  return { title: draft.title.trim(), label: draft.label.trim() };
}

const NOTHING_SAVED = { ...NO_CONTENT, title: '', label: '' };

function savedPartOf(memo: Memo | undefined): typeof NOTHING_SAVED {
  return memo && !memo.deletedAt ? memo : NOTHING_SAVED;
}

/** The memo that the draft becomes or changes. */
export function memoIdOf(draft: Draft): string {
  return draft.replaces ?? draft.id;
}

/** Whether the draft holds a take or a text that its memo lacks. */
export function hasNewContent(draft: Draft, memo: Memo | undefined): boolean {
  return hasContent(draft) && !isSameContent(draft, savedPartOf(memo));
}

export function hasChanges(draft: Draft, memo: Memo | undefined): boolean {
  const { title, label } = savedPartOf(memo);
  return (
    hasNewContent(draft, memo) || draft.title !== title || draft.label !== label
  );
}

/** Throws unless the draft has been assigned a token. */
export function memoFromDraft(draft: Draft, now: Date): Memo {
  return memoSchema.parse({
    id: draft.id,
    ...draft.nextTag,
    ...contentOf(draft),
    ...namesOf(draft),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
}

/** A deleted memo comes back as a new thing, so without its use-by date. */
export function replacedByDraft(memo: Memo, draft: Draft, now: Date): Memo {
  const useBy = memo.deletedAt ? null : memo.useBy;
  const named = withDetails(
    asUndeleted(memo),
    { ...namesOf(draft), useBy },
    now,
  );
  return isSameContent(memo, draft) ? named : withContent(named, draft, now);
}

/** The app can stop after storing a memo and before removing its draft. */
export function isSavedAs(draft: Draft, memo: Memo | undefined): boolean {
  if (!memo) return false;
  if (draft.replaces === null) return true;
  return draft.audioPath
    ? audioFilesOf(memo).includes(draft.audioPath)
    : isSameContent(draft, savedPartOf(memo));
}
