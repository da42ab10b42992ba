import { z } from 'zod';

import { linkPath } from '../links';
import { appLinkIn, CONTENT_KINDS, kindsIn, readContent } from './content';
import { fitsMemoLink } from './message';
import type { Tag } from './tag';

/** What is remembered of a scanned tag in order to write to it later. */
export const tagTargetSchema = z.object({
  uid: z.string().nullable(),
  /** The path of the app link it held. */
  link: z.string().nullable(),
  holds: z.array(z.enum(CONTENT_KINDS)),
  /** Why it cannot take a new memo. */
  obstacle: z.enum(['unsupported', 'readOnly', 'tooSmall']).nullable(),
});

export type TagTarget = z.infer<typeof tagTargetSchema>;

function obstacleOf(tag: Tag, origin: string): TagTarget['obstacle'] {
  if (tag.access === 'unsupported' || tag.access === 'readOnly')
    return tag.access;
  return fitsMemoLink(tag, origin) ? null : 'tooSmall';
}

export function targetOf(tag: Tag, origin: string): TagTarget {
  const content = readContent(tag.records);
  const link = appLinkIn(content, origin);
  return {
    uid: tag.uid,
    link: link && linkPath(link),
    holds: kindsIn(content, origin),
    obstacle: obstacleOf(tag, origin),
  };
}

/** iPhone and Android report an ISO 15693 tag's bytes in opposite orders. */
export function isSameUid(one: string | null, other: string | null): boolean {
  if (one === null || other === null) return false;
  return one === other || one === other.match(/../g)?.reverse().join('');
}

/**
 * Whether `held` is the tag with this UID or, where none is known, one of these
 * links. A failed write can erase a tag, so the right UID needs no link, but a
 * tag that has since been given to another memo is no longer the intended one.
 */
export function isIntendedTag(
  held: TagTarget,
  intended: { uid: string | null; links: string[] },
): boolean {
  const holdsOurLink = held.link !== null && intended.links.includes(held.link);
  if (intended.uid === null) return holdsOurLink;
  return isSameUid(held.uid, intended.uid) && (holdsOurLink || !held.link);
}
