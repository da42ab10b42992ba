import { v4 as uuid } from 'uuid';

import { withShareEnded, withShareLinkOnTag } from '@tapeko/data/memos/changes';
import { isTagOfMemo } from '@tapeko/data/tags/intendedTag';

import type { AppThunk } from '@app/redux/store';
import { changeMemo, getMemo } from '@app/features/memos/library';
import {
  checkWritable,
  holdTagToWrite,
  writeLink,
} from '@app/features/tags/writeLink';
import { AppError } from '@app/errors';
import ask from '@app/i18n/ask';
import type { HeldTag } from '@app/services/nfc';

/** Stores the key, from which the queue takes over. Try again keeps the same key. */
export function shareOnline(memoId: string): AppThunk {
  return async dispatch => {
    await dispatch(
      changeMemo(memoId, memo =>
        memo.shareId
          ? memo
          : {
              ...memo,
              shareState: 'uploading',
              shareKey: memo.shareKey ?? uuid(),
            },
      ),
    );
  };
}

export function stopSharing(memoId: string): AppThunk {
  return async dispatch => {
    if (await dispatch(ask('stopSharing')))
      await dispatch(changeMemo(memoId, withShareEnded));
  };
}

function writeToHeldTag(memoId: string, held: HeldTag): AppThunk {
  return async (dispatch, getState, { build }) => {
    const memo = getMemo(getState(), memoId);
    const { shareId } = memo;
    if (!isTagOfMemo(checkWritable(held, build.linkOrigin), memo))
      throw new AppError('differentTag');
    if (!shareId) throw new AppError('shareGone');

    await dispatch(writeLink(held, { kind: 'share', id: shareId }, memo.title));
    await dispatch(
      changeMemo(memoId, current => withShareLinkOnTag(current, shareId)),
    );
  };
}

export function writeShareLink(memoId: string): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    await dispatch(
      holdTagToWrite('share', held => dispatch(writeToHeldTag(memoId, held))),
    );
    speaker.announceSuccess(i18n.t('share.linkWritten'));
  };
}
