import type { Fault } from '@tapeko/data/api/admin/spreadsheets';

import type { Column } from './header';
import { columnLetter, type Row } from './table';

const ADVICE = 'A text that holds the separator needs quotation marks';

/** An unquoted separator splits a text, and shifts the cells that follow. */
export function findShift(
  { number: row, cells }: Row,
  columns: Column[],
  usualWidth: number,
): Fault[] {
  if (cells.length > usualWidth) {
    const message = `This row has more cells than the others. ${ADVICE}`;
    return [{ row, column: columnLetter(usualWidth), message }];
  }
  const [last, next] = columns.slice(cells.length - 1, cells.length + 1);
  const endsInTitle = last?.field === 'title' && String(cells.at(-1)).trim();
  if (endsInTitle && next?.field === 'text') {
    const message = `This row ends between a title and its text. ${ADVICE}`;
    return [{ row, column: last.name, message }];
  }
  return [];
}
