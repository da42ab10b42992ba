import {
  asUndeleted,
  withoutInvalidShare,
  withVersion,
} from '../memos/changes';
import { hasContent, isSameContent, type Memo } from '../memos/memo';
import { mergeMemo } from '../memos/mergeMemo';

type LocalState = {
  /** The phone's recording is missing or damaged. */
  isUnplayable?: boolean;
  /** The family has deleted the memo, so Restore must not put it back in use. */
  isDeletedByFamily?: boolean;
  /** The family has a later version, which the backup's must not replace on every phone. */
  isReplacedByFamily?: boolean;
};

/**
 * The memo after restoring a backup's copy of it. Restore removes nothing, so on
 * top of the merge, a whole copy beats a deleted, erased or unplayable one.
 */
export function restoreMemo(
  local: Memo,
  saved: Memo,
  now: Date,
  {
    isUnplayable = false,
    isDeletedByFamily = false,
    isReplacedByFamily = false,
  }: LocalState = {},
): Memo {
  const canRepair = isUnplayable && hasContent(saved);
  const playable = (canRepair ? [saved] : [local, saved]).filter(hasContent);
  let memo = mergeMemo(local, saved);

  const isInUse = [local, saved].some(copy => !copy.deletedAt);
  // With the latest version erased and the backup's outdated, nothing is left to play.
  const hasNoVersion = isReplacedByFamily && !hasContent(memo);
  if (isDeletedByFamily || hasNoVersion)
    memo = { ...memo, deletedAt: local.deletedAt };
  else if (isInUse) memo = asUndeleted(memo, now);

  const [fallback] = playable;
  const isPlayable = playable.some(copy => isSameContent(copy, memo));
  if (fallback && !isPlayable && !isReplacedByFamily) {
    // This counts as a new version, so that it also wins any later merge.
    memo = { ...withVersion(memo, fallback, now), previous: local.previous };
    // A phone that has left a family may join again, and must not give it the old version.
    if (local.lastInFamily) {
      const { versionAt, editedAt } = fallback;
      memo = { ...memo, versionAt, editedAt };
    }
  }

  const { lastInFamily } = saved;
  if (
    lastInFamily &&
    lastInFamily.versionAt >= (local.lastInFamily?.versionAt ?? '')
  )
    memo = { ...memo, lastInFamily };

  return withoutInvalidShare(memo);
}
