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
  });
}

/** What this phone must send, or null if the family's copy has all its changes. */
export function copyToSend(local: Memo, familyCopy: Memo | null): Memo | null {
  // What was deleted before the family had it stays private.
  if (!familyCopy)
    return local.deletedAt || local.isOutdated ? null : forFamily(local);

  // Most memos are unchanged, and comparing is far cheaper than merging.
  if (
    JSON.stringify({ ...local, previous: null }) === JSON.stringify(familyCopy)
  )
    return null;

  const merged = mergeMemo(local, familyCopy);
  // Once any phone has erased a deleted memo, the server need not keep its recording.
  const isErased =
    merged.deletedAt && !(hasContent(local) && hasContent(familyCopy));
  const copy = forFamily(isErased ? asErased(merged) : merged);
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
  // The latest version was erased elsewhere, and an older one must not take its place.
  if (!hasContent(merged))
    return asErased(merged.deletedAt ? merged : asDeleted(merged, now));
  // What this phone has erased stays erased, unless it is back in use.
  if (merged.deletedAt && !hasContent(local)) return asErased(merged);

  const lacksRecording = local.isOutdated || !isSameContent(local, merged);
  return { ...merged, isOutdated: merged.audioPath !== null && lacksRecording };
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
