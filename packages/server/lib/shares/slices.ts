import { eq, sql } from 'drizzle-orm';

import { KB } from '../bytes';
import type { Queryable } from '../database/connection';
import { recordings } from '../database/schema';
import { recordingGoneError } from './errors';

/** A listener holds one slice in memory, however long the recording is. */
export const SLICE_BYTES = 256 * KB;

/** Throws 410 if the recording has been replaced or revoked. */
export async function readSlice(
  database: Queryable,
  recordingId: string,
  offset: number,
): Promise<Buffer> {
  const [row] = await database
    .select({
      bytes: sql<Buffer>`substr(${recordings.audio}, ${offset + 1}, ${SLICE_BYTES})`,
    })
    .from(recordings)
    .where(eq(recordings.id, recordingId));
  if (!row) throw recordingGoneError();
  return row.bytes;
}
