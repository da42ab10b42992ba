import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import type { z } from 'zod';

import type { StorageService } from '@app/services/storage';

type Options = {
  key: string;
  storage: StorageService;
  /** Names the fields to keep, and gives each its value at launch. */
  schema: z.ZodObject;
  /** Left out where the user would lose nothing of their own. */
  onWriteFailure?: () => void;
};

/**
 * redux-persist writes a slice back at every launch: unchanged or, if it could
 * not be read, as its defaults. Neither write may reach the phone's storage.
 */
function storageForSlice(storage: StorageService): Storage {
  let wasRead = false;
  let latest: string | null = null;

  return {
    async getItem(name: string) {
      latest = await storage.get(name);
      wasRead = true;
      return latest;
    },
    async setItem(name: string, value: string) {
      if (!wasRead) throw new Error('What is stored could not be read');
      if (value === latest) return;
      latest = value;
      await storage.set({ [name]: value });
    },
    removeItem: (name: string) => storage.remove([name]),
  };
}

export default function persisted<State>(
  reducer: Reducer<State>,
  { key, storage, schema, onWriteFailure = () => {} }: Options,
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
      storage: storageForSlice(storage),
    },
    reducer,
  ) as Reducer<State>;
}
