import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { PlaceItem } from '@tapeko/data/api/admin/places';
import { closestLanguage } from '@tapeko/data/languages';

import {
  type Database,
  inTransaction,
  type Queries,
} from '../database/connection';
import { places } from '../database/schema';
import { HttpError } from '../http/problems';
import { listItems, saveItems } from '../places/queries';
import type { Entry } from './entry';
import { checkItem, type ImportOptions, mergeEntry } from './merge';
import type { Sheet } from './sheet';
import { refuseFaults } from './table';

const BATCH_SIZE = 500;

export type ImportedItem = {
  id: string;
  defaultLang: string;
  active: boolean;
  isNew: boolean;
  languages: string[];
};

/** One that every row has. English helps the most visitors from abroad. */
function chooseDefaultLanguage({ languages, entries }: Sheet): string {
  const complete = languages.filter(lang =>
    entries.every(entry => entry.text[lang]),
  );
  const candidates = complete.length > 0 ? complete : languages;
  return closestLanguage('en', candidates) ?? candidates[0] ?? 'en';
}

/** What a new item starts from: the name and language of the venue's others. */
async function blankItem(
  transaction: Queries,
  sheet: Sheet,
  { venueId, venueName }: ImportOptions,
): Promise<PlaceItem> {
  const { items } = await listItems(transaction, { venueId, limit: 1 });
  const name = venueName ?? items[0]?.venueName;
  const defaultLang = items[0]?.defaultLang ?? chooseDefaultLanguage(sheet);
  if (!name) {
    throw new HttpError(400, 'query.venueName: A new venue needs a name.');
  }
  const content = { title: {}, text: {}, active: true };
  return { id: '', venueId, venueName: name, defaultLang, ...content };
}

async function lockStoredItems(
  transaction: Queries,
  entries: Entry[],
): Promise<Map<string, PlaceItem>> {
  const ids = entries.map(entry => entry.id);
  const items = await transaction
    .select()
    .from(places)
    .where(inArray(places.id, ids))
    .for('update');
  return new Map(items.map(item => [item.id, item]));
}

async function saveBatch(
  transaction: Queries,
  items: PlaceItem[],
): Promise<void> {
  const isSameVenue = eq(places.venueId, sql`excluded.venue_id`);
  if ((await saveItems(transaction, items, isSameVenue)) < items.length) {
    throw new HttpError(409, 'Another venue just took one of these ids.');
  }
}

async function renameVenue(
  transaction: Queries,
  { venueId, venueName }: ImportOptions,
): Promise<void> {
  if (!venueName) return;
  await transaction
    .update(places)
    .set({ venueName })
    .where(and(eq(places.venueId, venueId), ne(places.venueName, venueName)));
}

/** Saves every row or none. */
export function importSheet(
  database: Database,
  sheet: Sheet,
  options: ImportOptions,
): Promise<ImportedItem[]> {
  return inTransaction(database, async transaction => {
    // One at a time, as two imports could lock the same rows in opposite order.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext('import'))`,
    );
    const blank = await blankItem(transaction, sheet, options);
    const faults = [...sheet.faults];
    const imported: ImportedItem[] = [];

    for (let start = 0; start < sheet.entries.length; start += BATCH_SIZE) {
      const entries = sheet.entries.slice(start, start + BATCH_SIZE);
      const stored = await lockStoredItems(transaction, entries);
      const batch: PlaceItem[] = [];
      for (const entry of entries) {
        const before = stored.get(entry.id) ?? blank;
        const item = mergeEntry(before, entry, sheet.languages, options);
        batch.push(item);
        faults.push(...checkItem(item, entry.row, options.venueId));
        imported.push({
          id: item.id,
          defaultLang: item.defaultLang,
          active: item.active,
          isNew: before === blank,
          languages: Object.keys(item.text),
        });
      }
      if (!options.dryRun && faults.length === 0) {
        await saveBatch(transaction, batch);
      }
    }

    refuseFaults(faults);
    if (!options.dryRun) await renameVenue(transaction, options);
    return imported;
  });
}
