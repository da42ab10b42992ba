import { eq, sql, sum } from 'drizzle-orm';

import { onlyRow, type Queries } from '../database/connection';
import { devices, recordings, shares, uploadTurns } from '../database/schema';
import { MB } from '../http/body';
import { HttpError } from '../http/problems';
import { randomId } from '../secrets';
import { revokedShare } from './errors';
import type { Share } from './ownership';
import type { Upload } from './upload';

export type Change = Upload & { turn: number };

/**
 * An upload takes its turn before its body arrives. So a slow one that the
 * phone gave up on cannot put an old recording back over a newer one.
 */
export async function takeTurn(database: Queries): Promise<number> {
  const { rows } = await database.execute<{ turn: string }>(
    sql`select nextval(${uploadTurns.seqName}) as turn`,
  );
  return Number(onlyRow(rows).turn);
}

/** Locks the device, so that parallel uploads cannot pass its quota together. */
async function storedBytes(
  transaction: Queries,
  deviceId: number,
): Promise<number> {
  await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.id, deviceId))
    .for('no key update');
  const rows = await transaction
    .select({ bytes: sum(recordings.size) })
    .from(shares)
    .innerJoin(recordings, eq(recordings.shareId, shares.id))
    .where(eq(shares.deviceId, deviceId));
  return Number(onlyRow(rows).bytes);
}

async function replaceRecording(
  transaction: Queries,
  share: Share,
  audio: Buffer,
  quotaMb: number,
): Promise<void> {
  await transaction.delete(recordings).where(eq(recordings.shareId, share.id));
  const otherBytes = await storedBytes(transaction, share.deviceId);
  if (otherBytes + audio.length > quotaMb * MB) {
    throw new HttpError(
      409,
      `A device can share ${quotaMb} MB. Revoke a share to make room.`,
    );
  }
  await transaction
    .insert(recordings)
    .values({ id: randomId(), shareId: share.id, size: audio.length, audio });
}

export async function changeShare(
  transaction: Queries,
  share: Share,
  { audio, title, turn }: Change,
  quotaMb: number,
): Promise<void> {
  if (share.revoked) throw revokedShare();

  const changed = { ...share };
  if (audio && turn > share.audioTurn) {
    await replaceRecording(transaction, share, audio, quotaMb);
    changed.audioTurn = turn;
  }
  if (title !== undefined && turn > share.titleTurn) {
    changed.title = title;
    changed.titleTurn = turn;
  }
  await transaction.update(shares).set(changed).where(eq(shares.id, share.id));
}

/** The row stays, so that its link and its key answer 410 from now on. */
export async function revokeShare(
  transaction: Queries,
  share: Share,
): Promise<void> {
  await transaction.delete(recordings).where(eq(recordings.shareId, share.id));
  await transaction
    .update(shares)
    .set({ revoked: true, title: '' })
    .where(eq(shares.id, share.id));
}
