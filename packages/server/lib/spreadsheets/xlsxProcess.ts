// Runs as a process of its own: takes a workbook, and answers with its sheets.
import { once } from 'node:events';

import readWorkbook from 'read-excel-file/universal';

import type { Cell, Row } from './table';
import { markUnreadableCells } from './xlsxParts';

export type Worksheet = { name: string; rows: Row[] };

function toCell(value: unknown): Cell {
  const isKept = value instanceof Date || typeof value === 'number';
  return isKept ? value : String(value ?? '');
}

function toRow(values: unknown[], index: number): Row[] {
  if (values.every(value => value === null)) return [];
  return [{ number: index + 1, cells: values.map(toCell) }];
}

const [file] = await once(process, 'message');
const sheets = await readWorkbook(markUnreadableCells(file));
process.send?.(
  // A sheet that is only a chart has no data.
  sheets.map(({ sheet, data = [] }): Worksheet => ({
    name: sheet,
    rows: data.flatMap(toRow),
  })),
);
