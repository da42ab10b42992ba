import { linkPath } from '../links';
import { appLinkIn, type ContentKind, kindsIn, readContent } from './content';
import { fitsMemoLink } from './message';
import type { Tag } from './tag';

export type UnwritableReason = 'unsupported' | 'readOnly' | 'tooSmall';

/** The path of the Tapeko link that the tag holds, such as `m/<token>`. */
export function linkOnTag(tag: Tag, origin: string): string | null {
  const link = appLinkIn(readContent(tag.records), origin);
  return link && linkPath(link);
}

/** What writing to the tag would erase. Empty for a blank tag. */
export function contentKindsOnTag(tag: Tag, origin: string): ContentKind[] {
  return kindsIn(readContent(tag.records), origin);
}

/** Why the tag cannot take a memo's link, or null if it can. */
export function unwritableReason(
  tag: Tag,
  origin: string,
): UnwritableReason | null {
  if (tag.access === 'unsupported' || tag.access === 'readOnly')
    return tag.access;
  return fitsMemoLink(tag, origin) ? null : 'tooSmall';
}
