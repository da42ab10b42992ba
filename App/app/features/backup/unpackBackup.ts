import { type Backup, BackupError } from '@tapeko/data/backup/backupFile';
import {
  checkExpansion,
  findAudio,
  findIndex,
  parseIndex,
  unpackedBytes,
  type ZippedFile,
} from '@tapeko/data/backup/inspectBackup';

import type { DeviceServices } from '@app/services';
import type { OnProgress } from '@app/services/files';

import { hasRoomFor, isDiskFull } from './diskSpace';

/** `audioById` maps a memo's id to the path of its unpacked recording. */
export type UnpackedBackup = Backup & { audioById: Map<string, string> };

function throwDamaged(cause?: unknown): never {
  throw new BackupError('backupDamaged', { cause });
}

/** Unpacks and checks a whole backup in `folder`, touching nothing outside it. */
export default async function unpackBackup(
  { files, zip }: DeviceServices,
  zipPath: string,
  folder: string,
  onProgress: OnProgress,
): Promise<UnpackedBackup> {
  const entries = await zip.list(zipPath).catch(throwDamaged);
  const index = findIndex(entries);
  checkExpansion(entries, await files.size(zipPath));
  if (!(await hasRoomFor(files, unpackedBytes(entries))))
    throw new BackupError('backupTooLarge');

  const unpacked = `${folder}/unpacked`;
  try {
    await zip.unpack(zipPath, unpacked, onProgress);
  } catch (cause) {
    if (await isDiskFull(files))
      throw new BackupError('backupTooLarge', { cause });
    throwDamaged(cause);
  }

  /** The checks above trusted the sizes that the zip claims, so compare them now. */
  async function verifiedPath({ path, size }: ZippedFile): Promise<string> {
    const file = `${unpacked}/${path}`;
    if ((await files.size(file).catch(throwDamaged)) !== size) throwDamaged();
    return file;
  }

  const indexPath = await verifiedPath(index);
  const backup = parseIndex(
    await files.readText(indexPath).catch(throwDamaged),
  );
  const audioById = new Map<string, string>();
  for (const [id, file] of findAudio(backup, index, entries))
    audioById.set(id, await verifiedPath(file));
  return { ...backup, audioById };
}
