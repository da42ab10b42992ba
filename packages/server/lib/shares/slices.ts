import { and, eq, sql } from 'drizzle-orm';

import type { Queries } from '../database/connection';
import { recordings } from '../database/schema';
import { KB } from '../http/body';

/** A listener holds one slice in memory, however long the recording is. */
export const SLICE_BYTES = 256 * KB;
/** A slice comes in rows this small, because Node is slow to make and free large strings. */
const PIECE_BYTES = 32 * KB;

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
  const first = sql`${sql.placeholder('first')}::int`;
  const last = sql`least(${sql.placeholder('last')}, ${recordings.size})`;
  const query = database
    .select({
      // Node decodes base64 twice as fast as the hex that `bytea` is sent in.
      base64: sql<string>`encode(substr(${recordings.audio}, piece, least(${PIECE_BYTES}, ${last} - piece + 1)), 'base64')`,
      size: recordings.size,
    })
    .from(recordings)
    .crossJoin(sql`generate_series(${first}, ${last}, ${PIECE_BYTES}) as piece`)
    .where(
      and(
        eq(recordings.id, sql.placeholder('recordingId')),
        eq(recordings.shareId, sql.placeholder('shareId')),
      ),
    )
    .orderBy(sql`piece`)
    .prepare('recording_slice');

  return async (address, start, length) => {
    const rows = await query.execute({
      ...address,
      first: start + 1,
      last: start + length,
    });
    const pieces = rows.map(row => Buffer.from(row.base64, 'base64'));
    return rows[0] && { bytes: Buffer.concat(pieces), size: rows[0].size };
  };
}
