import { withDetails } from '@tapeko/data/memos/changes';
import { detailsOf, memoIdOf } from '@tapeko/data/memos/draft';

import type { AppThunk, RootState } from '@app/redux/store';
import { formatDate } from '@app/i18n/formats';
import type { DateOwner } from '@app/routes';

import { storeDraft } from './drafts';
import { getDraft, selectDraft } from './draftsSlice';
import { updateMemo } from './library';
import { getMemo, selectMemo } from './slice';

export function selectUseBy(state: RootState, owner: DateOwner): string | null {
  if ('memoId' in owner) return getMemo(state, owner.memoId).useBy;

  const draft = selectDraft(state, owner.draftId);
  if (!draft) return null;
  return detailsOf(draft, selectMemo(state, memoIdOf(draft))).useBy;
}

/** Sets or removes the use-by date of a memo or a draft. */
export function saveUseBy(owner: DateOwner, useBy: string | null): AppThunk {
  return async (dispatch, getState, { i18n, speaker }) => {
    if ('memoId' in owner) {
      await dispatch(
        updateMemo(owner.memoId, (memo, now) =>
          withDetails(memo, { useBy }, now),
        ),
      );
    } else {
      const { id, details } = getDraft(getState(), owner.draftId);
      await dispatch(storeDraft(id, { details: { ...details, useBy } }));
    }

    // For a draft, "Saved" would sound as if the memo were on its tag.
    const result = 'memoId' in owner ? 'saved' : 'chosen';
    speaker.announceSuccess(
      useBy
        ? i18n.t(`useBy.${result}`, { date: formatDate(useBy, i18n) })
        : i18n.t('useBy.removed'),
    );
  };
}
