import * as z from 'zod';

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
