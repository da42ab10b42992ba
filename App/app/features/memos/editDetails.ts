import { type MemoDetails, withDetails } from '@tapeko/data/memos/changes';

import type { AppThunk } from '@app/redux/store';

import { changeMemo } from './library';

export default function editDetails(
  id: string,
  details: Partial<MemoDetails>,
): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    await dispatch(
      changeMemo(id, (memo, now) => withDetails(memo, details, now)),
    );
    speaker.announceSuccess(i18n.t('common.saved'));
  };
}
