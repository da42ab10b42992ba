import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NfcAvailability } from '@app/services/nfc';

type TagsState = { availability: NfcAvailability };

const initialState: TagsState = { availability: 'on' };

export const tagsSlice = createSlice({
  name: 'tags',
  initialState,
  reducers: {
    availabilityChanged(state, { payload }: PayloadAction<NfcAvailability>) {
      state.availability = payload;
    },
  },
  selectors: { selectNfcAvailability: state => state.availability },
});

export const { availabilityChanged } = tagsSlice.actions;
export const { selectNfcAvailability } = tagsSlice.selectors;
