import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { PlaceItem } from '@tapeko/data/api/admin/places';
import type { CellError } from '@tapeko/data/api/admin/spreadsheets';
import { closestLanguage } from '@tapeko/data/languages';

import {
  type Database,
  inTransaction,
  type Queryable,
} from '../database/connection';
import { places } from '../database/schema';
import { HttpError } from '../http/httpError';
import { listItems, saveItems } from '../places/queries';
import type { Entry } from './entry';
import {
  checkItem,
  findStaleLanguages,
  type ImportOptions,
  isChanged,
  mergeEntry,
} from './merge';
import type { Sheet } from './sheet';
import { assertNoCellErrors } from './table';

const BATCH_SIZE = 500;

export type ImportedItem = {
  id: string;
  defaultLang: string;
  active: boolean;
  isNew: boolean;
  isChanged: boolean;
  languages: string[];
  removedLanguages: string[];
};

/** Picks a language that every row has, and prefers English for visitors from abroad. */
function chooseDefaultLanguage({ languages, entries }: Sheet): string {
  const complete = languages.filter(lang =>
    entries.every(entry => entry.text[lang]),
  );
  const candidates = complete.length > 0 ? complete : languages;
  return closestLanguage('en', candidates) ?? candidates[0] ?? 'en';
}

/** A new item takes its venue name and default language from the venue's other items. */
async function newItemDefaults(
  transaction: Queryable,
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

/** A new id that differs from another only in capitals would leave that one's tag unchanged. */
async function findCaseConflicts(
  transaction: Queryable,
  entries: Entry[],
): Promise<CellError[]> {
  const lowercaseIds = entries.map(entry => entry.id.toLowerCase());
  const stored = await transaction
    .select({ id: places.id })
    .from(places)
    .where(sql`lower(${places.id}) = any(${sql.param(lowercaseIds)})`);
  const storedIds = new Set(stored.map(({ id }) => id));
  const spellings = new Map(stored.map(({ id }) => [id.toLowerCase(), id]));

  const errors: CellError[] = [];
  for (const { id, row } of entries.filter(entry => !storedIds.has(entry.id))) {
    const other = spellings.get(id.toLowerCase());
    if (other) {
      const message = `This id differs from ${other} only in capitals`;
      errors.push({ row, column: 'id', message });
    } else {
      spellings.set(id.toLowerCase(), id);
    }
  }
  return errors;
}

async function lockStoredItems(
  transaction: Queryable,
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
  transaction: Queryable,
  items: PlaceItem[],
): Promise<void> {
  const isSameVenue = eq(places.venueId, sql`excluded.venue_id`);
  if ((await saveItems(transaction, items, isSameVenue)) < items.length) {
    throw new HttpError(409, 'Another venue just took one of these ids.');
  }
}

async function renameVenue(
  transaction: Queryable,
  { venueId, venueName }: ImportOptions,
): Promise<void> {
  if (!venueName) return;
  await transaction
    .update(places)
    .set({ venueName })
    .where(and(eq(places.venueId, venueId), ne(places.venueName, venueName)));
}

/** Returns the item as the row would leave it, and any reasons to refuse the row. */
function applyRow(
  before: PlaceItem,
  entry: Entry,
  { languages }: Sheet,
  options: ImportOptions,
): { item: PlaceItem; rowErrors: CellError[] } {
  const stale = findStaleLanguages(before, entry, languages, options);
  const removed = options.otherLanguages === 'remove' ? stale : [];
  const item = mergeEntry(before, entry, [...languages, ...removed], options);

  const rowErrors = checkItem(item, entry.row, options.venueId);
  if (rowErrors.length === 0 && stale.length > 0 && !options.otherLanguages) {
    rowErrors.push({
      row: entry.row,
      column: `text_${item.defaultLang}`,
      message: `${item.id} changes, but would keep its old text in ${stale.join(', ')}. Add those columns, or pass otherLanguages=keep or otherLanguages=remove`,
    });
  }
  return { item, rowErrors };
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
    const defaults = await newItemDefaults(transaction, sheet, options);
    const caseConflicts = await findCaseConflicts(transaction, sheet.entries);
    const errors = [...sheet.errors, ...caseConflicts];
    const imported: ImportedItem[] = [];

    for (let start = 0; start < sheet.entries.length; start += BATCH_SIZE) {
      const entries = sheet.entries.slice(start, start + BATCH_SIZE);
      const stored = await lockStoredItems(transaction, entries);
      const batch: PlaceItem[] = [];
      for (const entry of entries) {
        const before = stored.get(entry.id) ?? defaults;
        const { item, rowErrors } = applyRow(before, entry, sheet, options);
        const isItemChanged = isChanged(before, item);
        if (isItemChanged) batch.push(item);
        errors.push(...rowErrors);
        imported.push({
          id: item.id,
          defaultLang: item.defaultLang,
          active: item.active,
          isNew: before === defaults,
          isChanged: isItemChanged,
          languages: Object.keys(item.text),
          removedLanguages: Object.keys(before.text).filter(
            lang => !item.text[lang],
          ),
        });
      }
      if (!options.dryRun && errors.length === 0 && batch.length > 0) {
        await saveBatch(transaction, batch);
      }
    }

    assertNoCellErrors(errors);
    if (!options.dryRun) await renameVenue(transaction, options);
    return imported;
  });
}
