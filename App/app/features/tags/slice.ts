import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TagContent } from '@tapeko/data/tags/content';
import type { Tag } from '@tapeko/data/tags/tag';

import type { NfcAvailability } from '@app/services/nfc';

/** A tag as it reached the app. `tag` is null when only its link did. */
export type Sighting = { content: TagContent; tag: Tag | null };

/** `content` is the tag's link or, without one, all that it holds. */
export type Touch = { uid: string | null; content: string; at: number };

type TagsState = {
  availability: NfcAvailability;
  isLaunching: boolean;
  /** The latest tag or link that arrived while the app was launching. */
  earlySighting: Sighting | null;
  lastTouch: Touch | null;
  scanCount: number;
};

const initialState: TagsState = {
  availability: 'on',
  isLaunching: true,
  earlySighting: null,
  lastTouch: null,
  scanCount: 0,
};

export const tagsSlice = createSlice({
  name: 'tags',
  initialState,
  reducers: {
    availabilityChanged(state, { payload }: PayloadAction<NfcAvailability>) {
      state.availability = payload;
    },
    sightedEarly(state, { payload }: PayloadAction<Sighting>) {
      state.earlySighting = payload;
    },
    launchEnded(state) {
      state.isLaunching = false;
    },
    scanOpened(state) {
      state.scanCount += 1;
    },
    tagTouched(state, { payload }: PayloadAction<Touch>) {
      state.lastTouch = payload;
    },
  },
  selectors: {
    selectNfcAvailability: state => state.availability,
    selectIsLaunching: state => state.isLaunching,
    selectEarlySighting: state => state.earlySighting,
    selectScanCount: state => state.scanCount,
    selectLastTouch: state => state.lastTouch,
  },
});

export const {
  availabilityChanged,
  sightedEarly,
  launchEnded,
  scanOpened,
  tagTouched,
} = tagsSlice.actions;
export const {
  selectNfcAvailability,
  selectIsLaunching,
  selectEarlySighting,
  selectLastTouch,
  selectScanCount,
} = tagsSlice.selectors;
