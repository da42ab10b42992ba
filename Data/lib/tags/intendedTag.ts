import type { Draft } from '../memos/draft';
import type { Memo, TagClaim } from '../memos/memo';
import { playingLinks, tokenLink } from '../memos/memoLinks';
import type { TagTarget } from './target';

/** iPhone and Android report an ISO 15693 tag's bytes in opposite orders. */
export function isSameUid(one: string | null, other: string | null): boolean {
  if (one === null || other === null) return false;
  return one === other || one === other.match(/../g)?.reverse().join('');
}

/**
 * Whether `held` has this UID or, where none is known, one of these links. A
 * failed write can erase a tag, so the right UID needs no link. But a tag that
 * has since been given to another memo is no longer the intended one.
 */
function isTagWith(
  held: TagTarget,
  uid: string | null,
  links: (string | null)[],
): boolean {
  const holdsLink = held.link !== null && links.includes(held.link);
  if (uid === null) return holdsLink;
  return isSameUid(held.uid, uid) && (holdsLink || held.link === null);
}

export function isClaimedTag(held: TagTarget, claim: TagClaim): boolean {
  return isTagWith(held, claim.tagUid, [tokenLink(claim.tagToken)]);
}

export function isTagOfMemo(held: TagTarget, memo: Memo): boolean {
  const isRenewed =
    memo.nextTag?.reason === 'renew' && isClaimedTag(held, memo.nextTag);
  return isRenewed || isTagWith(held, memo.tagUid, playingLinks(memo));
}

/** Blank, or holding only what an earlier try with this claim wrote. */
export function isFreeTag(held: TagTarget, claim: TagClaim | null): boolean {
  return (
    held.holds.length === 0 ||
    (claim !== null && held.link === tokenLink(claim.tagToken))
  );
}

/** The tag first scanned, or the one that an earlier try began to write. */
export function isTagOfDraft(
  held: TagTarget,
  { target, claim }: Pick<Draft, 'target' | 'claim'>,
): boolean {
  if (claim && isClaimedTag(held, claim)) return true;
  if (!target) return false;
  if (target.uid !== null || target.link !== null)
    return isTagWith(held, target.uid, [target.link]);
  // With neither a UID nor a link, only its content tells the tag apart.
  return (
    held.uid === null && held.holds.every(kind => target.holds.includes(kind))
  );
}
