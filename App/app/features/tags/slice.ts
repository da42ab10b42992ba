import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NfcAvailability } from '@app/services/nfc';

/** `held` stands for the tag's content. */
export type Touch = { uid: string | null; held: string; at: number };

type TagsState = {
  availability: NfcAvailability;
  lastTouch: Touch | null;
  scanCount: number;
};

declare module '@app/hooks/store' {
  interface AppState {
    tags: TagsState;
  }
}

const initialState: TagsState = {
  availability: 'on',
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
    scanOpened(state) {
      state.scanCount += 1;
    },
    tagTouched(state, { payload }: PayloadAction<Touch>) {
      state.lastTouch = payload;
    },
  },
  selectors: {
    selectNfcAvailability: state => state.availability,
    selectScanCount: state => state.scanCount,
    selectLastTouch: state => state.lastTouch,
  },
});

export const { availabilityChanged, scanOpened, tagTouched } =
  tagsSlice.actions;
export const { selectNfcAvailability, selectLastTouch, selectScanCount } =
  tagsSlice.selectors;
