import type { SecretsService, StorageService } from '@app/services/storage';

import { requireSpace } from './disk';
import type { Switches } from './switches';
import type { Table } from './table';

export function createStorage(
  table: Table<string>,
  switches: Switches,
): StorageService {
  function applyDamage(key: string, value: string | undefined): string | null {
    if (value === undefined) return null;
    // A damaged record has lost its end.
    return switches.get().damagedKeys.includes(key)
      ? value.slice(0, -1)
      : value;
  }

  return {
    get: async key => applyDamage(key, await table.get(key)),
    async getMany(keys) {
      const values = await table.getMany(keys);
      return Object.fromEntries(
        keys.map((key, index) => [key, applyDamage(key, values[index])]),
      );
    },
    async keys() {
      if (switches.get().listingFails) throw new Error('Disk I/O error');
      return table.keys();
    },
    async set(entries) {
      requireSpace(switches);
      await table.setMany(Object.entries(entries));
    },
    remove: table.removeMany,
  };
}

export function createSecrets(table: Table<string>): SecretsService {
  return {
    get: async key => (await table.get(key)) ?? null,
    set: (key, value) => table.setMany([[key, value]]),
    remove: key => table.removeMany([key]),
  };
}
