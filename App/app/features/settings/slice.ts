import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Settings, settingsSchema } from '@tapeko/data/settings';

const initialState = {
  ...settingsSchema.parse({}),
  // Stays off if the stored choice cannot be read.
  analyticsOn: false,
  isLoaded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded(state) {
      state.isLoaded = true;
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectSettings: state => state },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
