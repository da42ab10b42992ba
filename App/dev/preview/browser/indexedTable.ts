import {
  clear,
  createStore,
  delMany,
  get,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';

import type { Table } from '@dev/standIns/table';

export function createIndexedTable<Value>(name: string): Table<Value> {
  const store = createStore(name, 'rows');
  return {
    get: key => get(key, store),
    getMany: wanted => getMany(wanted, store),
    keys: () => keys<string>(store),
    setMany: entries => setMany(entries, store),
    removeMany: unwanted => delMany(unwanted, store),
    clear: () => clear(store),
  };
}
