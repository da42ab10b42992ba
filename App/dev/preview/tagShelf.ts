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

import { createSavedSwitchboard } from './savedSwitchboard';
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
export const STRANGERS_TOKEN = '0b6f3c1e-52a7-4d19-8c44-7e9a1d20f5b3';

/** The tags within reach of every phone. Their links fit one server only. */
export const tagShelf = createSavedSwitchboard(`tags/${SERVER_URL}`, {
  tags: [
    textTag('Spare keys', 'en'),
    ...DEMO_PLACES.map(id => appLinkTag({ kind: 'place', id })),
    lockedTag(),
    tooSmallTag(),
    unformattedTag(),
    unsupportedTag(),
    appLinkTag({ kind: 'memo', id: STRANGERS_TOKEN }),
  ],
});

export function addTag(tag: SimulatedTag): void {
  tagShelf.set({ tags: [...tagShelf.get().tags, tag] });
}

/** A phone changes a tag in place. This copy puts each change on the shelf. */
export function selfSaving(tag: SimulatedTag, index: number): SimulatedTag {
  return new Proxy(
    { ...tag },
    {
      set(copy, field, value) {
        Reflect.set(copy, field, value);
        tagShelf.set({ tags: tagShelf.get().tags.with(index, { ...copy }) });
        return true;
      },
    },
  );
}
