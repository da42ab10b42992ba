import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';

import type { PlaceItem } from '@tapeko/data/api/admin/places';
import type { Page, PageQuery } from '@tapeko/data/api/paging';

import type { Queryable } from '../database/connection';
import { toPage } from '../database/paging';
import { places } from '../database/schema';

type ItemFilter = PageQuery & {
  venueId?: string;
  onlyActive?: boolean;
  exceptId?: string;
};

export async function findItem(
  database: Queryable,
  id: string,
): Promise<PlaceItem | undefined> {
  const [item] = await database.select().from(places).where(eq(places.id, id));
  return item;
}

export async function listItems(
  database: Queryable,
  { venueId, onlyActive, exceptId, after, limit }: ItemFilter,
): Promise<Page<PlaceItem>> {
  const rows = await database
    .select()
    .from(places)
    .where(
      and(
        venueId ? eq(places.venueId, venueId) : undefined,
        onlyActive ? eq(places.active, true) : undefined,
        exceptId ? ne(places.id, exceptId) : undefined,
        after ? gt(places.id, after) : undefined,
      ),
    )
    .orderBy(places.id)
    .limit(limit + 1);
  return toPage(rows, limit, item => item.id);
}

/** Upserts the items and returns how many it saved. `replaceIf` limits which rows it may overwrite. */
export async function saveItems(
  database: Queryable,
  items: PlaceItem[],
  replaceIf?: SQL,
): Promise<number> {
  const { rowCount } = await database
    .insert(places)
    .values(items)
    .onConflictDoUpdate({
      target: places.id,
      setWhere: replaceIf,
      set: {
        venueId: sql`excluded.venue_id`,
        venueName: sql`excluded.venue_name`,
        title: sql`excluded.title`,
        text: sql`excluded.text`,
        defaultLang: sql`excluded.default_lang`,
        active: sql`excluded.active`,
      },
    });
  return rowCount ?? 0;
}

/** Returns whether the item exists. */
export async function deactivateItem(
  database: Queryable,
  id: string,
): Promise<boolean> {
  const { rowCount } = await database
    .update(places)
    .set({ active: false })
    .where(eq(places.id, id));
  return rowCount === 1;
}
