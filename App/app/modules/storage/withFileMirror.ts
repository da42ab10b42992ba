import pLimit from 'p-limit';
import { v5 as uuidV5 } from 'uuid';
import * as z from 'zod';

import type { FileService } from '@app/services/files';
import type { Logger } from '@app/services/logger';
import type { StorageService } from '@app/services/storage';

import { inBatches } from './batches';

/** A database without this key is new, and must be filled from the files. */
const FILLED_KEY = '.mirror/filled';

/** Version 1.0 left such keys behind if it was killed during a write. */
const V1_LEFTOVER_KEY = /^\.(undo\/|mirror\/due\/|mirror\/behind)/;

/** Each file holds `[key, value]` as JSON. */
const fileSchema = z.tuple([z.string(), z.string()]);

/**
 * An iPhone's backup includes Documents but never the database, so a restored
 * phone would have recordings without memos. This keeps a file in Documents for
 * every key, and fills a new database from those files.
 */
export default function withFileMirror(
  database: StorageService,
  files: FileService,
  log: Logger,
): StorageService {
  const folder = `${files.documentsFolder}/storage-mirror`;
  const enqueue = pLimit(1);
  let isOpen = false;

  async function updateFile(key: string, value: string | null): Promise<void> {
    // The name is a hash, because keys can be long or differ only in case.
    const path = `${folder}/${uuidV5(JSON.stringify(key), uuidV5.URL)}.json`;
    try {
      if (value === null) await files.remove(path);
      else await files.writeText(path, JSON.stringify([key, value]));
    } catch (error) {
      // The database has the change. The stale file must not come back in a restore.
      log.warn('Could not update a mirror file', error);
      await removeStaleFile(path);
    }
  }

  async function removeStaleFile(path: string): Promise<void> {
    try {
      await files.remove(path);
    } catch (error) {
      log.error('Could not remove a stale mirror file', error);
    }
  }

  async function fillDatabaseFromFiles(): Promise<void> {
    const entries: [string, string][] = [];
    for (const name of await files.list(folder)) {
      try {
        const text = await files.readText(`${folder}/${name}`);
        entries.push(fileSchema.parse(JSON.parse(text)));
      } catch (error) {
        // One damaged file must not hide the other memos.
        log.warn('Skipped an unreadable mirror file', error);
      }
    }
    await database.set(Object.fromEntries(entries));
    // The mark comes last, so that an interrupted fill starts again.
    await database.set({ [FILLED_KEY]: 'yes' });
  }

  /** Rewrites every file if version 1.0 did not finish its last write. */
  async function migrateFromV1(keys: string[]): Promise<void> {
    const leftovers = keys.filter(key => V1_LEFTOVER_KEY.test(key));
    if (leftovers.length === 0) return;

    // A `due` key can name a key that was removed while its file remained.
    const appKeys = keys
      .map(key => key.replace('.mirror/due/', ''))
      .filter(key => key !== FILLED_KEY && !V1_LEFTOVER_KEY.test(key));
    const values = await database.getMany(appKeys);
    for (const [key, value] of Object.entries(values)) {
      await updateFile(key, value);
    }
    await database.remove(leftovers);
  }

  async function open(): Promise<void> {
    await files.makeFolder(folder);
    const keys = await database.keys();
    if (!keys.includes(FILLED_KEY)) await fillDatabaseFromFiles();
    await migrateFromV1(keys);
    isOpen = true;
  }

  async function set(entries: Record<string, string>): Promise<void> {
    // Batch by batch, so that whatever was stored before a failure has its files.
    for (const batch of inBatches(Object.entries(entries))) {
      await database.set(Object.fromEntries(batch));
      for (const [key, value] of batch) await updateFile(key, value);
    }
  }

  async function remove(keys: string[]): Promise<void> {
    await database.remove(keys);
    for (const key of keys) await updateFile(key, null);
  }

  /** Runs calls one at a time, and opens the mirror before the first. */
  function run<Result>(call: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      if (!isOpen) await open();
      return call();
    });
  }

  return {
    get: key => run(() => database.get(key)),
    getMany: keys => run(() => database.getMany(keys)),
    set: entries => run(() => set(entries)),
    remove: keys => run(() => remove(keys)),
    async keys() {
      const keys = await run(() => database.keys());
      return keys.filter(key => key !== FILLED_KEY);
    },
  };
}
