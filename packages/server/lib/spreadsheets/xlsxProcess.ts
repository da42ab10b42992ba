// Runs as a process of its own: takes a workbook, and answers with its sheets.
import { once } from 'node:events';

import readWorkbook from 'read-excel-file/universal';

import type { Row } from './table';

export type Worksheet = { name: string; rows: Row[] };

/** Spreadsheet programs show 15 digits, and store 7.1 as 7.0999999999999996. */
function asShown(stored: string): string {
  return String(Number(Number(stored).toPrecision(15)));
}

function toRow(values: unknown[], index: number): Row[] {
  if (values.every(value => value === null)) return [];
  const cells = values.map(value =>
    value instanceof Date ? value : String(value ?? ''),
  );
  return [{ number: index + 1, cells }];
}

const [file] = await once(process, 'message');
const sheets = await readWorkbook(file, { parseNumber: asShown });
process.send?.(
  sheets.map(({ sheet, data }): Worksheet => ({
    name: sheet,
    rows: data.flatMap(toRow),
  })),
);
