import { linkPath } from '../links';
import { contentOf, hasContent, isSameContent, type Memo } from '../memos/memo';
import { tokenLink } from '../memos/memoLinks';
import { isSameUid } from '../tags/intendedTag';

function union(...lists: (string | null)[][]): string[] {
  return [...new Set(lists.flat().filter(value => value !== null))].sort();
}

/** The newer memo wins. On a tie the local one stays, unless it was deleted. */
export function incomingWins(local: Memo, incoming: Memo): boolean {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(local.updatedAt);
  return (
    lead > 0 ||
    (lead === 0 && local.deletedAt !== null && incoming.deletedAt === null)
  );
}

/** Restore never destroys a recording: what it displaces stays behind Undo. */
function displace(local: Memo, incoming: Memo, now: Date): Memo {
  if (incoming.deletedAt) {
    return {
      ...local,
      updatedAt: incoming.updatedAt,
      deletedAt: local.deletedAt ?? now.toISOString(),
    };
  }
  const keepsContent = isSameContent(local, incoming) || !hasContent(local);
  return {
    ...incoming,
    previous: keepsContent ? local.previous : contentOf(local),
  };
}

function hasRetiredTagOf(copy: Memo, other: Memo): boolean {
  return copy.retiredLinks.includes(tokenLink(other.tagToken));
}

/** The links that the tag of a copy may hold, once the memo is on `kept`'s tag. */
function linksLeftBehind(copy: Memo, kept: Memo): string[] {
  if (copy.tagToken === kept.tagToken) return [];
  const { tagToken, tagUid, tagShareId } = copy;
  return tagShareId && !isSameUid(tagUid, kept.tagUid)
    ? [tokenLink(tagToken), linkPath({ kind: 'share', id: tagShareId })]
    : [tokenLink(tagToken)];
}

/** A tag that either copy has given up stays given up. */
function copyOnLatestTag(winner: Memo, loser: Memo): Memo {
  const hasLoserMovedOn =
    hasRetiredTagOf(loser, winner) && !hasRetiredTagOf(winner, loser);
  return hasLoserMovedOn ? loser : winner;
}

/** Puts the memo on `kept`'s tag. Of two unconfirmed writes, the first copy's counts. */
function withMergedTag(merged: Memo, kept: Memo, copies: Memo[]): Memo {
  const { tagToken, tagUid, tagShareId } = kept;
  const onThisTag = copies.filter(copy => copy.tagToken === tagToken);

  return {
    ...merged,
    tagToken,
    tagUid,
    tagShareId,
    nextTag: onThisTag.find(copy => copy.nextTag)?.nextTag ?? null,
    locked: onThisTag.some(copy => copy.locked),
    retiredLinks: union(
      copies.flatMap(copy => copy.retiredLinks),
      copies.flatMap(copy => linksLeftBehind(copy, kept)),
    ).filter(link => link !== tokenLink(tagToken)),
  };
}

/** At most one share goes on. Every other key is kept in order to revoke it. */
function withMergedShare(merged: Memo, copies: Memo[]): Memo {
  const endedKeys = copies.flatMap(copy => copy.keysToRevoke);
  const endedIds = copies.flatMap(copy => copy.formerShareIds);
  const isRetired = (id: string): boolean =>
    merged.retiredLinks.includes(linkPath({ kind: 'share', id }));
  const hasEnded = ({ shareKey, shareId }: Memo): boolean =>
    !shareKey ||
    endedKeys.includes(shareKey) ||
    (shareId !== null && (endedIds.includes(shareId) || isRetired(shareId)));

  const isShareable = !merged.deletedAt && merged.audioPath !== null;
  const shareKey =
    copies.find(copy => isShareable && !hasEnded(copy))?.shareKey ?? null;
  const holders = copies.filter(copy => shareKey && copy.shareKey === shareKey);
  const others = copies.filter(copy => !holders.includes(copy));
  const share = holders.find(copy => copy.shareId) ?? holders[0];
  const isOutdated = holders.some(
    copy =>
      copy.shareUpdate !== 'none' ||
      copy.title !== merged.title ||
      !isSameContent(copy, merged),
  );

  return {
    ...merged,
    shareKey,
    shareState: share?.shareState ?? 'none',
    shareId: share?.shareId ?? null,
    shareUrl: share?.shareUrl ?? null,
    shareUpdate: isOutdated ? 'audio' : 'none',
    keysToRevoke: union(
      endedKeys,
      others.map(copy => copy.shareKey),
    ),
    formerShareIds: union(
      endedIds,
      others.map(copy => copy.shareId),
    ).filter(id => !isRetired(id)),
  };
}

/**
 * Merges two copies of one memo. Locks and shares change without `updatedAt`,
 * so they are taken from both copies and not only from the newer.
 */
export function mergeMemo(local: Memo, incoming: Memo, now: Date): Memo {
  const [winner, loser] = incomingWins(local, incoming)
    ? [incoming, local]
    : [local, incoming];
  const merged = winner === local ? local : displace(local, incoming, now);
  const kept = copyOnLatestTag(winner, loser);
  const isTie = local.updatedAt === incoming.updatedAt;
  const latestFirst = isTie ? [local, incoming] : [winner, loser];
  const tagged = withMergedTag(merged, kept, latestFirst);
  return withMergedShare(tagged, [winner, loser]);
}
