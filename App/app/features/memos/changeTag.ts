import { withNextTag } from '@tapeko/data/memos/changes';
import { isFreeTag, isTagOfMemo } from '@tapeko/data/tags/intendedTag';

import type { AppThunk } from '@app/redux/store';
import { requirePlan } from '@app/features/plans/requirePlan';
import {
  checkWritable,
  claimFor,
  holdTagToWrite,
  writeLink,
} from '@app/features/tags/writeLink';
import { AppError } from '@app/errors';
import ask from '@app/i18n/ask';
import type { HeldTag } from '@app/services/nfc';

import { copiesWarning } from './describeMemo';
import { changeMemo, getMemo } from './library';

/** The token is stored first, so that a scan can finish the change after a crash. */
function writeFreshToken(
  id: string,
  reason: 'move' | 'renew',
  held: HeldTag,
): AppThunk {
  return async (dispatch, getState, { build }) => {
    const memo = getMemo(getState(), id);
    const target = checkWritable(held, build.linkOrigin);
    if (reason === 'move' && !isFreeTag(target, memo.nextTag))
      throw new AppError('notBlank');
    if (reason === 'renew' && !isTagOfMemo(target, memo))
      throw new AppError('differentTag');

    const nextTag = { ...claimFor(target, memo.nextTag), reason };
    await dispatch(changeMemo(id, current => ({ ...current, nextTag })));
    await dispatch(
      writeLink(held, { kind: 'memo', id: nextTag.tagToken }, memo.title),
    );
    await dispatch(changeMemo(id, withNextTag));
  };
}

export function moveToNewTag(id: string): AppThunk {
  return async (dispatch, getState, { i18n, speaker }) => {
    if (!(await dispatch(requirePlan()))) return;
    const warning = copiesWarning(getMemo(getState(), id), i18n);
    if (!(await dispatch(ask('move', { warning })))) return;

    await dispatch(
      holdTagToWrite('blank', held =>
        dispatch(writeFreshToken(id, 'move', held)),
      ),
    );
    speaker.announceSuccess(i18n.t('memo.moved'));
  };
}

/** Gives the memo's tag a fresh token, so that copies sent nearby fall silent. */
export function renewTag(id: string): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    await dispatch(
      holdTagToWrite('renew', held =>
        dispatch(writeFreshToken(id, 'renew', held)),
      ),
    );
    speaker.announceSuccess(i18n.t('memo.tagRenewed'));
  };
}
