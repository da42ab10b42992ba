import { linkPath } from '../links';
import type { TagTarget } from '../tags/target';
import {
  contentOf,
  hasContent,
  type Memo,
  type MemoContent,
  NO_CONTENT,
} from './memo';
import { playingLinks, tokenLink } from './memoLinks';

/** Backups merge by `updatedAt`, so it moves forward even if the clock does not. */
function touched(memo: Memo, now: Date): Memo {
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

/** Copies sent nearby go on answering a tag as long as it holds the token. */
function withCopiesOutdated(memo: Memo): Memo {
  const copiesAnswerTag = memo.nearby !== 'none' && memo.tagShareId === null;
  return copiesAnswerTag ? { ...memo, nearby: 'outdated' } : memo;
}

export type MemoDetails = Pick<Memo, 'title' | 'label' | 'useBy'>;

export function withDetails(
  memo: Memo,
  details: Partial<MemoDetails>,
  now: Date,
): Memo {
  const changed = touched({ ...memo, ...details }, now);
  const edited =
    changed.useBy === memo.useBy ? changed : withCopiesOutdated(changed);
  const shareLacksTitle =
    memo.shareKey !== null &&
    memo.shareUpdate === 'none' &&
    edited.title !== memo.title;
  return shareLacksTitle ? { ...edited, shareUpdate: 'title' } : edited;
}

/** Replace, and Undo too: the content it displaces becomes `previous`. */
export function withContent(memo: Memo, content: MemoContent, now: Date): Memo {
  const replaced: Memo = {
    ...withCopiesOutdated(touched(memo, now)),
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
    ...touched(memo, now),
    ...claim,
    nextTag: null,
    tagShareId: null,
    nearby: 'none',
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

export function deleted(memo: Memo, now: Date): Memo {
  return { ...withShareEnded(memo), deletedAt: now.toISOString() };
}

export function undeleted(memo: Memo): Memo {
  return { ...memo, deletedAt: null };
}

/** Leaves of a deleted memo only what recognises its tag and ends its shares. */
export function erased(memo: Memo): Memo {
  return {
    ...memo,
    ...NO_CONTENT,
    previous: null,
    title: '',
    label: '',
    useBy: null,
  };
}

/** Copies sent nearby answer to the token, so a share link silences them. */
export function withShareLinkOnTag(memo: Memo, tagShareId: string): Memo {
  return {
    ...memo,
    tagShareId,
    nearby: memo.nearby === 'none' ? 'none' : 'sent',
  };
}

/** Catches up with a lock or a write that reached the tag but not the record. */
export function withTagAsFound(
  memo: Memo,
  { link, obstacle }: TagTarget,
): Memo {
  const shareIds = [memo.shareId, ...memo.formerShareIds];
  const tagShareId =
    shareIds.find(id => id && linkPath({ kind: 'share', id }) === link) ?? null;
  const locked = memo.locked || obstacle === 'readOnly';
  const isKnown = locked === memo.locked && tagShareId === memo.tagShareId;
  if (isKnown) return memo;
  const found = { ...memo, locked, tagShareId };
  return tagShareId ? withShareLinkOnTag(found, tagShareId) : found;
}
