import type { TFunction } from 'i18next';

import type { TagTarget } from '@tapeko/data/tags/target';

/** "text, a web link". Empty for a blank tag. */
export default function describeHeld(
  target: TagTarget | null,
  t: TFunction,
): string {
  return (target?.holds ?? []).map(kind => t(`tagContent.${kind}`)).join(', ');
}
