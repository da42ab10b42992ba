import { randomUUID } from 'node:crypto';

import { and, eq, gt, isNotNull, or, sql } from 'drizzle-orm';

import {
  MAX_FAMILY_BYTES,
  MAX_FAMILY_MEMOS,
  type RecordWrite,
  type Revision,
} from '@tapeko/data/api/family';

import { KB, MB } from '../bytes';
import type { Context } from '../context';
import { inTransaction, type Queryable } from '../database/connection';
import { families, familyRecords, familyRevisions } from '../database/schema';
import { type Family, lockOwnFamily } from './access';
import { familyError, serverFullError } from './errors';
import { claimRecording, removeRecordingIfUnused } from './recordings';

/** Existing memos may pass the limit by this much, so that a full family can replace recordings. */
const REPLACEMENT_BYTES = 64 * MB;
/** Deleting a memo makes its record a little longer, and must work however full the family is. */
const SMALL_CHANGE_BYTES = KB;

/**
 * An erased memo's tombstone looks like a typed memo to the server. So that tombstones
 * cannot fill a family for ever, a record without a recording counts for 30 days only.
 */
async function assertRoomForMemo(
  transaction: Queryable,
  family: Family,
): Promise<void> {
  // Each record took a write, so most families need no counting.
  if (family.revisionNumber < MAX_FAMILY_MEMOS) return;

  const memos = await transaction.$count(
    familyRecords,
    and(
      eq(familyRecords.familyId, family.id),
      or(
        isNotNull(familyRecords.recordingId),
        gt(familyRecords.writtenAt, sql`now() - interval '30 days'`),
      ),
    ),
  );
  if (memos >= MAX_FAMILY_MEMOS) throw familyError('tooManyMemos');
}

/** Stores the record under the family's next revision. The family's lock keeps those in commit order. */
export function writeRecord(
  { database, audioLimits }: Context,
  secretHash: string,
  id: string,
  { baseRevisionId, data, recordingId }: RecordWrite,
): Promise<Revision> {
  return inTransaction(database, async transaction => {
    const family = await lockOwnFamily(transaction, secretHash);
    const familyId = family.id;
    const [old] = await transaction
      .select()
      .from(familyRecords)
      .where(
        and(eq(familyRecords.familyId, familyId), eq(familyRecords.id, id)),
      );

    const isRepeat = old?.data === data && old.recordingId === recordingId;
    if (isRepeat) return { number: old.revisionNumber, id: old.revisionId };
    if (baseRevisionId !== (old?.revisionId ?? null)) {
      throw familyError('staleWrite');
    }
    if (!old) await assertRoomForMemo(transaction, family);

    const recordingSize = recordingId
      ? await claimRecording(transaction, familyId, recordingId)
      : 0;
    const size = data.length + recordingSize;
    const growth = size - (old?.size ?? 0);
    if (!old || growth > SMALL_CHANGE_BYTES) {
      const limit = MAX_FAMILY_BYTES + (old ? REPLACEMENT_BYTES : 0);
      if (family.size + growth > limit) throw familyError('familyStorageFull');
      // The recording's bytes were reserved when it was uploaded.
      const dataGrowth = data.length - (old?.data.length ?? 0);
      if (!(await audioLimits.reserveStorage(transaction, dataGrowth))) {
        throw serverFullError();
      }
    }

    const revision = { number: family.revisionNumber + 1, id: randomUUID() };
    const record = {
      revisionId: revision.id,
      revisionNumber: revision.number,
      data,
      recordingId,
      size,
      writtenAt: sql`now()`,
    };
    await transaction.insert(familyRevisions).values({ familyId, ...revision });
    await transaction
      .insert(familyRecords)
      .values({ familyId, id, ...record })
      .onConflictDoUpdate({
        target: [familyRecords.id, familyRecords.familyId],
        set: record,
      });
    await transaction
      .update(families)
      .set({ revisionNumber: revision.number, size: family.size + growth })
      .where(eq(families.id, familyId));
    if (old?.recordingId) {
      await removeRecordingIfUnused(transaction, familyId, old.recordingId);
    }
    return revision;
  });
}
