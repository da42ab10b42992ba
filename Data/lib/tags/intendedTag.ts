import type { Draft } from '../memos/draft';
import type { Memo, TagAssignment } from '../memos/memo';
import { playingLinks, tokenLink } from '../memos/memoLinks';
import { contentKindsOnTag, linkOnTag } from './inspectTag';
import type { Tag } from './tag';

/** iPhone and Android report an ISO 15693 tag's bytes in opposite orders. */
export function isSameUid(one: string | null, other: string | null): boolean {
  if (one === null || other === null) return false;
  return one === other || one === other.match(/../g)?.reverse().join('');
}

function isExpectedTag(
  tag: Tag,
  expected: { uid: string | null; links: (string | null)[] },
  origin: string,
): boolean {
  const link = linkOnTag(tag, origin);
  const holdsExpectedLink = link !== null && expected.links.includes(link);
  if (expected.uid === null) return holdsExpectedLink;

  // A failed write can erase the link. Any other link means that the tag has
  // since been given to another memo.
  return (
    isSameUid(tag.uid, expected.uid) && (holdsExpectedLink || link === null)
  );
}

export function isAssignedTag(
  tag: Tag,
  { tagToken, tagUid }: TagAssignment,
  origin: string,
): boolean {
  return isExpectedTag(
    tag,
    { uid: tagUid, links: [tokenLink(tagToken)] },
    origin,
  );
}

export function isTagOfMemo(tag: Tag, memo: Memo, origin: string): boolean {
  const links = playingLinks(memo);
  if (memo.nextTag?.reason === 'renew')
    links.push(tokenLink(memo.nextTag.tagToken));
  return isExpectedTag(tag, { uid: memo.tagUid, links }, origin);
}

/** Whether this is the tag first scanned, or one that an earlier try began to write. */
export function isTagOfDraft(
  tag: Tag,
  { scannedTag, nextTag }: Pick<Draft, 'scannedTag' | 'nextTag'>,
  origin: string,
): boolean {
  if (nextTag && isAssignedTag(tag, nextTag, origin)) return true;
  if (!scannedTag) return false;

  const link = linkOnTag(scannedTag, origin);
  if (scannedTag.uid !== null || link !== null)
    return isExpectedTag(tag, { uid: scannedTag.uid, links: [link] }, origin);

  // With neither a UID nor a link, only its content tells the tag apart.
  const scannedKinds = contentKindsOnTag(scannedTag, origin);
  return (
    tag.uid === null &&
    contentKindsOnTag(tag, origin).every(kind => scannedKinds.includes(kind))
  );
}
