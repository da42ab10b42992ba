import type { Page } from '@playwright/test';

import type { PreviewSwitches } from '../../App/dev/preview/state';
import type { PhoneSwitches } from '../../App/dev/standIns/switches';
import type { SimulatedTag } from '../../App/dev/standIns/tags';
import { SERVER_URL } from './addresses';

/** Gives access to the preview's storage without starting the app. */
export async function openEmptyPage(page: Page) {
  await page.route('/empty', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto('/empty');
}

async function readSavedState(page: Page, key: string) {
  const text = await page.evaluate(name => localStorage.getItem(name), key);
  return JSON.parse(text ?? '{}');
}

/** Changes what the dev panel has saved, as another of the browser's tabs would. */
function changeSavedState(page: Page, key: string, changes: object) {
  return page.evaluate(
    saved => {
      const before = JSON.parse(localStorage.getItem(saved.key) ?? '{}');
      localStorage.setItem(
        saved.key,
        JSON.stringify({ ...before, ...saved.changes }),
      );
      window.dispatchEvent(new StorageEvent('storage', { key: saved.key }));
    },
    { key, changes },
  );
}

export function setSwitches(page: Page, changes: Partial<PhoneSwitches>) {
  return changeSavedState(page, 'phone-1/switches', changes);
}

export function setPreviewSwitches(
  page: Page,
  changes: Partial<PreviewSwitches>,
) {
  return changeSavedState(page, 'phone-1/preview', changes);
}

/** Adds a tag to the dev panel, and resolves its number. */
export async function addTag(page: Page, tag: SimulatedTag): Promise<number> {
  const key = `tags/${SERVER_URL}`;
  const { tags } = await readSavedState(page, key);
  await changeSavedState(page, key, { tags: [...tags, tag] });
  return tags.length + 1;
}

/** Writes to one of the first phone's tables in IndexedDB. */
export function storeRows(page: Page, table: 'storage' | 'disk', rows: object) {
  return page.evaluate(
    async ({ name, entries }) => {
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => opening.result.createObjectStore('rows');
      await new Promise(resolve => (opening.onsuccess = resolve));

      const transaction = opening.result.transaction('rows', 'readwrite');
      for (const [key, value] of entries) {
        transaction.objectStore('rows').put(value, key);
      }
      await new Promise(resolve => (transaction.oncomplete = resolve));
    },
    { name: `phone-1/${table}`, entries: Object.entries(rows) },
  );
}
