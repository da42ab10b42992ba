import { linkPath } from '../links';
import { linkOnTag } from '../tags/inspectTag';
import type { Tag } from '../tags/tag';
import {
  contentOf,
  hasContent,
  type Memo,
  type MemoContent,
  NO_CONTENT,
} from './memo';
import { playingLinks, tokenLink } from './memoLinks';

/** Backups merge by `updatedAt`, so it moves forward even if the clock does not. */
function withUpdatedAt(memo: Memo, now: Date): Memo {
  const time = Math.max(now.getTime(), Date.parse(memo.updatedAt) + 1);
  return { ...memo, updatedAt: new Date(time).toISOString() };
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
    keysToRevoke: shareKey ? [...keysToRevoke, shareKey] : keysToRevoke,
    formerShareIds: shareId ? [...formerShareIds, shareId] : formerShareIds,
  };
}

export type MemoDetails = Pick<Memo, 'title' | 'label' | 'useBy'>;

export function withDetails(
  memo: Memo,
  details: Partial<MemoDetails>,
  now: Date,
): Memo {
  const edited = withUpdatedAt({ ...memo, ...details }, now);
  const shareLacksTitle =
    memo.shareKey !== null &&
    memo.shareUpdate === 'none' &&
    edited.title !== memo.title;
  return shareLacksTitle ? { ...edited, shareUpdate: 'title' } : edited;
}

/** Replace, and Undo too: the content it displaces becomes `previous`. */
export function withContent(memo: Memo, content: MemoContent, now: Date): Memo {
  const replaced: Memo = {
    ...withUpdatedAt(memo, now),
    ...contentOf(content),
    previous: hasContent(memo) ? contentOf(memo) : null,
    shareUpdate: memo.shareKey ? 'audio' : 'none',
  };
  // Only audio can be shared online.
  return content.audioPath ? replaced : withShareEnded(replaced);
}

/** Makes `nextTag` the memo's tag, once a tag is known to hold its token. */
export function withNextTag(memo: Memo, now: Date): Memo {
  if (!memo.nextTag) return memo;

  const { reason, ...claim } = memo.nextTag;
  const renewed: Memo = {
    ...withUpdatedAt(memo, now),
    ...claim,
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

export function asDeleted(memo: Memo, now: Date): Memo {
  return { ...withShareEnded(memo), deletedAt: now.toISOString() };
}

export function asUndeleted(memo: Memo): Memo {
  return { ...memo, deletedAt: null };
}

/** Keeps only what is needed to recognise the memo's tag and revoke its shares. */
export function asErased(memo: Memo): Memo {
  return {
    ...memo,
    ...NO_CONTENT,
    previous: null,
    title: '',
    label: '',
    useBy: null,
  };
}

/**
 * Catches up with a lock or a write that reached the tag but was never stored.
 * Returns the same memo if the tag shows nothing new.
 */
export function withScannedTag(memo: Memo, tag: Tag, origin: string): Memo {
  const link = linkOnTag(tag, origin);
  const shareIds = [memo.shareId, ...memo.formerShareIds];
  const tagShareId =
    shareIds.find(id => id && linkPath({ kind: 'share', id }) === link) ?? null;
  const locked = memo.locked || tag.access === 'readOnly';
  const isKnown = locked === memo.locked && tagShareId === memo.tagShareId;
  return isKnown ? memo : { ...memo, locked, tagShareId };
}
