import { type AppLink, linkUrl } from '@tapeko/data/links';

import {
  linkTag,
  lockedTag,
  type SimulatedTag,
  textTag,
  tooSmallTag,
  unformattedTag,
  unsupportedTag,
} from '@dev/standIns/tags';

import { createSavedState } from './savedState';
import { SERVER_URL } from './state';

const DEMO_PLACES = [
  'harbour-lens',
  'harbour-bell',
  'harbour-cafe',
  'quay-menu',
];

function appLinkTag(link: AppLink): SimulatedTag {
  return linkTag(linkUrl(link, SERVER_URL));
}

/** No phone in the preview has a memo with this token. */
export const OTHER_PHONES_TOKEN = '0b6f3c1e-52a7-4d19-8c44-7e9a1d20f5b3';

/** `name` tells the panel's user what a sample tag is stuck on. */
export type PanelTag = SimulatedTag & { name?: string };

/** The tags that all phones share. Each server has its own, because links name it. */
export const savedTags = createSavedState<{ tags: PanelTag[] }>(
  `tags/${SERVER_URL}`,
  {
    tags: [
      textTag('Spare keys', 'en'),
      ...DEMO_PLACES.map(id => appLinkTag({ kind: 'place', id })),
      lockedTag(),
      tooSmallTag(),
      unformattedTag(),
      unsupportedTag(),
      appLinkTag({ kind: 'memo', id: OTHER_PHONES_TOKEN }),
    ],
  },
);

export function addTag(tag: SimulatedTag): void {
  savedTags.set({ tags: [...savedTags.get().tags, tag] });
}

/** A phone changes a tag in place, so this returns a copy that saves each change. */
export function withAutoSave(tag: SimulatedTag, index: number): SimulatedTag {
  return new Proxy(
    { ...tag },
    {
      set(copy, field, value) {
        Reflect.set(copy, field, value);
        savedTags.set({ tags: savedTags.get().tags.with(index, { ...copy }) });
        return true;
      },
    },
  );
}
