import { eq, sql, sum } from 'drizzle-orm';

import type { ShareFields } from '@tapeko/data/api/shares';

import { MB } from '../bytes';
import type { Context } from '../context';
import { onlyRow, type Queryable } from '../database/connection';
import { devices, recordings, shares, uploadNumbers } from '../database/schema';
import { HttpError } from '../http/httpError';
import { randomId } from '../secrets';
import { STORAGE_FULL } from '../storage/audioLimits';
import { revokedShareError } from './errors';
import type { Share } from './ownership';

type Upload = ShareFields & { audio?: Buffer; uploadNumber: number };

export async function nextUploadNumber(database: Queryable): Promise<number> {
  const { rows } = await database.execute<{ nextval: string }>(
    sql`select nextval(${uploadNumbers.seqName})`,
  );
  return Number(onlyRow(rows).nextval);
}

/** Locks the device, so that parallel uploads cannot pass its quota together. */
async function lockDeviceAndCountBytes(
  transaction: Queryable,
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
  { settings, audioLimits }: Context,
  transaction: Queryable,
  share: Share,
  audio: Buffer,
): Promise<void> {
  const [old] = await transaction
    .select({ size: recordings.size })
    .from(recordings)
    .where(eq(recordings.shareId, share.id));
  const growth = audio.length - (old?.size ?? 0);
  if (!(await audioLimits.reserveStorage(transaction, growth))) {
    throw new HttpError(409, STORAGE_FULL);
  }

  await transaction.delete(recordings).where(eq(recordings.shareId, share.id));
  const quotaMb = settings.DEVICE_QUOTA_MB;
  const otherBytes = await lockDeviceAndCountBytes(transaction, share.deviceId);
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

/** Applies each part of the upload, unless a later upload has already set it. */
export async function updateShare(
  context: Context,
  transaction: Queryable,
  share: Share,
  { audio, title, useBy, uploadNumber }: Upload,
): Promise<void> {
  if (share.revoked) throw revokedShareError();

  const changed = { ...share };
  if (audio && uploadNumber > share.audioUploadNumber) {
    await replaceRecording(context, transaction, share, audio);
    changed.audioUploadNumber = uploadNumber;
  }
  if (title !== undefined && uploadNumber > share.titleUploadNumber) {
    changed.title = title;
    changed.titleUploadNumber = uploadNumber;
  }
  if (useBy !== undefined && uploadNumber > share.useByUploadNumber) {
    changed.useBy = useBy;
    changed.useByUploadNumber = uploadNumber;
  }
  await transaction.update(shares).set(changed).where(eq(shares.id, share.id));
}

/** The row stays as a tombstone, so that its link and its key answer 410 from now on. */
export async function revokeShare(
  transaction: Queryable,
  share: Share,
): Promise<void> {
  await transaction.delete(recordings).where(eq(recordings.shareId, share.id));
  await transaction
    .update(shares)
    .set({ revoked: true, title: '', useBy: '' })
    .where(eq(shares.id, share.id));
}
