import { type SQL, sql } from 'drizzle-orm';

import type { AudioOwner } from '@tapeko/data/api/admin/storage';

import { onlyRow, type Queryable } from '../database/connection';
import { recordings, shares } from '../database/schema';

/**
 * A row for each stored recording, with its owner. The quota and the operator's
 * report both read it, so every table that holds audio belongs here.
 */
const STORED_AUDIO: SQL = sql`(
  select 'device' as kind, ${shares.deviceId}::text as owner_id, ${recordings.size} as size
  from ${recordings} left join ${shares} on ${shares.id} = ${recordings.shareId}
) as stored_audio`;

export async function countStoredBytes(database: Queryable): Promise<number> {
  const rows = await database
    .select({ bytes: sql`coalesce(sum(size), 0)`.mapWith(Number) })
    .from(STORED_AUDIO);
  return onlyRow(rows).bytes;
}

export function listLargestOwners(
  database: Queryable,
  limit: number,
): Promise<AudioOwner[]> {
  return database
    .select({
      kind: sql<AudioOwner['kind']>`kind`,
      id: sql<string>`owner_id`,
      bytes: sql`sum(size)`.mapWith(Number),
      recordings: sql`count(*)`.mapWith(Number),
    })
    .from(STORED_AUDIO)
    .groupBy(sql`kind, owner_id`)
    .orderBy(sql`sum(size) desc, owner_id`)
    .limit(limit);
}
