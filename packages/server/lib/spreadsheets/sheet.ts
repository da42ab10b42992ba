import type { Fault } from '@tapeko/data/api/admin/spreadsheets';

import { readCsv } from './csv';
import { type Entry, readRow } from './entry';
import {
  findHeader,
  type Header,
  isHeader,
  NO_HEADER,
  readHeader,
} from './header';
import { MAX_FAULTS, MAX_ITEMS } from './limits';
import { findShift } from './shift';
import { refuseFaults, tooManyItems, unreadable } from './table';
import { isZip, readXlsx } from './xlsx';

/** A row with a fault gives no entry. */
export type Sheet = Header & { entries: Entry[]; faults: Fault[] };

/** Reads a CSV or xlsx file. It goes by the bytes, not the content type. */
export async function readSheet(file: Buffer): Promise<Sheet> {
  const rows = isZip(file) ? await readXlsx(file) : readCsv(file);
  const headerRow = findHeader(rows);
  if (!headerRow) throw unreadable(NO_HEADER);

  const itemRows = rows.filter(row => row.number > headerRow.number);
  if (itemRows.length === 0) throw unreadable('No rows follow the header.');
  if (itemRows.length > MAX_ITEMS) throw tooManyItems();

  const sheet: Sheet = { ...readHeader(headerRow), entries: [], faults: [] };
  const shortestRow = Math.min(...itemRows.map(row => row.cells.length));
  const usualWidth = Math.max(headerRow.cells.length, shortestRow);
  const rowOfId = new Map<string, number>();
  for (const row of itemRows) {
    const { entry, faults } = readRow(row, sheet.columns);
    const earlierRow = entry.id && rowOfId.get(entry.id);
    const idCell = { row: row.number, column: 'id' };
    if (earlierRow) {
      faults.push({ ...idCell, message: `Row ${earlierRow} has the same id` });
    } else if (entry.id.toLowerCase() === 'id' && isHeader(row.cells)) {
      faults.push({ ...idCell, message: 'This is a second header' });
    } else if (faults.length === 0) {
      faults.push(...findShift(row, sheet.columns, usualWidth));
    }
    rowOfId.set(entry.id, row.number);

    if (faults.length === 0) sheet.entries.push(entry);
    sheet.faults.push(...faults);
    if (sheet.faults.length >= MAX_FAULTS) refuseFaults(sheet.faults);
  }
  return sheet;
}
