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

/** `audioById` leads from a memo's id to its unpacked recording. */
export type StagedBackup = Backup & { audioById: Map<string, string> };

/** Left free, so that a restore never fills the phone to the brim. */
const SPARE_BYTES = 20 * 1024 * 1024;

function damaged(): never {
  throw new BackupError('backupDamaged');
}

/** Unpacks and checks a whole backup in `folder`, touching nothing outside it. */
export default async function stageBackup(
  { files, zip }: DeviceServices,
  zipPath: string,
  folder: string,
  onProgress: OnProgress,
): Promise<StagedBackup> {
  const entries = await zip.list(zipPath).catch(damaged);
  const index = findIndex(entries);
  checkExpansion(entries, await files.size(zipPath));
  if (unpackedBytes(entries) + SPARE_BYTES > (await files.freeBytes()))
    throw new BackupError('backupTooLarge');

  const unpacked = `${folder}/unpacked`;
  await zip.unpack(zipPath, unpacked, onProgress).catch(damaged);

  /** The checks above trusted the sizes that the zip claims. */
  async function checkedPath({ path, size }: ZippedFile): Promise<string> {
    const file = `${unpacked}/${path}`;
    return (await files.size(file).catch(damaged)) === size ? file : damaged();
  }

  const backup = parseIndex(
    await files.readText(await checkedPath(index)).catch(damaged),
  );
  const audioById = new Map<string, string>();
  for (const [id, file] of findAudio(backup, index, entries))
    audioById.set(id, await checkedPath(file));
  return { ...backup, audioById };
}
