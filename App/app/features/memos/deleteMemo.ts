import { subDays } from 'date-fns/subDays';

import { deleted, erased, undeleted } from '@tapeko/data/memos/changes';
import { hasContent } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';
import ask from '@app/i18n/ask';

import { copiesWarning, memoName } from './describeMemo';
import { changeMemo, commitMemos, getMemo } from './library';
import { memoDeleted, selectRecentlyDeleted } from './slice';

const KEPT_DAYS = 30;

export function deleteMemo(id: string): AppThunk {
  return async (dispatch, getState, { i18n, speaker }) => {
    const memo = getMemo(getState(), id);
    const name = memoName(memo, i18n);
    const warning = copiesWarning(memo, i18n);
    const question = memo.shareKey ? 'deleteShared' : 'delete';
    if (!(await dispatch(ask(question, { name, warning })))) return;

    await dispatch(changeMemo(id, deleted));
    dispatch(memoDeleted(id));
    speaker.announce(i18n.t('deleted.done', { name }));
  };
}

export function undeleteMemo(id: string): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    const memo = await dispatch(
      changeMemo(id, current =>
        hasContent(current) ? undeleted(current) : current,
      ),
    );
    speaker.announceSuccess(
      i18n.t('deleted.broughtBack', { name: memoName(memo, i18n) }),
    );
  };
}

function eraseDeleted(isDue: (deletedAt: string) => boolean): AppThunk {
  return (dispatch, getState, { queues }) =>
    queues.memos(async () => {
      const due = selectRecentlyDeleted(getState()).filter(
        ({ deletedAt }) => deletedAt && isDue(deletedAt),
      );
      if (due.length > 0) await dispatch(commitMemos(due.map(erased)));
    });
}

export function eraseLongDeleted(): AppThunk {
  const limit = subDays(new Date(), KEPT_DAYS).toISOString();
  return eraseDeleted(deletedAt => deletedAt < limit);
}

export function eraseAllDeleted(): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    if (!(await dispatch(ask('eraseAll')))) return;
    await dispatch(eraseDeleted(() => true));
    speaker.announce(i18n.t('deleted.erased'));
  };
}
