import { forNearby } from '@tapeko/data/backup/backupFile';
import type { Memo } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';
import packMemos, { describeLeftOut } from '@app/features/backup/packMemos';
import { makeWorkFolder } from '@app/features/backup/workFolders';
import { renewTag } from '@app/features/memos/changeTag';
import { commitMemos, getMemo } from '@app/features/memos/library';
import { countUsage } from '@app/features/usage/slice';
import { AppError, failAs } from '@app/errors';
import ask from '@app/i18n/ask';

type Packed = { zipPath: string; leftOut: Memo[] };

/** Marks the memos first: the share sheet cannot tell whether the file arrived. */
function packForNearby(memoIds: string[]): AppThunk<Promise<Packed>> {
  return (dispatch, getState, services) =>
    services.queues.memos(async () => {
      const memos = memoIds
        .map(id => getMemo(getState(), id))
        .filter(memo => !memo.deletedAt);
      const zipPath = `${await makeWorkFolder(services.files)}/Tapeko-memos.zip`;
      const leftOut = await packMemos(
        services,
        { memos: memos.map(forNearby), orderKeys: [] },
        zipPath,
        () => {},
      );
      if (leftOut.length === memos.length) throw new AppError('notSendable');

      const leftOutIds = new Set(leftOut.map(memo => memo.id));
      const neverSent = memos.filter(
        memo => memo.nearby === 'none' && !leftOutIds.has(memo.id),
      );
      await dispatch(
        commitMemos(neverSent.map(memo => ({ ...memo, nearby: 'sent' }))),
      );
      return { zipPath, leftOut };
    });
}

/** Resolves the memos left out because their audio is gone. */
export function sendNearby(memoIds: string[]): AppThunk<Promise<Memo[]>> {
  return async (dispatch, _getState, { i18n, shareSheet, speaker }) => {
    if (memoIds.length === 0) throw new AppError('nothingChosen');
    speaker.announce(i18n.t('nearby.preparing'));
    const { zipPath, leftOut } = await dispatch(packForNearby(memoIds)).catch(
      failAs('fileNotMade'),
    );
    if (leftOut.length > 0)
      speaker.announceError(describeLeftOut(leftOut, i18n));
    if (await shareSheet.sendFile(zipPath, 'application/zip'))
      dispatch(countUsage('nearby_sent'));
    return leftOut;
  };
}

export function offerToSendAgain(memoId: string): AppThunk {
  return async dispatch => {
    if (await dispatch(ask('sendAgain'))) await dispatch(sendNearby([memoId]));
  };
}

/** After a change, keeps the copies on other phones from saying the old dose. */
export function silenceOldCopies(memoId: string): AppThunk {
  return async (dispatch, getState) => {
    const { nearby, locked } = getMemo(getState(), memoId);
    if (nearby !== 'outdated') return;
    if (!locked) await dispatch(renewTag(memoId));
    await dispatch(offerToSendAgain(memoId));
  };
}
