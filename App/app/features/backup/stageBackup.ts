import { type Backup, BackupError } from '@tapeko/data/backup/backupFile';
import {
  checkExpansion,
  findAudio,
  findIndex,
  parseIndex,
  unpackedBytes,
  type ZippedFile,
} from '@tapeko/data/backup/inspectBackup';

import type { Services } from '@app/services';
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
  { files, zip }: Services,
  zipPath: string,
  folder: string,
  onProgress: OnProgress,
): Promise<StagedBackup> {
  async function unpack(
    wanted: ZippedFile[],
    to: string,
    report: OnProgress,
  ): Promise<void> {
    if (wanted.length === 0) return;
    if (unpackedBytes(wanted) + SPARE_BYTES > (await files.freeBytes()))
      throw new BackupError('backupTooLarge');

    await files.makeFolder(to);
    await zip
      .unpack(
        zipPath,
        to,
        wanted.map(file => file.path),
        report,
      )
      .catch(damaged);
    for (const file of wanted) {
      if ((await files.size(`${to}/${file.path}`).catch(damaged)) !== file.size)
        damaged();
    }
  }

  const entries = await zip.list(zipPath).catch(damaged);
  const index = findIndex(entries);
  checkExpansion(entries, await files.size(zipPath));
  await unpack([index], `${folder}/index`, () => {});
  const backup = parseIndex(
    await files.readText(`${folder}/index/${index.path}`).catch(damaged),
  );

  const audio = findAudio(backup, index, entries);
  await unpack([...audio.values()], `${folder}/audio`, onProgress);
  const audioById = new Map(
    [...audio].map(([id, file]) => [id, `${folder}/audio/${file.path}`]),
  );
  return { ...backup, audioById };
}
