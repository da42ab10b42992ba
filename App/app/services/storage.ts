export type StorageService = {
  get(key: string): Promise<string | null>;
  /** Takes any number of keys. A missing key gives null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  keys(): Promise<string[]>;
  /** Up to 250 entries are stored all or none. Writes land in the order they were made. */
  set(entries: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
};

/** The keychain or keystore. */
export type SecretsService = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};
