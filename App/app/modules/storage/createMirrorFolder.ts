import pLimit from 'p-limit';
import { v5 as hashedUuid } from 'uuid';
import * as z from 'zod';

import { parseJson } from '@tapeko/data/parseJson';

import type { FileService } from '@app/services/files';

const FILES_AT_ONCE = 8;

const entrySchema = z.tuple([z.string(), z.string()]);
type Entry = z.infer<typeof entrySchema>;

/** One small file for each key, holding `[key, value]` as JSON. */
type MirrorFolder = {
  /** A null value removes the file. Resolves the keys that are now up to date. */
  update(values: Record<string, string | null>): Promise<string[]>;
  /** Passes over files that are torn. */
  readAll(): Promise<Record<string, string>>;
};

export default function createMirrorFolder(files: FileService): MirrorFolder {
  const folder = `${files.documentsFolder}/storage-mirror`;
  const limited = pLimit(FILES_AT_ONCE);

  /** Hashed, since keys can be long, hold slashes or differ only in case. */
  function pathOf(key: string): string {
    return `${folder}/${hashedUuid(JSON.stringify(key), hashedUuid.URL)}.json`;
  }

  async function updateFile(
    key: string,
    value: string | null,
  ): Promise<boolean> {
    const path = pathOf(key);
    try {
      if (value === null) await files.remove(path);
      else await files.writeText(path, JSON.stringify([key, value]));
      return true;
    } catch {
      // Until the retry, a backup had better lack a memo than hold an old dose.
      await files.remove(path).catch(() => {});
      return false;
    }
  }

  async function readFile(name: string): Promise<Entry | null> {
    const text = await files.readText(`${folder}/${name}`).catch(() => null);
    return parseJson(entrySchema, text);
  }

  return {
    async update(values) {
      await files.makeFolder(folder);
      const isUpdated = await Promise.all(
        Object.entries(values).map(([key, value]) =>
          limited(updateFile, key, value),
        ),
      );
      return Object.keys(values).filter((_, index) => isUpdated[index]);
    },

    async readAll() {
      const names = await files.list(folder);
      const entries = await Promise.all(
        names.map(name => limited(readFile, name)),
      );
      return Object.fromEntries(entries.filter(entry => entry !== null));
    },
  };
}
