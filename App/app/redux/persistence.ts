import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { z } from 'zod';

import type { StorageService } from '@app/services/storage';

type Options = {
  key: string;
  storage: StorageService;
  /** Names the fields to keep, and gives each its value at launch. */
  schema: z.ZodObject;
  onWriteFailure?: () => void;
};

export default function persisted<State>(
  reducer: Reducer<State>,
  { key, storage, schema, onWriteFailure }: Options,
): Reducer<State> {
  return persistReducer(
    {
      key,
      version: 1,
      // A timeout would replace slow storage's content with defaults.
      timeout: 0,
      whitelist: Object.keys(schema.shape),
      migrate: async (stored, version) => ({
        ...schema.parse(stored ?? {}),
        _persist: { version, rehydrated: false },
      }),
      writeFailHandler: onWriteFailure,
      storage: {
        getItem: (name: string) => storage.get(name),
        setItem: (name: string, value: string) =>
          storage.set({ [name]: value }),
        removeItem: (name: string) => storage.remove([name]),
      },
    },
    reducer,
  ) as Reducer<State>;
}
