import type { Fault } from '@tapeko/data/api/admin/spreadsheets';

import { HttpError } from '../http/problems';
import { MAX_FAULTS, MAX_ITEMS } from './limits';

export type Cell = string | number | Date;

/** A row that is not empty, numbered as a spreadsheet program shows it. */
export type Row = { number: number; cells: Cell[] };

/** Refuses the file as a whole. */
export function unreadable(cause: string): HttpError {
  return new HttpError(422, `${cause} Nothing was imported.`);
}

export function refuseFaults(faults: Fault[]): void {
  const listed = faults.toSorted((a, b) => a.row - b.row).slice(0, MAX_FAULTS);
  const [first] = listed;
  if (!first) return;

  const others = faults.length > 1 ? ' See "faults" for more.' : '';
  throw new HttpError(
    422,
    `Row ${first.row}, column ${first.column}: ${first.message}.${others} Nothing was imported.`,
    { faults: listed },
  );
}

/** `A` for 0, `AA` for 26. */
export function columnLetter(index: number): string {
  const before = index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

export function tooManyItems(): HttpError {
  return new HttpError(
    413,
    `A file holds at most ${MAX_ITEMS} items. Split it.`,
  );
}
