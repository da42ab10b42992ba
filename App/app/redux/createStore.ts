import { combineReducers, configureStore } from '@reduxjs/toolkit';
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
import type { AppStore } from '@app/hooks/store';
import type { Tools } from '@app/hooks/useTools';

import persisted from './persistence';

export default function createStore(tools: Tools): {
  store: AppStore;
  rehydrated: Promise<void>;
} {
  const { cache, i18n, speaker, storage } = tools;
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
        thunk: { extraArgument: tools },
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
