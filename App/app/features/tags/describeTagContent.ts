import { contentKindsOnTag } from '@tapeko/data/tags/inspectTag';
import type { Tag } from '@tapeko/data/tags/tag';

import type { Services } from '@app/services';

/** "text, a web link". Empty for a blank tag. */
export default function describeTagContent(
  { build, i18n }: Services,
  tag: Tag,
): string {
  return contentKindsOnTag(tag, build.linkOrigin)
    .map(kind => i18n.t(`tagContent.${kind}`))
    .join(', ');
}
