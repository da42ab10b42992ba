import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';

import { linkUrl } from '@tapeko/data/links';

import type { Queryable } from '../database/connection';
import { places } from '../database/schema';
import { listItems } from '../places/queries';
import { FORMULA_START } from './formulas';

/** Without it, Excel reads UTF-8 as the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function toCsv(rows: string[][]): string {
  const csv = Papa.unparse(rows, {
    escapeFormulae: FORMULA_START,
    // Some programs also split at these, which could start a cell with "=".
    quotes: cell => /[;\t]/.test(cell),
  });
  return `${csv}\r\n`;
}

/** Default languages first, then the others by their tags. */
export async function venueLanguages(
  database: Queryable,
  venueId: string,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({
      defaultLang: places.defaultLang,
      ofTitle: sql<string | null>`json_object_keys(${places.title})`,
      ofText: sql<string | null>`json_object_keys(${places.text})`,
    })
    .from(places)
    .where(eq(places.venueId, venueId));

  const defaults = rows.map(row => row.defaultLang).sort();
  const others = rows
    .flatMap(row => [row.ofTitle, row.ofText])
    .filter(lang => lang !== null)
    .sort();
  return [...new Set([...defaults, ...others])];
}

/** The venue as CSV, a page of items at a time. */
export async function* exportVenue(
  database: Queryable,
  venueId: string,
  languages: string[],
  origin: string,
): AsyncGenerator<string> {
  const names = languages.flatMap(lang => [`title_${lang}`, `text_${lang}`]);
  yield BYTE_ORDER_MARK + toCsv([['id', 'url', 'active', ...names]]);

  let after: string | undefined;
  do {
    const page = await listItems(database, { venueId, after, limit: 500 });
    yield toCsv(
      page.items.map(({ id, active, title, text }) => [
        id,
        linkUrl({ kind: 'place', id }, origin),
        String(active),
        ...languages.flatMap(lang => [title[lang] ?? '', text[lang] ?? '']),
      ]),
    );
    after = page.next ?? undefined;
  } while (after);
}
