import { withDetails } from '@tapeko/data/memos/changes';
import type { MemoDetails } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';

import { updateMemo } from './library';

export default function editDetails(
  id: string,
  details: Partial<MemoDetails>,
): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    await dispatch(
      updateMemo(id, (memo, now) => withDetails(memo, details, now)),
    );
    speaker.announceSuccess(i18n.t('common.saved'));
  };
}
