import { and, eq, sql } from 'drizzle-orm';

import type { Queries } from '../database/connection';
import { recordings } from '../database/schema';
import { KB } from '../http/body';

/** A listener holds one slice in memory, however long the recording is. */
export const SLICE_BYTES = 256 * KB;

export type RecordingAddress = { shareId: string; recordingId: string };

/** Some bytes of a recording, and the size of the whole. */
export type Slice = { bytes: Buffer; size: number };

/** Gives nothing once the recording is replaced or revoked. */
export type SliceReader = (
  address: RecordingAddress,
  start: number,
  length: number,
) => Promise<Slice | undefined>;

export function createSliceReader(database: Queries): SliceReader {
  const from = sql.placeholder('from');
  const length = sql.placeholder('length');
  const query = database
    .select({
      // Node decodes base64 twice as fast as the hex that `bytea` is sent in.
      bytes:
        sql`encode(substr(${recordings.audio}, ${from}, ${length}), 'base64')`.mapWith(
          text => Buffer.from(text, 'base64'),
        ),
      size: recordings.size,
    })
    .from(recordings)
    .where(
      and(
        eq(recordings.id, sql.placeholder('recordingId')),
        eq(recordings.shareId, sql.placeholder('shareId')),
      ),
    )
    .prepare('recording_slice');

  return async (address, start, length) => {
    const [slice] = await query.execute({
      ...address,
      from: start + 1,
      length,
    });
    return slice;
  };
}
