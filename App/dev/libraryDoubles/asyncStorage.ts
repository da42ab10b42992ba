import type { AsyncStorage } from '@react-native-async-storage/async-storage';

type Store = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'getAllKeys' | 'setMany' | 'removeMany'
>;

const MAX_SQL_VARIABLES = 999;

/** The SQLite files behind the library's named stores. */
export const sqlite = {
  databases: new Map<string, Map<string, string>>(),
  rowsRead: 0,
  /** Runs before each transaction. A test may make it slow, fail or hang. */
  beforeWrite: async (): Promise<void> => {},
  reset(): void {
    this.databases = new Map();
    this.rowsRead = 0;
    this.beforeWrite = async () => {};
  },
};

function bind(keys: string[]): void {
  if (keys.length > MAX_SQL_VARIABLES)
    throw new Error('too many SQL variables');
}

export function createAsyncStorage(name: string): Store {
  const rows = sqlite.databases.get(name) ?? new Map<string, string>();
  sqlite.databases.set(name, rows);

  function readRow(key: string): string | null {
    sqlite.rowsRead += 1;
    return rows.get(key) ?? null;
  }

  return {
    getItem: async key => readRow(key),
    async getMany(keys) {
      bind(keys);
      const found = keys.filter(key => rows.has(key));
      return Object.fromEntries(found.map(key => [key, readRow(key)]));
    },
    async getAllKeys() {
      sqlite.rowsRead += rows.size;
      return [...rows.keys()];
    },
    async setMany(entries) {
      // The library reads the rows back in one statement.
      bind(Object.keys(entries));
      await sqlite.beforeWrite();
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys) {
      bind(keys);
      await sqlite.beforeWrite();
      keys.forEach(key => rows.delete(key));
    },
  };
}
