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
  },
  reducers: {
    appReady(state) {
      state.isReady = true;
    },
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    selectIsAppReady: state => state.isReady,
    selectIsOnline: state => state.isOnline,
  },
});

export const { appReady, networkChanged } = appSlice.actions;
export const { selectIsAppReady, selectIsOnline } = appSlice.selectors;
