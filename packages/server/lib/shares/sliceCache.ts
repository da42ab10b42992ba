import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { KB, MB } from '../bytes';
import type { Queryable } from '../database/connection';
import { recordings } from '../database/schema';
import { recordingGoneError } from './errors';

/** A listener holds one slice in memory, however long the recording is. */
export const SLICE_BYTES = 256 * KB;
const MAX_CACHE_BYTES = 48 * MB;

type SliceId = { recordingId: string; offset: number };

export type SliceCache = {
  /** A slice outlives its share, so check first that the share is not revoked. */
  read: (recordingId: string, offset: number) => Promise<Buffer>;
  clear: () => void;
};

async function querySlice(
  database: Queryable,
  { recordingId, offset }: SliceId,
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

/** A recording never changes, so a cached slice is never stale. */
export function createSliceCache(database: Queryable): SliceCache {
  const slices = new LRUCache<string, Buffer, SliceId>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: slice => slice.length,
    // A slice that is evicted while it loads must still reach its listeners.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => querySlice(database, context),
  });

  return {
    read: (recordingId, offset) =>
      slices.forceFetch(`${recordingId}/${offset}`, {
        context: { recordingId, offset },
      }),
    clear: () => slices.clear(),
  };
}
