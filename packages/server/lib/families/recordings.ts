import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  lt,
  type SQL,
  sql,
} from 'drizzle-orm';

import { MAX_FAMILY_PHONES } from '@tapeko/data/api/family';

import type { Context } from '../context';
import { inTransaction, type Queryable } from '../database/connection';
import {
  familyChunks,
  familyRecordings,
  familyRecords,
} from '../database/schema';
import { lockOwnFamily } from './access';
import { familyError, serverFullError } from './errors';

/** A recording counts towards the family's limit once a record claims it. This bounds the rest. */
const MAX_UNCLAIMED = 2 * MAX_FAMILY_PHONES;
const CHUNKS_PER_QUERY = 8;

type Recording = typeof familyRecordings.$inferSelect;

function isRecording(familyId: string, id: string): SQL | undefined {
  return and(
    eq(familyRecordings.familyId, familyId),
    eq(familyRecordings.id, id),
  );
}

export async function findRecording(
  database: Queryable,
  familyId: string,
  id: string,
): Promise<Recording | undefined> {
  const [recording] = await database
    .select()
    .from(familyRecordings)
    .where(isRecording(familyId, id));
  return recording;
}

async function removeOldestUnclaimed(
  transaction: Queryable,
  familyId: string,
): Promise<void> {
  const isInFamily = eq(familyRecordings.familyId, familyId);
  const oldest = transaction
    .select({ id: familyRecordings.id })
    .from(familyRecordings)
    .where(and(isInFamily, isNotNull(familyRecordings.unclaimedSince)))
    .orderBy(desc(familyRecordings.unclaimedSince))
    .offset(MAX_UNCLAIMED);
  await transaction
    .delete(familyRecordings)
    .where(and(isInFamily, inArray(familyRecordings.id, oldest)));
}

/** Stores the recording, unless the family already has one with this id. */
export function storeRecording(
  { database, audioLimits }: Context,
  secretHash: string,
  id: string,
  chunks: Buffer[],
): Promise<void> {
  return inTransaction(database, async transaction => {
    const { id: familyId } = await lockOwnFamily(transaction, secretHash);
    if (await findRecording(transaction, familyId, id)) return;

    const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
    if (!(await audioLimits.reserveStorage(transaction, size))) {
      throw serverFullError();
    }

    await transaction
      .insert(familyRecordings)
      .values({ familyId, id, size, chunkCount: chunks.length });
    await transaction.insert(familyChunks).values(
      chunks.map((audio, position) => ({
        familyId,
        recordingId: id,
        position,
        audio,
      })),
    );
    await removeOldestUnclaimed(transaction, familyId);
  });
}

/** Yields `{chunks}` as JSON, piece by piece, so that a slow download holds little memory. */
export async function* streamRecording(
  database: Queryable,
  { familyId, id, chunkCount }: Recording,
): AsyncGenerator<string> {
  yield '{"chunks":[';
  for (let start = 0; start < chunkCount; start += CHUNKS_PER_QUERY) {
    const chunks = await database
      .select()
      .from(familyChunks)
      .where(
        and(
          eq(familyChunks.familyId, familyId),
          eq(familyChunks.recordingId, id),
          gte(familyChunks.position, start),
        ),
      )
      .orderBy(familyChunks.position)
      .limit(CHUNKS_PER_QUERY);
    // The recording was replaced during the download.
    if (chunks.length === 0) throw familyError('recordingMissing');

    for (const { position, audio } of chunks) {
      const separator = position > 0 ? ',' : '';
      yield separator + JSON.stringify(audio.toString('base64'));
    }
  }
  yield ']}';
}

/** Marks the recording as named by a record, and returns its size. */
export async function claimRecording(
  transaction: Queryable,
  familyId: string,
  id: string,
): Promise<number> {
  const [recording] = await transaction
    .update(familyRecordings)
    .set({ unclaimedSince: null })
    .where(isRecording(familyId, id))
    .returning();
  if (!recording) throw familyError('recordingMissing');
  return recording.size;
}

export async function removeRecordingIfUnused(
  transaction: Queryable,
  familyId: string,
  id: string,
): Promise<void> {
  const uses = await transaction.$count(
    familyRecords,
    and(
      eq(familyRecords.familyId, familyId),
      eq(familyRecords.recordingId, id),
    ),
  );
  if (uses === 0) {
    await transaction.delete(familyRecordings).where(isRecording(familyId, id));
  }
}

/** Removes what interrupted pushes left behind, in all families. */
export async function removeAbandonedRecordings(
  database: Queryable,
): Promise<void> {
  await database
    .delete(familyRecordings)
    .where(lt(familyRecordings.unclaimedSince, sql`now() - interval '1 day'`));
}
