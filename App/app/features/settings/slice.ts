import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Settings, settingsSchema } from '@tapeko/data/settings';

const initialState: Settings = {
  ...settingsSchema.parse({}),
  // Analytics stay off unless the stored settings can be read.
  analyticsOn: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
