import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { StorageService } from '@app/services/storage';

import { inBatches } from './batches';

/** Uses a named store, because the library's default one has no transactions on iOS. */
export default function createStorage(name: string): StorageService {
  const store = createAsyncStorage(name);
  // The library runs concurrent calls in any order.
  const enqueue = pLimit(1);

  async function getMany(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    const values: Record<string, string | null> = {};
    for (const batch of inBatches(keys)) {
      const found = await store.getMany(batch);
      for (const key of batch) values[key] = found[key] ?? null;
    }
    return values;
  }

  /** Each batch is one transaction. If one fails, those before it stay stored. */
  async function set(entries: Record<string, string>): Promise<void> {
    for (const batch of inBatches(Object.entries(entries))) {
      await store.setMany(Object.fromEntries(batch));
    }
  }

  async function remove(keys: string[]): Promise<void> {
    for (const batch of inBatches(keys)) await store.removeMany(batch);
  }

  return {
    get: key => enqueue(() => store.getItem(key)),
    getMany: keys => enqueue(getMany, keys),
    keys: () => enqueue(() => store.getAllKeys()),
    set: entries => enqueue(set, entries),
    remove: keys => enqueue(remove, keys),
  };
}
