import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { PlaceItem } from '@tapeko/data/api/admin/places';

import type { Queryable } from '../database/connection';
import { placeChanges, places } from '../database/schema';

/** How long an edit made on another instance can stay unseen here. */
const TTL_MS = 1500;
const MAX_ITEMS = 2000;

type CachedItem = PlaceItem & { venueRevision: string };

export type PlaceCache = {
  findActive: (id: string) => Promise<CachedItem | undefined>;
  /** Call it after an edit, which then shows at once on this instance. */
  clear: () => void;
};

export function createPlaceCache(database: Queryable): PlaceCache {
  const venueRevision = database
    .select({ id: placeChanges.revisionId })
    .from(placeChanges)
    .where(eq(placeChanges.venueId, places.venueId))
    .orderBy(desc(placeChanges.revisionNumber))
    .limit(1)
    .as('venue_revision');
  const query = database
    .select({ ...getTableColumns(places), venueRevision: venueRevision.id })
    .from(places)
    .crossJoinLateral(venueRevision)
    .where(and(eq(places.id, sql.placeholder('id')), eq(places.active, true)))
    .prepare('active_place');

  // The cache holds promises, so concurrent reads share one query, and a query
  // that began before an edit cannot store stale text after it.
  const lookups = new LRUCache<string, Promise<CachedItem | undefined>>({
    max: MAX_ITEMS,
    ttl: TTL_MS,
    // An item can hold 1 MB of text, so expired ones must not stay in memory.
    ttlAutopurge: true,
    memoMethod: async id => {
      try {
        const [item] = await query.execute({ id });
        return item;
      } catch (error) {
        lookups.delete(id);
        throw error;
      }
    },
  });

  return { findActive: id => lookups.memo(id), clear: () => lookups.clear() };
}
