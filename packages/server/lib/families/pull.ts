import { and, eq, gt, sql } from 'drizzle-orm';

import type { FamilyChanges } from '@tapeko/data/api/family';

import { KB } from '../bytes';
import type { Queryable } from '../database/connection';
import {
  familyPhones,
  familyRecords,
  familyRevisions,
} from '../database/schema';
import { authenticatePhone } from './access';
import { familyError } from './errors';
import { listPhones } from './membership';

const PAGE_RECORDS = 200;
/** About ten seconds on a poor mobile connection, and more than the largest record. */
const PAGE_BYTES = 512 * KB;

async function findRevisionNumber(
  database: Queryable,
  familyId: string,
  id: string,
): Promise<number | undefined> {
  const [revision] = await database
    .select()
    .from(familyRevisions)
    .where(
      and(eq(familyRevisions.familyId, familyId), eq(familyRevisions.id, id)),
    );
  return revision?.number;
}

/** Uses one query, so that a record which is rewritten meanwhile cannot fall between two. */
async function readPage(
  database: Queryable,
  familyId: string,
  afterNumber: number,
): Promise<Pick<FamilyChanges, 'records' | 'remaining'>> {
  const bytesSoFar = sql`sum(octet_length(${familyRecords.data})) over (order by ${familyRecords.revisionNumber})`;
  const rows = await database
    .select({
      id: familyRecords.id,
      revision: {
        number: familyRecords.revisionNumber,
        id: familyRecords.revisionId,
      },
      // Null for the rows that no longer fit on the page.
      data: sql<
        string | null
      >`case when ${bytesSoFar} <= ${PAGE_BYTES} then ${familyRecords.data} end`,
      recordingId: familyRecords.recordingId,
    })
    .from(familyRecords)
    .where(
      and(
        eq(familyRecords.familyId, familyId),
        gt(familyRecords.revisionNumber, afterNumber),
      ),
    )
    .orderBy(familyRecords.revisionNumber)
    .limit(PAGE_RECORDS + 1);

  const records = rows
    .slice(0, PAGE_RECORDS)
    .flatMap(({ data, ...record }) => (data ? { ...record, data } : []));
  return { records, remaining: rows.length - records.length };
}

/** Reads the page that follows the phone's cursor, and notes how far the phone has got. */
export async function pullChanges(
  database: Queryable,
  secretHash: string,
  { after, has }: { after?: string; has: number },
): Promise<FamilyChanges> {
  const { familyId } = await authenticatePhone(database, secretHash);
  const afterNumber = after
    ? await findRevisionNumber(database, familyId, after)
    : 0;
  const isReset = afterNumber === undefined;
  const page = await readPage(database, familyId, afterNumber ?? 0);

  // On a reset, `has` counts revisions that this database never had.
  const { rowCount } = await database
    .update(familyPhones)
    .set({ lastCheckedAt: sql`now()`, hasRevision: isReset ? undefined : has })
    .where(
      and(
        eq(familyPhones.familyId, familyId),
        eq(familyPhones.secretHash, secretHash),
      ),
    );
  // The phone may have been removed while its page was read.
  if (rowCount === 0) throw familyError('notAMember');

  const phones = await listPhones(database, familyId);
  return {
    isReset,
    ...page,
    phones: phones.map(({ id, name, hasRevision, lastCheckedAt }) => ({
      id,
      name,
      hasRevision,
      lastCheckedAt: lastCheckedAt.toISOString(),
    })),
  };
}
