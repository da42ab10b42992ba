import type { CellError } from '@tapeko/data/api/admin/spreadsheets';

import { HttpError } from '../http/httpError';
import { MAX_CELL_ERRORS, MAX_ITEMS } from './limits';

export type Cell = string | number | Date;

/** A row that is not empty, numbered as a spreadsheet program shows it. */
export type Row = { number: number; cells: Cell[] };

/** An error about the whole file, not about one cell. */
export function invalidFileError(
  reason: string,
  options?: ErrorOptions,
): HttpError {
  return new HttpError(422, `${reason} Nothing was imported.`, options);
}

export function assertNoCellErrors(errors: CellError[]): void {
  const listed = errors
    .toSorted((a, b) => a.row - b.row)
    .slice(0, MAX_CELL_ERRORS);
  const [first] = listed;
  if (!first) return;

  const others = errors.length > 1 ? ' See "faults" for more.' : '';
  throw new HttpError(
    422,
    `Row ${first.row}, column ${first.column}: ${first.message}.${others} Nothing was imported.`,
    { cellErrors: listed },
  );
}

/** `A` for 0, `AA` for 26. */
export function columnLetter(index: number): string {
  const before = index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

export function tooManyItemsError(): HttpError {
  return new HttpError(
    413,
    `A file holds at most ${MAX_ITEMS} items. Split it.`,
  );
}
