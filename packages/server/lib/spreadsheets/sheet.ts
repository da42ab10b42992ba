import type { CellError } from '@tapeko/data/api/admin/spreadsheets';
import { parseLink } from '@tapeko/data/links';

import { readCsv } from './csv';
import { type Entry, readRow } from './entry';
import {
  type Column,
  findHeader,
  type Header,
  isHeader,
  NO_HEADER,
  readHeader,
} from './header';
import { MAX_CELL_ERRORS, MAX_ITEMS } from './limits';
import {
  assertNoCellErrors,
  columnLetter,
  invalidFileError,
  type Row,
  tooManyItemsError,
} from './table';
import { isWorkbook, readXlsx } from './xlsx';

/** A row with an error gives no entry. */
export type Sheet = Header & { entries: Entry[]; errors: CellError[] };

type ReadOptions = {
  /** The language of columns that are named only `title` and `text`. */
  defaultLang?: string;
  /** The origin of this server's links, by which a row's `url` is recognised. */
  origin?: string;
};

const QUOTING_HINT = 'A text that holds the separator needs quotation marks';

/** An unquoted separator splits a text, and shifts the cells that follow. */
function findUnquotedSeparator(
  { number: row, cells }: Row,
  columns: Column[],
  usualWidth: number,
): CellError[] {
  if (cells.length > usualWidth) {
    const message = `This row has more cells than the others. ${QUOTING_HINT}`;
    return [{ row, column: columnLetter(usualWidth), message }];
  }
  const [last, next] = columns.slice(cells.length - 1, cells.length + 1);
  const endsInTitle = last?.field === 'title' && String(cells.at(-1)).trim();
  if (endsInTitle && next?.field === 'text') {
    const message = `This row ends between a title and its text. ${QUOTING_HINT}`;
    return [{ row, column: last.name, message }];
  }
  return [];
}

/** Reads a CSV or xlsx file. The format is detected from its bytes. */
export async function readSheet(
  file: Buffer,
  { defaultLang, origin = '' }: ReadOptions = {},
): Promise<Sheet> {
  const rows = isWorkbook(file) ? await readXlsx(file) : readCsv(file);
  const headerRow = findHeader(rows);
  if (!headerRow) throw invalidFileError(NO_HEADER);

  const itemRows = rows.filter(row => row.number > headerRow.number);
  if (itemRows.length === 0) {
    throw invalidFileError('No rows follow the header.');
  }
  if (itemRows.length > MAX_ITEMS) throw tooManyItemsError();

  const sheet: Sheet = {
    ...readHeader(headerRow, defaultLang),
    entries: [],
    errors: [],
  };
  const shortestRow = Math.min(...itemRows.map(row => row.cells.length));
  const usualWidth = Math.max(headerRow.cells.length, shortestRow);
  const rowOfId = new Map<string, number>();
  for (const row of itemRows) {
    const { entry, errors } = readRow(row, sheet.columns);
    const earlierRow = entry.id && rowOfId.get(entry.id);
    const link = parseLink(entry.url ?? '', origin);
    const idCell = { row: row.number, column: 'id' };
    if (earlierRow) {
      errors.push({ ...idCell, message: `Row ${earlierRow} has the same id` });
    } else if (entry.id.toLowerCase() === 'id' && isHeader(row.cells)) {
      errors.push({ ...idCell, message: 'This is a second header' });
    } else if (link && link.id !== entry.id) {
      const message = `This row's url has the id ${link.id}. Correct the id, or empty the url to make a new item`;
      errors.push({ ...idCell, message });
    } else if (errors.length === 0) {
      errors.push(...findUnquotedSeparator(row, sheet.columns, usualWidth));
    }
    rowOfId.set(entry.id, row.number);

    if (errors.length === 0) sheet.entries.push(entry);
    sheet.errors.push(...errors);
    if (sheet.errors.length >= MAX_CELL_ERRORS) {
      assertNoCellErrors(sheet.errors);
    }
  }
  return sheet;
}
