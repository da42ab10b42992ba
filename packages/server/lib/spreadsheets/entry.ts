import * as z from 'zod';

import {
  placeTextSchema,
  placeTitleSchema,
} from '@tapeko/data/api/admin/places';
import type { CellError } from '@tapeko/data/api/admin/spreadsheets';
import { idSchema } from '@tapeko/data/api/fields';

import { explainErrorCode, unescapeFormula } from './formulas';
import type { Column } from './header';
import { MAX_CELL_ERRORS, MAX_HTML_TAGS } from './limits';
import { type Cell, columnLetter, type Row } from './table';
import { htmlToText, isDoubleEncoded, isHtml } from './text';

/** One parsed row, without its empty cells. */
export type Entry = {
  row: number;
  id: string;
  title: Record<string, string>;
  text: Record<string, string>;
  active?: boolean;
  url?: string;
  /** The columns whose HTML became plain text. */
  htmlColumns: string[];
};

// Spreadsheet programs write TRUE and FALSE in their own language.
const activeSchema = z.stringbool({
  truthy: 'true yes y 1 vrai wahr verdadero vero waar prawda verdadeiro'.split(
    ' ',
  ),
  falsy: 'false no n 0 faux falsch falso onwaar fałsz'.split(' '),
  error: 'Write true or false',
});

const TRANSLATION_SCHEMAS = { title: placeTitleSchema, text: placeTextSchema };

/** Puts a title or a text into the entry, or returns what is wrong with it. */
function readTranslation(
  value: string,
  { name, field, lang }: Extract<Column, { lang: string }>,
  entry: Entry,
): string | undefined {
  const schema = TRANSLATION_SCHEMAS[field];
  // The length is checked first, so that no oversized cell is parsed as HTML.
  let result = schema.safeParse(value);
  if (result.success && isHtml(result.data)) {
    if (value.split('<').length > MAX_HTML_TAGS) {
      return 'This has too many HTML tags. Paste it as plain text';
    }
    const text = htmlToText(result.data).trim();
    entry.htmlColumns.push(name);
    // Editors save an empty field as <p>&nbsp;</p>.
    if (text === '') return undefined;
    result = schema.safeParse(text);
  }
  if (result.success) entry[field][lang] = result.data;
  return result.error?.issues[0]?.message;
}

/** Puts the cell's value into the entry, or returns what is wrong with it. */
function readCell(
  cell: Cell,
  column: Column | undefined,
  entry: Entry,
): string | undefined {
  if (column?.field === 'other') return undefined;
  if (column?.field === 'url') {
    entry.url = String(cell).trim();
    return undefined;
  }
  if (cell instanceof Date) return 'This became a date. Format it as text';
  // 0.5 may be shown as 0.50, 0,5 or 50%, and the workbook reader cannot tell.
  if (typeof cell === 'number' && !Number.isSafeInteger(cell)) {
    return `This became the number ${cell}. Format it as text`;
  }

  const value = unescapeFormula(String(cell).trim());
  const explanation = explainErrorCode(value);
  if (explanation) return explanation;
  if (column?.field === 'id') {
    entry.id = value;
    return idSchema.safeParse(value).error?.issues[0]?.message;
  }
  if (value === '') return undefined;
  if (value.includes('\ufffd')) return 'A wrong encoding destroyed a character';
  if (isDoubleEncoded(value)) {
    return 'A wrong encoding garbled this text, as when ä shows as Ã¤. Export it again as UTF-8, or retype it';
  }

  if (column?.field === 'active') {
    const { data, error } = activeSchema.safeParse(value);
    entry.active = data;
    return error?.issues[0]?.message;
  }
  if (column && 'lang' in column) return readTranslation(value, column, entry);
  return 'This column has no header. In CSV, a text that holds the separator needs quotation marks';
}

export function readRow(
  { number: row, cells }: Row,
  columns: Column[],
): { entry: Entry; errors: CellError[] } {
  const entry: Entry = { row, id: '', title: {}, text: {}, htmlColumns: [] };
  const errors: CellError[] = [];
  const width = Math.max(cells.length, columns.length);

  for (
    let index = 0;
    index < width && errors.length < MAX_CELL_ERRORS;
    index += 1
  ) {
    const message = readCell(cells[index] ?? '', columns[index], entry);
    if (message) {
      const column = columns[index]?.name || columnLetter(index);
      errors.push({ row, column, message });
    }
  }
  return { entry, errors };
}
