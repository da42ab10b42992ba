import { playingLinks } from '@tapeko/data/memos/memoLinks';
import { isTagOfMemo } from '@tapeko/data/tags/intendedTag';
import { targetOf } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { requirePlan } from '@app/features/plans/requirePlan';
import { holdTag } from '@app/features/tags/holdTag';
import { checkWritable } from '@app/features/tags/writeLink';
import { countUsage } from '@app/features/usage/slice';
import { AppError } from '@app/errors';
import ask from '@app/i18n/ask';
import type { HeldTag } from '@app/services/nfc';

import { changeMemo, getMemo } from './library';

function lockHeldTag(id: string, held: HeldTag): AppThunk {
  return async (_dispatch, getState, { build }) => {
    const memo = getMemo(getState(), id);
    const target = targetOf(held, build.linkOrigin);
    const playsMemo = playingLinks(memo).some(link => link === target.link);
    // An earlier try may have locked the tag without reporting it.
    if (playsMemo && target.obstacle === 'readOnly') return;

    checkWritable(held, build.linkOrigin);
    if (!isTagOfMemo(target, memo)) throw new AppError('differentTag');
    if (!playsMemo) throw new AppError('linkMissing');
    await held.lock();
  };
}

export default function lockTag(id: string): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    if (!(await dispatch(requirePlan()))) return;
    if (!(await dispatch(ask('lock')))) return;

    await dispatch(holdTag('lock', held => dispatch(lockHeldTag(id, held))));
    await dispatch(changeMemo(id, memo => ({ ...memo, locked: true })));
    speaker.announceSuccess(i18n.t('memo.lockDone'));
    dispatch(countUsage('tag_locked'));
  };
}
