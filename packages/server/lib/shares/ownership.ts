import { eq } from 'drizzle-orm';

import { onlyRow, type Queries } from '../database/connection';
import { shares } from '../database/schema';
import { HttpError } from '../http/problems';
import { randomId } from '../secrets';
import type { Caller } from './caller';
import { unknownShare } from './errors';

export type Share = typeof shares.$inferSelect;

// Each function here locks the share until the transaction ends, so that
// uploads and revokes of one share happen one after the other.

/** The share that the caller's key names, or else a new, empty one. */
export async function lockOrCreateShare(
  transaction: Queries,
  { deviceId, keyHash }: Caller,
): Promise<Share> {
  const rows = await transaction
    .insert(shares)
    .values({ id: randomId(), deviceId, keyHash })
    // Changes nothing, but locks and returns the row that is already there.
    .onConflictDoUpdate({
      target: shares.keyHash,
      set: { keyHash: keyHash ?? null },
    })
    .returning();
  return onlyRow(rows);
}

export async function lockShare(
  transaction: Queries,
  id: string,
): Promise<Share> {
  const [share] = await transaction
    .select()
    .from(shares)
    .where(eq(shares.id, id))
    .for('update');
  if (!share) throw unknownShare();
  return share;
}

export async function lockOwnShare(
  transaction: Queries,
  id: string,
  caller: Caller,
): Promise<Share> {
  const share = await lockShare(transaction, id);
  if (share.deviceId !== caller.deviceId && share.keyHash !== caller.keyHash) {
    throw new HttpError(403, 'This share belongs to another device.');
  }
  return share;
}
