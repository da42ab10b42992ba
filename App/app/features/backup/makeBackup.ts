import { lightFormat } from 'date-fns/lightFormat';

import { forBackup } from '@tapeko/data/backup/backupFile';

import type { AppThunk } from '@app/redux/store';
import { selectMemos, selectRecords } from '@app/features/memos/slice';
import { readOrderKeys } from '@app/features/plans/heldOrders';
import loadLibrary from '@app/features/recording/loadLibrary';
import { countUsage } from '@app/features/usage/slice';
import { AppError, failAs } from '@app/errors';
import type { OnProgress } from '@app/services/files';

import packMemos, { describeLeftOut } from './packMemos';
import { backupMade } from './slice';
import { inWorkFolder } from './workFolders';

/** Saves a zip where the user chooses, and resolves a summary for them. */
export function makeBackup(onProgress: OnProgress): AppThunk<Promise<string>> {
  return (dispatch, getState, services) =>
    inWorkFolder(services.files, async folder => {
      const { documents, i18n, queues, storage } = services;
      onProgress(0);
      await dispatch(loadLibrary());
      const now = new Date();
      const zipPath = `${folder}/Tapeko-backup-${lightFormat(now, 'yyyy-MM-dd')}.zip`;
      const orderKeys = await readOrderKeys(storage);

      // In the queue, so that no recording is removed while it is being copied.
      const leftOut = await queues.memos(() =>
        packMemos(
          services,
          { memos: selectRecords(getState()).map(forBackup), orderKeys },
          zipPath,
          onProgress,
        ),
      );
      const count = selectMemos(getState()).length - leftOut.length;
      if (!(await documents.saveZip(zipPath))) throw new AppError('cancelled');

      dispatch(backupMade(now.toISOString()));
      dispatch(countUsage('backup_made'));
      return `${i18n.t('backup.done', { count })} ${describeLeftOut(leftOut, i18n)}`.trim();
    }).catch(failAs('fileNotMade'));
}
