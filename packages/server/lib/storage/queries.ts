import { type SQL, sql } from 'drizzle-orm';

import type { AudioOwner } from '@tapeko/data/api/admin/storage';

import { onlyRow, type Queryable } from '../database/connection';
import {
  familyRecordings,
  familyRecords,
  recordings,
  shares,
} from '../database/schema';

/**
 * A row for each stored recording and family record, with its owner. The quota and
 * the operator's report both read it, so every table that holds uploads belongs here.
 */
const STORED_AUDIO: SQL = sql`(
  select 'device' as kind, ${shares.deviceId}::text as owner_id, ${recordings.size} as size, true as is_recording
  from ${recordings} left join ${shares} on ${shares.id} = ${recordings.shareId}
  union all
  select 'family', ${familyRecordings.familyId}::text, ${familyRecordings.size}, true
  from ${familyRecordings}
  union all
  select 'family', ${familyRecords.familyId}::text, octet_length(${familyRecords.data}), false
  from ${familyRecords}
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
      recordings: sql`count(*) filter (where is_recording)`.mapWith(Number),
    })
    .from(STORED_AUDIO)
    .groupBy(sql`kind, owner_id`)
    .orderBy(sql`sum(size) desc, owner_id`)
    .limit(limit);
}
