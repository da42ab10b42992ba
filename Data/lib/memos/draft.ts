import * as z from 'zod';

import { tagTargetSchema } from '../tags/target';
import { undeleted, withContent, withDetails } from './changes';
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
  tagClaimSchema,
} from './memo';

/** A take that is no memo yet. It outlives failed writes and restarts. */
export const draftSchema = z.object({
  /** A new memo takes this id. */
  id: z.guid(),
  /** The memo whose content this replaces. Null for a new memo. */
  replaces: z.guid().nullable(),
  /** The tag first scanned. Without one, a new memo goes to any blank tag. */
  target: tagTargetSchema.nullable(),
  claim: tagClaimSchema.nullable(),
  ...memoContentSchema.shape,
  /** Named before the microphone opens, so a restart can find the file. */
  openTake: audioFileSchema.nullable(),
  title: memoSchema.shape.title,
  label: memoSchema.shape.label,
  createdAt: z.iso.datetime(),
});
export type Draft = z.infer<typeof draftSchema>;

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

/** Throws unless the draft has claimed a tag. */
export function memoFromDraft(draft: Draft, now: Date): Memo {
  return memoSchema.parse({
    id: draft.id,
    ...draft.claim,
    ...contentOf(draft),
    ...namesOf(draft),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
}

/** A deleted memo comes back as a new thing, so without its use-by date. */
export function replacedByDraft(memo: Memo, draft: Draft, now: Date): Memo {
  const useBy = memo.deletedAt ? null : memo.useBy;
  const named = withDetails(undeleted(memo), { ...namesOf(draft), useBy }, now);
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
