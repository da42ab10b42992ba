import { and, eq, gt } from 'drizzle-orm';

import type { VenueChanges, VenueChangesQuery } from '@tapeko/data/api/places';

import type { Queryable } from '../database/connection';
import { placeChanges, placeRevisions, places } from '../database/schema';
import { parseLanguageList } from '../languages';
import { localizePlace } from './localize';

type PlaceRevision = typeof placeRevisions.$inferSelect;

async function findRevision(
  database: Queryable,
  venueId: string,
  id: string,
): Promise<PlaceRevision | undefined> {
  const [revision] = await database
    .select()
    .from(placeRevisions)
    .where(and(eq(placeRevisions.id, id), eq(placeRevisions.venueId, venueId)));
  return revision;
}

/** Returns one page of the places that were changed or hidden after the revision `since`. */
export async function listVenueChanges(
  database: Queryable,
  venueId: string,
  { since, lang, limit }: VenueChangesQuery,
): Promise<VenueChanges> {
  const start = since
    ? await findRevision(database, venueId, since)
    : undefined;
  const rows = await database
    .select({ change: placeChanges, item: places })
    .from(placeChanges)
    .leftJoin(places, eq(places.id, placeChanges.placeId))
    .where(
      and(
        eq(placeChanges.venueId, venueId),
        gt(placeChanges.revisionNumber, start?.number ?? 0),
      ),
    )
    .orderBy(placeChanges.revisionNumber)
    .limit(limit + 1);

  const wanted = parseLanguageList(lang);
  const page: VenueChanges = {
    isReset: since !== undefined && !start,
    items: [],
    hiddenIds: [],
    revision: start?.id ?? null,
    hasMore: rows.length > limit,
  };
  for (const { change, item } of rows.slice(0, limit)) {
    if (item?.active && item.venueId === venueId) {
      page.items.push(localizePlace(item, wanted));
    } else {
      page.hiddenIds.push(change.placeId);
    }
    page.revision = change.revisionId;
  }
  return page;
}
