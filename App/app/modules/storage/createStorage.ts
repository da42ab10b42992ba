import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { StorageService } from '@app/services/storage';

import { inBatches, MAX_KEYS_PER_CALL } from './batches';
import { setWithUndoLog, UNDO_PREFIX, undoUnfinishedWrite } from './undoLog';

/** A named store, since the library's default one has no transactions on iOS. */
export default function createStorage(name: string): StorageService {
  const store = createAsyncStorage(name);
  // The library runs calls that are not awaited in any order.
  const inOrder = pLimit(1);
  let mayBeHalfWritten = true;

  function run<Result>(call: () => Promise<Result>): Promise<Result> {
    return inOrder(async () => {
      if (mayBeHalfWritten) await undoUnfinishedWrite(store);
      mayBeHalfWritten = false;
      return call();
    });
  }

  async function set(entries: Record<string, string>): Promise<void> {
    if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) {
      return store.setMany(entries);
    }
    mayBeHalfWritten = true;
    await setWithUndoLog(store, entries);
    mayBeHalfWritten = false;
  }

  async function remove(keys: string[]): Promise<void> {
    for (const batch of inBatches(keys)) await store.removeMany(batch);
  }

  return {
    get: key => run(() => store.getItem(key)),
    set: entries => run(() => set(entries)),
    remove: keys => run(() => remove(keys)),

    async getMany(keys) {
      const values: Record<string, string | null> = {};
      // Each batch queues anew, so a scan never waits for the whole library.
      for (const batch of inBatches(keys)) {
        const found = await run(() => store.getMany(batch));
        for (const key of batch) values[key] = found[key] ?? null;
      }
      return values;
    },

    async keys() {
      const keys = await run(() => store.getAllKeys());
      return keys.filter(key => !key.startsWith(UNDO_PREFIX));
    },
  };
}
