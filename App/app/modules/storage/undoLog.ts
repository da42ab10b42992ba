import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import { inBatches } from './batches';

// A write too large for one transaction first saves what it will replace, so
// that it can be taken back whole after a failure or a kill.

export const UNDO_PREFIX = '.undo/';
const PAGE_LIST = `${UNDO_PREFIX}pages`;
/** Keeps each page far below the 2 MB that Android can read from one row. */
const KEYS_PER_PAGE = 100;

type Page = { replaced: Record<string, string>; added: string[] };

async function readPage(store: AsyncStorage, keys: string[]): Promise<Page> {
  const values = await store.getMany(keys);
  const page: Page = { replaced: {}, added: [] };
  for (const key of keys) {
    const value = values[key];
    if (typeof value === 'string') page.replaced[key] = value;
    else page.added.push(key);
  }
  return page;
}

/** If this rejects, `undoUnfinishedWrite` must run before the store is used. */
export async function setWithUndoLog(
  store: AsyncStorage,
  entries: Record<string, string>,
): Promise<void> {
  const pages: Record<string, string> = {};
  for (const [index, keys] of inBatches(
    Object.keys(entries),
    KEYS_PER_PAGE,
  ).entries()) {
    pages[UNDO_PREFIX + index] = JSON.stringify(await readPage(store, keys));
  }
  const pageKeys = Object.keys(pages);

  await store.setMany({ ...pages, [PAGE_LIST]: JSON.stringify(pageKeys) });
  for (const batch of inBatches(Object.entries(entries))) {
    await store.setMany(Object.fromEntries(batch));
  }
  await store.removeMany([PAGE_LIST, ...pageKeys]);
}

export async function undoUnfinishedWrite(store: AsyncStorage): Promise<void> {
  const pageList = await store.getItem(PAGE_LIST);
  if (pageList === null) return;

  const pageKeys: string[] = JSON.parse(pageList);
  const pages = Object.values(await store.getMany(pageKeys))
    .filter(text => text !== null)
    .map((text): Page => JSON.parse(text));
  // Removing comes first, as it makes room on a full disk.
  for (const { added } of pages) await store.removeMany(added);
  for (const { replaced } of pages) await store.setMany(replaced);
  await store.removeMany([PAGE_LIST, ...pageKeys]);
}
