import type { Memo } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';
import { makeWorkFolder } from '@app/features/backup/workFolders';
import { audioFile } from '@app/features/memos/audioFiles';
import { memoName } from '@app/features/memos/describeMemo';
import { failAs } from '@app/errors';

/** Separators, what Windows forbids, control characters and leading dots. */
const NOT_FOR_FILE_NAMES = /[/\\:*?"<>|\p{Cc}]|^[.\s]+/gu;

export function audioFileName(title: string): string {
  return `${title.replace(NOT_FOR_FILE_NAMES, '_')}.m4a`;
}

export function sendAudioFile(memo: Memo): AppThunk {
  return async (_dispatch, _getState, { files, i18n, shareSheet }) => {
    if (!memo.audioPath) return;
    const copy = `${await makeWorkFolder(files)}/${audioFileName(memoName(memo, i18n))}`;
    await files
      .copy(audioFile(files, memo.audioPath), copy)
      .catch(failAs('notSendable'));
    await shareSheet.sendFile(copy, 'audio/mp4');
  };
}
