import { z } from 'zod';

import { tagTargetSchema } from '../tags/target';
import {
  audioFileSchema,
  contentOf,
  isSameContent,
  type Memo,
  memoContentSchema,
  memoSchema,
  type TagClaim,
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

export function memoFromDraft(draft: Draft, claim: TagClaim, now: Date): Memo {
  return memoSchema.parse({
    id: draft.id,
    ...claim,
    ...contentOf(draft),
    title: draft.title.trim(),
    label: draft.label.trim(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
}

/** The app can stop after storing a memo and before removing its draft. */
export function isSavedAs(draft: Draft, memo: Memo | undefined): boolean {
  if (!memo) return false;
  return draft.replaces === null || isSameContent(draft, memo);
}
