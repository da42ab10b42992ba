import type { Page } from '@tapeko/data/api/paging';

/** Takes up to `limit + 1` rows. The extra one shows that a next page exists. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next: last && rows.length > limit ? cursorOf(last) : null };
}
