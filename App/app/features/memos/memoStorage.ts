import * as z from 'zod';

import { type Memo, memoSchema } from '@tapeko/data/memos/memo';
import { playingLinks } from '@tapeko/data/memos/memoLinks';
import { parseJson } from '@tapeko/data/parseJson';

import type { StorageService } from '@app/services/storage';

import readRecords, { type Records } from './readRecords';

const MEMO = 'memo/';
/** Leads from a link to its memo's id, so a tag plays before the library loads. */
const LINK = 'link/';

export function readMemos(storage: StorageService): Promise<Records<Memo>> {
  // Compiling the schema halves the launch of a large library.
  return readRecords(storage, MEMO, z.compile(memoSchema));
}

export function readIdByLink(
  storage: StorageService,
  link: string,
): Promise<string | null> {
  return storage.get(LINK + link);
}

export async function readMemoByLink(
  storage: StorageService,
  link: string,
): Promise<Memo | null> {
  const id = await readIdByLink(storage, link);
  return id === null
    ? null
    : parseJson(memoSchema, await storage.get(MEMO + id));
}

export async function writeMemos(
  storage: StorageService,
  memos: Memo[],
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const memo of memos) {
    // Never store what the next launch could not read.
    entries[MEMO + memo.id] = JSON.stringify(memoSchema.parse(memo));
    for (const link of playingLinks(memo)) entries[LINK + link] = memo.id;
  }
  await storage.set(entries);
}
