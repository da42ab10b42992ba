/** Where a stand-in keeps what outlives the app: memory, or IndexedDB. */
export type Table<Value> = {
  get(key: string): Promise<Value | undefined>;
  getMany(keys: string[]): Promise<(Value | undefined)[]>;
  keys(): Promise<string[]>;
  setMany(entries: [string, Value][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
};

export function createMemoryTable<Value>(): Table<Value> {
  const rows = new Map<string, Value>();
  return {
    get: async key => rows.get(key),
    getMany: async keys => keys.map(key => rows.get(key)),
    keys: async () => [...rows.keys()],
    setMany: async entries =>
      entries.forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    clear: async () => rows.clear(),
  };
}
