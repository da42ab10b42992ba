import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NfcAvailability } from '@app/services/nfc';

/** `held` stands for the tag's content. */
export type Touch = { uid: string | null; held: string; at: number };

type TagsState = { availability: NfcAvailability; lastTouch: Touch | null };

declare module '@app/hooks/store' {
  interface AppState {
    tags: TagsState;
  }
}

const initialState: TagsState = { availability: 'on', lastTouch: null };

export const tagsSlice = createSlice({
  name: 'tags',
  initialState,
  reducers: {
    availabilityChanged(state, { payload }: PayloadAction<NfcAvailability>) {
      state.availability = payload;
    },
    tagTouched(state, { payload }: PayloadAction<Touch>) {
      state.lastTouch = payload;
    },
  },
  selectors: {
    selectNfcAvailability: state => state.availability,
    selectLastTouch: state => state.lastTouch,
  },
});

export const { availabilityChanged, tagTouched } = tagsSlice.actions;
export const { selectNfcAvailability, selectLastTouch } = tagsSlice.selectors;
