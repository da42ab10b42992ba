import { eq } from 'drizzle-orm';
import type { Request } from 'express';

import { SHARE_KEY_HEADER, shareKeySchema } from '@tapeko/data/api/shares';

import { onlyRow, type Queryable } from '../database/connection';
import { shares } from '../database/schema';
import { authenticateDevice } from '../devices/authenticate';
import { HttpError, validate } from '../http/httpError';
import { hashSecret, randomId } from '../secrets';
import { unknownShareError } from './errors';

export type Share = typeof shares.$inferSelect;

/** The device behind a request, and the hash of its Share-Key if it sent one. */
type Caller = { deviceId: number; keyHash?: string };

export async function identifyCaller(
  database: Queryable,
  request: Request,
): Promise<Caller> {
  const deviceId = await authenticateDevice(database, request);
  const header = request.get(SHARE_KEY_HEADER);
  const key = validate(shareKeySchema.optional(), header, SHARE_KEY_HEADER);
  return { deviceId, keyHash: key && hashSecret(key) };
}

// Each function below locks the share until the transaction ends, so that
// uploads and revokes of one share happen one after the other.

/** Returns the share with the caller's key, or else a new, empty one. */
export async function lockOrCreateShare(
  transaction: Queryable,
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
  transaction: Queryable,
  id: string,
): Promise<Share> {
  const [share] = await transaction
    .select()
    .from(shares)
    .where(eq(shares.id, id))
    .for('update');
  if (!share) throw unknownShareError();
  return share;
}

export async function lockOwnShare(
  transaction: Queryable,
  id: string,
  caller: Caller,
): Promise<Share> {
  const share = await lockShare(transaction, id);
  const isUploader = share.deviceId === caller.deviceId;
  const holdsKey = share.keyHash !== null && share.keyHash === caller.keyHash;
  if (!isUploader && !holdsKey) {
    throw new HttpError(403, 'This share belongs to another device.');
  }
  return share;
}

export function lockDeviceShares(
  transaction: Queryable,
  deviceId: number,
): Promise<Share[]> {
  return transaction
    .select()
    .from(shares)
    .where(eq(shares.deviceId, deviceId))
    .for('update');
}
