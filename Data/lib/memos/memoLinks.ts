import { linkPath } from '../links';
import type { Memo } from './memo';

export function tokenLink(tagToken: string): string {
  return linkPath({ kind: 'memo', id: tagToken });
}

/** Paths of the links that play this memo. */
export function playingLinks(memo: Memo): string[] {
  const shareLinks = [memo.shareId, ...memo.formerShareIds]
    .filter(id => id !== null)
    .map(id => linkPath({ kind: 'share', id }));
  return [tokenLink(memo.tagToken), ...shareLinks];
}

/** Paths of every link that this memo has, had or is about to get. */
export function knownLinks(memo: Memo): string[] {
  const next = memo.nextTag ? [tokenLink(memo.nextTag.tagToken)] : [];
  return [...playingLinks(memo), ...next, ...memo.retiredLinks];
}

/** Two memos share a token if one took over the other's locked tag. The later one owns it. */
export function isCreatedAfter(one: Memo, other: Memo): boolean {
  const lead = Date.parse(one.createdAt) - Date.parse(other.createdAt);
  return lead > 0 || (lead === 0 && one.id > other.id);
}
