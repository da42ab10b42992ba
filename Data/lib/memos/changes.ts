import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { linkPath } from '../links';
import { linkOnTag } from '../tags/inspectTag';
import type { Tag } from '../tags/tag';
import {
  hasContent,
  isSameVersion,
  type Memo,
  type MemoDetails,
  type MemoVersion,
  NO_CONTENT,
  versionOf,
} from './memo';
import { playingLinks, tokenLink } from './memoLinks';

const DAYS_UNTIL_ERASED = 30;
/** A longer gap between two launches may be a wrong clock, so it is not counted. */
const LONGEST_COUNTED_GAP_DAYS = 7;

/** Merges compare these times, so each is later than the last even if the clock is not. */
export function nextTimestamp(memo: Memo, now: Date): string {
  return new Date(
    Math.max(now.getTime(), Date.parse(memo.updatedAt) + 1),
  ).toISOString();
}

/** Ends the share here, and keeps its key until the server has revoked it. */
export function withShareEnded(memo: Memo): Memo {
  const { shareKey, shareId, keysToRevoke, formerShareIds } = memo;
  return {
    ...memo,
    shareState: 'none',
    shareId: null,
    shareUrl: null,
    shareKey: null,
    shareUpdate: 'none',
    tagShareId: null,
    keysToRevoke: shareKey ? [...keysToRevoke, shareKey] : keysToRevoke,
    formerShareIds: shareId ? [...formerShareIds, shareId] : formerShareIds,
  };
}

/** Only a recording that is in use can be shared online. */
export function withoutInvalidShare(memo: Memo): Memo {
  return memo.deletedAt || !memo.audioPath ? withShareEnded(memo) : memo;
}

/** Returns the same memo if no detail differs. */
export function withDetails(
  memo: Memo,
  details: Partial<MemoDetails>,
  now: Date,
): Memo {
  const edited = { ...memo, ...details };
  const changedFields = (['title', 'label', 'useBy'] as const).filter(
    field => edited[field] !== memo[field],
  );
  if (changedFields.length === 0) return memo;

  const updatedAt = nextTimestamp(memo, now);
  const editedAt = { ...memo.editedAt };
  for (const field of changedFields) editedAt[field] = updatedAt;

  const isShareStale =
    memo.shareKey !== null &&
    memo.shareUpdate === 'none' &&
    !isSameVersion(edited, memo);
  return {
    ...edited,
    updatedAt,
    editedAt,
    shareUpdate: isShareStale ? 'title' : memo.shareUpdate,
  };
}

/** What Undo should bring back once the memo's current version is displaced. */
export function versionToUndoTo(memo: Memo): MemoVersion | null {
  return hasContent(memo) && !memo.isOutdated ? versionOf(memo) : memo.previous;
}

/** Serves Replace, New contents and Undo. The displaced version stays for Undo. */
export function withVersion(memo: Memo, version: MemoVersion, now: Date): Memo {
  const time = nextTimestamp(memo, now);
  return withoutInvalidShare({
    ...memo,
    ...versionOf(version),
    updatedAt: time,
    versionAt: time,
    editedAt: { ...memo.editedAt, title: time, useBy: time },
    previous: versionToUndoTo(memo),
    isOutdated: false,
    shareUpdate: memo.shareKey ? 'audio' : 'none',
  });
}

/** Makes `nextTag` the memo's tag, once a tag is known to hold its token. */
export function withNextTag(memo: Memo, now: Date): Memo {
  if (!memo.nextTag) return memo;

  const { reason, tagToken, tagUid } = memo.nextTag;
  const renewed: Memo = {
    ...memo,
    tagToken,
    tagUid,
    updatedAt: nextTimestamp(memo, now),
    moveCount: memo.moveCount + 1,
    nextTag: null,
    tagShareId: null,
    retiredLinks: [...memo.retiredLinks, tokenLink(memo.tagToken)],
  };
  if (reason === 'renew') return renewed;

  return {
    ...withShareEnded(renewed),
    locked: false,
    formerShareIds: [],
    retiredLinks: [...memo.retiredLinks, ...playingLinks(memo)],
  };
}

/** For a memo whose tag has been given to another memo. */
export function withoutTag(memo: Memo): Memo {
  const link = tokenLink(memo.tagToken);
  if (memo.retiredLinks.includes(link)) return memo;
  return { ...memo, retiredLinks: [...memo.retiredLinks, link] };
}

export function asDeleted(memo: Memo, now: Date): Memo {
  const time = nextTimestamp(memo, now);
  return {
    ...withShareEnded(memo),
    updatedAt: time,
    deletedAt: time,
    timeDeleted: { days: 0, countedAt: now.toISOString() },
  };
}

export function asUndeleted(memo: Memo, now: Date): Memo {
  if (!memo.deletedAt) return memo;
  return {
    ...memo,
    updatedAt: nextTimestamp(memo, now),
    deletedAt: null,
    timeDeleted: null,
  };
}

/** Keeps only what is needed to recognise the memo's tag and revoke its shares. */
export function asErased(memo: Memo): Memo {
  return {
    ...memo,
    ...NO_CONTENT,
    title: '',
    label: '',
    useBy: null,
    autoName: null,
    previous: null,
    isOutdated: false,
    timeDeleted: null,
  };
}

/**
 * Counts the days since a deleted memo was last counted, and erases it once its
 * time is up. Returns the same memo if it has been counted today.
 */
export function withDeletedDaysCounted(memo: Memo, now: Date): Memo {
  const countedAt = now.toISOString();
  if (!memo.timeDeleted)
    return { ...memo, timeDeleted: { days: 0, countedAt } };

  const gap = differenceInCalendarDays(now, memo.timeDeleted.countedAt);
  if (gap === 0) return memo;
  const isPlausible = gap > 0 && gap <= LONGEST_COUNTED_GAP_DAYS;
  const days = memo.timeDeleted.days + (isPlausible ? gap : 0);
  if (days > DAYS_UNTIL_ERASED) return asErased(memo);
  return { ...memo, timeDeleted: { days, countedAt } };
}

/**
 * Catches up with a lock or a write that reached the tag but was never stored.
 * Returns the same memo if the tag shows nothing new.
 */
export function withScannedTag(memo: Memo, tag: Tag, origin: string): Memo {
  const holdsShareLink =
    memo.shareId !== null &&
    linkOnTag(tag, origin) === linkPath({ kind: 'share', id: memo.shareId });
  const tagShareId = holdsShareLink ? memo.shareId : null;
  const locked = memo.locked || tag.access === 'readOnly';
  const isKnown = locked === memo.locked && tagShareId === memo.tagShareId;
  return isKnown ? memo : { ...memo, locked, tagShareId };
}
