import { and, gte, lte, sql } from 'drizzle-orm';

import type { UsageCounts, UsageQuery } from '@tapeko/data/api/admin/usage';
import { type UsageEvent, usageEventSchema } from '@tapeko/data/api/usage';

import type { Queryable } from '../database/connection';
import { usageCounts } from '../database/schema';

export async function countEvents(
  database: Queryable,
  events: UsageEvent[],
): Promise<void> {
  const day = new Date().toISOString().slice(0, 10);
  // Rows are always written in the same order, so that two reports cannot deadlock.
  const rows = usageEventSchema.options
    .map(event => ({
      day,
      event,
      count: events.filter(name => name === event).length,
    }))
    .filter(row => row.count > 0);
  if (rows.length === 0) return;

  await database
    .insert(usageCounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [usageCounts.day, usageCounts.event],
      set: { count: sql`${usageCounts.count} + excluded.count` },
    });
}

export function listCounts(
  database: Queryable,
  { from, to }: UsageQuery,
): Promise<UsageCounts> {
  return database
    .select()
    .from(usageCounts)
    .where(
      and(
        from ? gte(usageCounts.day, from) : undefined,
        to ? lte(usageCounts.day, to) : undefined,
      ),
    )
    .orderBy(usageCounts.day, usageCounts.event);
}
