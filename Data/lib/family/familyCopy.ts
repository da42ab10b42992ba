import {
  asDeleted,
  asErased,
  withoutInvalidShare,
  withShareEnded,
} from '../memos/changes';
import {
  hasContent,
  isSameContent,
  type Memo,
  memoSchema,
  versionOf,
} from '../memos/memo';
import { mergeMemo } from '../memos/mergeMemo';

/** The memo as a family shares it, without what belongs to one phone. */
export function forFamily(memo: Memo): Memo {
  // Parsing puts the keys in one order, so that copies can be compared as JSON.
  return memoSchema.parse({
    // Merging a memo with itself sorts its lists, for the same reason.
    ...mergeMemo(memo, memo),
    shareKey: memo.shareId ? memo.shareKey : null,
    shareState: memo.shareId ? 'shared' : 'none',
    shareUpdate: 'none',
    keysToRevoke: [],
    previous: null,
    nextTag: null,
    isOutdated: false,
    timeDeleted: null,
    lastInFamily: undefined,
  });
}

/**
 * The same on every phone. One that has not erased the memo keeps its own times of
 * recording and editing, and two phones would overwrite each other's for ever.
 */
function asTombstone(memo: Memo): Memo {
  const { editedAt, versionAt } = memo;
  return {
    ...asErased(memo),
    recordedAt: versionAt,
    editedAt: { ...editedAt, title: versionAt, useBy: versionAt },
  };
}

/** What this phone must send of a memo that the family lacks, if anything. */
export function firstCopyToSend(local: Memo, joinedAt: string): Memo | null {
  if (local.isOutdated) return null;
  if (!local.deletedAt) return forFamily(local);
  // A deleted memo may have taken over a locked tag. One from before joining stays private.
  return local.createdAt > joinedAt ? forFamily(asTombstone(local)) : null;
}

/** What this phone must send, or null if the family's copy has all its changes. */
export function copyToSend(local: Memo, familyCopy: Memo): Memo | null {
  // Most memos are unchanged, and comparing is far cheaper than merging.
  if (
    JSON.stringify({
      ...local,
      previous: null,
      isOutdated: false,
      lastInFamily: undefined,
    }) === JSON.stringify(familyCopy)
  )
    return null;

  const merged = mergeMemo(local, familyCopy);
  // Once any phone has erased a deleted memo, the server need not keep its recording.
  const isErased =
    merged.deletedAt && !(hasContent(local) && hasContent(familyCopy));
  const copy = forFamily(isErased ? asTombstone(merged) : merged);
  return JSON.stringify(copy) === JSON.stringify(forFamily(familyCopy))
    ? null
    : copy;
}

/** The phone's memo after the family's copy has arrived. */
export function withFamilyCopy(
  local: Memo | undefined,
  familyCopy: Memo,
  now: Date,
): Memo {
  if (!local)
    return {
      ...forFamily(familyCopy),
      isOutdated: familyCopy.audioPath !== null,
    };

  const merged = withoutInvalidShare(mergeMemo(local, familyCopy));
  // The latest version was erased before it got here, and an older one must not take its place.
  if (!hasContent(merged) || (merged.isOutdated && !hasContent(familyCopy)))
    return asErased(merged.deletedAt ? merged : asDeleted(merged, now));
  // What this phone has erased stays erased, unless it is back in use.
  if (merged.deletedAt && !hasContent(local)) return asErased(merged);

  const lacksRecording = local.isOutdated || !isSameContent(local, merged);
  return { ...merged, isOutdated: merged.audioPath !== null && lacksRecording };
}

/**
 * Takes back a deletion made outside the family. An erased memo gets the family's
 * version, and keeps what only this phone knows about its tag and shares.
 */
export function withoutOwnDeletion(local: Memo, familyCopy: Memo): Memo {
  if (hasContent(local)) return { ...local, deletedAt: null };
  const { audioPath, autoName, editedAt, label, versionAt } = familyCopy;
  return {
    ...local,
    ...versionOf(familyCopy),
    autoName,
    editedAt,
    label,
    versionAt,
    deletedAt: null,
    isOutdated: audioPath !== null,
  };
}

/** Notes what the family has, for a copy that will be without the family's records. */
export function withLastInFamily(
  memo: Memo,
  familyCopy: Memo | null | undefined,
): Memo {
  if (!familyCopy) return memo;
  const { versionAt, shareId } = familyCopy;
  return { ...memo, lastInFamily: { versionAt, shareId } };
}

/** Forgets the memo's share without revoking it, so that it goes on for the family. */
export function withShareForgotten(memo: Memo): Memo {
  if (!memo.shareId) return memo;
  // A lower count keeps this copy from ending the share if the phone joins again.
  return {
    ...withShareEnded(memo),
    keysToRevoke: memo.keysToRevoke,
    shareCount: memo.shareCount - 1,
  };
}
