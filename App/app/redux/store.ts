import {
  combineReducers,
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { settingsSchema } from '@tapeko/data/settings';

import { backupSlice, backupStateSchema } from '@app/features/backup/slice';
import { memosSlice } from '@app/features/memos/slice';
import { placesSlice, placesStateSchema } from '@app/features/places/slice';
import { plansSlice } from '@app/features/plans/slice';
import { recordingSlice } from '@app/features/recording/slice';
import { settingsSlice } from '@app/features/settings/slice';
import { sharingSlice } from '@app/features/sharing/slice';
import { tagsSlice } from '@app/features/tags/slice';
import { usageSlice } from '@app/features/usage/slice';
import type { Services } from '@app/services';

import persisted from './persistence';

export const rootReducer = combineSlices(
  backupSlice,
  memosSlice,
  placesSlice,
  plansSlice,
  recordingSlice,
  settingsSlice,
  sharingSlice,
  tagsSlice,
  usageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export default function createStore(services: Services): {
  store: AppStore;
  rehydrated: Promise<void>;
} {
  const { cache, i18n, speaker, storage } = services;
  const reducer = combineReducers({
    settings: persisted(settingsSlice.reducer, {
      key: 'settings',
      storage,
      schema: settingsSchema,
      onWriteFailure: () => speaker.announce(i18n.t('errors.notStored')),
    }),
    backup: persisted(backupSlice.reducer, {
      key: 'backup',
      storage,
      schema: backupStateSchema,
    }),
    places: persisted(placesSlice.reducer, {
      key: 'places',
      storage: cache,
      schema: placesStateSchema,
    }),
    memos: memosSlice.reducer,
    plans: plansSlice.reducer,
    recording: recordingSlice.reducer,
    sharing: sharingSlice.reducer,
    tags: tagsSlice.reducer,
    usage: usageSlice.reducer,
  });

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return {
    store,
    rehydrated: new Promise(resolve => persistStore(store, null, resolve)),
  };
}
