import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** The background work has been set up. Long-running listeners begin on it. */
export const appStarted = createAction('app/started');
/** The user has come back to the app from another one. */
export const appResumed = createAction('app/resumed');

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    /** True once the settings are loaded, so that screens can be shown. */
    isReady: false,
    isOnline: true,
    /** Such as `2027-01-08`. A component that shows a relative date selects it to stay current. */
    today: '',
    /** False while the settings in use differ from the stored ones, after a failed write. */
    areSettingsStored: true,
  },
  reducers: {
    appReady(state) {
      state.isReady = true;
    },
    dayChanged(state, { payload: today }: PayloadAction<string>) {
      state.today = today;
    },
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    settingsStored(state) {
      state.areSettingsStored = true;
    },
    settingsNotStored(state) {
      state.areSettingsStored = false;
    },
  },
  selectors: {
    selectAreSettingsStored: state => state.areSettingsStored,
    selectIsAppReady: state => state.isReady,
    selectIsOnline: state => state.isOnline,
    selectToday: state => state.today,
  },
});

export const {
  appReady,
  dayChanged,
  networkChanged,
  settingsNotStored,
  settingsStored,
} = appSlice.actions;
export const {
  selectAreSettingsStored,
  selectIsAppReady,
  selectIsOnline,
  selectToday,
} = appSlice.selectors;
