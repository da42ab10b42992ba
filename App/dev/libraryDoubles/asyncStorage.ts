import type { AsyncStorage } from '@react-native-async-storage/async-storage';

type Store = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'getAllKeys' | 'setMany' | 'removeMany'
>;

const MAX_SQL_VARIABLES = 999;

/** The SQLite files behind the library's named stores. */
export const sqlite = {
  databases: new Map<string, Map<string, string>>(),
  /** Runs before each transaction. A test may make it slow, fail or hang. */
  beforeWrite: async (): Promise<void> => {},
  reset(): void {
    this.databases = new Map();
    this.beforeWrite = async () => {};
  },
};

function assertFitsOneStatement(keys: string[]): void {
  if (keys.length > MAX_SQL_VARIABLES)
    throw new Error('too many SQL variables');
}

export function createAsyncStorage(name: string): Store {
  const rows = sqlite.databases.get(name) ?? new Map<string, string>();
  sqlite.databases.set(name, rows);

  return {
    getItem: async key => rows.get(key) ?? null,
    async getMany(keys) {
      assertFitsOneStatement(keys);
      const found = keys.filter(key => rows.has(key));
      return Object.fromEntries(found.map(key => [key, rows.get(key) ?? null]));
    },
    async getAllKeys() {
      return [...rows.keys()];
    },
    async setMany(entries) {
      // The library reads the rows back in one statement.
      assertFitsOneStatement(Object.keys(entries));
      await sqlite.beforeWrite();
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys) {
      assertFitsOneStatement(keys);
      await sqlite.beforeWrite();
      keys.forEach(key => rows.delete(key));
    },
  };
}
