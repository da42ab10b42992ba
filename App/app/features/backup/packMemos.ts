import type { i18n as I18n } from 'i18next';

import {
  AUDIO_FOLDER,
  type Backup,
  forRevoking,
  INDEX_FILE,
  MAX_INDEX_BYTES,
  SCHEMA_VERSION,
} from '@tapeko/data/backup/backupFile';
import type { Memo } from '@tapeko/data/memos/memo';

import { audioFile } from '@app/features/memos/audioFiles';
import { memoName } from '@app/features/memos/describeMemo';
import { AppError } from '@app/errors';
import type { DeviceServices } from '@app/services';
import type { OnProgress } from '@app/services/files';

import { inWorkFolder } from './workFolders';

type Contents = Omit<Backup, 'schemaVersion'>;

/**
 * Writes a zip that Restore accepts. The audio is copied by the system and never
 * enters JavaScript. Resolves the memos left out because their audio is gone.
 */
export default function packMemos(
  { files, zip }: DeviceServices,
  { memos, orderKeys }: Contents,
  zipPath: string,
  onProgress: OnProgress,
): Promise<Memo[]> {
  return inWorkFolder(files, async folder => {
    async function copyAudio(name: string): Promise<boolean> {
      const source = audioFile(files, name);
      if (!(await files.exists(source)) || (await files.size(source)) === 0)
        return false;
      await files.copy(source, `${folder}/${AUDIO_FOLDER}/${name}`);
      return true;
    }

    const backup: Backup = {
      schemaVersion: SCHEMA_VERSION,
      memos: [],
      orderKeys,
    };
    const leftOut: Memo[] = [];
    await files.makeFolder(`${folder}/${AUDIO_FOLDER}`);
    for (const [index, memo] of memos.entries()) {
      if (!memo.audioPath || (await copyAudio(memo.audioPath)))
        backup.memos.push(memo);
      else leftOut.push(memo);
      onProgress(index / memos.length / 2);
    }
    backup.memos.push(
      ...leftOut.flatMap(memo => forRevoking(memo, new Date()) ?? []),
    );

    const indexPath = `${folder}/${INDEX_FILE}`;
    await files.writeText(indexPath, JSON.stringify(backup));
    if ((await files.size(indexPath)) > MAX_INDEX_BYTES)
      throw new AppError('libraryTooLarge');
    await zip.pack(folder, zipPath, fraction => onProgress((1 + fraction) / 2));
    return leftOut;
  });
}

/** Empty if none was left out. */
export function describeLeftOut(memos: Memo[], i18n: I18n): string {
  const names = memos.map(memo => memoName(memo, i18n)).join(', ');
  return names && i18n.t('backup.leftOut', { names });
}
