import type { AppThunk } from '@app/redux/store';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/slice';

export default function announceSaved(memoId: string): AppThunk<void> {
  return (_dispatch, getState, { i18n, speaker }) => {
    const name = memoName(getMemo(getState(), memoId), i18n);
    speaker.announceSuccess(i18n.t('record.saved', { name }));
  };
}
