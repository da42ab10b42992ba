import {
  combineSlices,
  configureStore,
  type ListenerEffectAPI,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { appSlice } from '@app/features/app/slice';
import { backupSlice } from '@app/features/backup/slice';
import { familySlice } from '@app/features/family/slice';
import { draftsSlice } from '@app/features/memos/draftsSlice';
import { memosSlice } from '@app/features/memos/slice';
import { placesSlice } from '@app/features/places/slice';
import { plansSlice } from '@app/features/plans/slice';
import { recordingSlice } from '@app/features/recording/slice';
import { settingsSlice } from '@app/features/settings/slice';
import { sharingSlice } from '@app/features/sharing/slice';
import { tagsSlice } from '@app/features/tags/slice';
import { usageSlice } from '@app/features/usage/slice';
import type { Services } from '@app/services';

const rootReducer = combineSlices(
  appSlice,
  backupSlice,
  draftsSlice,
  familySlice,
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
export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;
export type AppListenerApi = ListenerEffectAPI<
  RootState,
  AppDispatch,
  Services
>;

export function createStore(
  services: Services,
  listenerMiddleware: Middleware,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole library, so they would always warn that they are slow.
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }).prepend(listenerMiddleware),
  });
}
