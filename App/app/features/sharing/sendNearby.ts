import { forNearby } from '@tapeko/data/backup/backupFile';

import { describeLeftOut } from '@app/features/backup/makeBackup';
import packMemos from '@app/features/backup/packMemos';
import { makeWorkFolder } from '@app/features/backup/workFolders';
import { renewTag } from '@app/features/memos/changeTag';
import { commitMemos, getMemo } from '@app/features/memos/library';
import { countUsage } from '@app/features/usage/slice';
import type { AppThunk } from '@app/hooks/store';
import ask from '@app/i18n/ask';
import { failAs, Failure } from '@app/i18n/failure';

/** Marks the memos first: the share sheet cannot tell whether the file arrived. */
function packForNearby(memoIds: string[]): AppThunk<Promise<string>> {
  return (dispatch, getState, tools) =>
    tools.queues.memos(async () => {
      const { files, i18n, speaker } = tools;
      const memos = memoIds
        .map(id => getMemo(getState(), id))
        .filter(memo => !memo.deletedAt);
      const zipPath = `${await makeWorkFolder(files)}/Tapeko-memos.zip`;
      const leftOut = await packMemos(
        tools,
        { memos: memos.map(forNearby), orderKeys: [] },
        zipPath,
        () => {},
      );
      if (leftOut.length === memos.length) throw new Failure('notSendable');
      if (leftOut.length > 0) speaker.warn(describeLeftOut(leftOut, i18n));

      const leftOutIds = new Set(leftOut.map(memo => memo.id));
      const neverSent = memos.filter(
        memo => memo.nearby === 'none' && !leftOutIds.has(memo.id),
      );
      await dispatch(
        commitMemos(neverSent.map(memo => ({ ...memo, nearby: 'sent' }))),
      );
      return zipPath;
    });
}

export function sendNearby(memoIds: string[]): AppThunk {
  return async (dispatch, _getState, { i18n, shareSheet, speaker }) => {
    if (memoIds.length === 0) throw new Failure('nothingChosen');
    speaker.announce(i18n.t('nearby.preparing'));
    const zipPath = await dispatch(packForNearby(memoIds)).catch(
      failAs('fileNotMade'),
    );
    if (await shareSheet.sendFile(zipPath, 'application/zip'))
      dispatch(countUsage('nearby_sent'));
  };
}

/** After a change, keeps the copies on other phones from saying the old dose. */
export function silenceOldCopies(memoId: string): AppThunk {
  return async (dispatch, getState) => {
    const { nearby, locked } = getMemo(getState(), memoId);
    if (nearby !== 'outdated') return;
    if (!locked) await dispatch(renewTag(memoId));
    if (await dispatch(ask('sendAgain'))) await dispatch(sendNearby([memoId]));
  };
}
