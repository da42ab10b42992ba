import type { PayloadAction } from '@reduxjs/toolkit';

import { readContent } from '@tapeko/data/tags/content';
import type { Tag } from '@tapeko/data/tags/tag';

import type { RootState } from '@app/redux/store';

import {
  selectLastTouch,
  type Sighting,
  tagTouched,
  type Touch,
} from './slice';

/** A tag that comes back this soon has wobbled; later, it was touched again. */
const WOBBLE_MS = 1000;

export function sightingOfTag(tag: Tag): Sighting {
  return { content: readContent(tag.records), tag };
}

export function sightingOfUrl(url: string): Sighting {
  return { content: { uris: [url], texts: [], others: [] }, tag: null };
}

function touchOf({ content, tag }: Sighting): Touch {
  return {
    uid: tag?.uid ?? null,
    content: content.uris[0] ?? JSON.stringify(content),
    at: Date.now(),
  };
}

export function isWobble(state: RootState, sighting: Sighting): boolean {
  const last = selectLastTouch(state);
  const touch = touchOf(sighting);
  if (!last || Math.abs(touch.at - last.at) >= WOBBLE_MS) return false;
  // Android can report one touch both as a tag and as a link, which has no UID.
  return touch.uid && last.uid
    ? touch.uid === last.uid
    : touch.content === last.content;
}

export function noteTouch(sighting: Sighting): PayloadAction<Touch> {
  return tagTouched(touchOf(sighting));
}
