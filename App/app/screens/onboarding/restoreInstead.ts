import type { AppThunk } from '@app/redux/store';
import { selectMemos } from '@app/features/memos/slice';
import { settingsChanged } from '@app/features/settings/slice';

/** Someone who has just restored memos wants to see them, not the introduction. */
export default function restoreInstead(): AppThunk {
  return async (dispatch, getState, { router }) => {
    router.open('Restore');
    await router.whenClosed('Restore');
    if (selectMemos(getState()).length > 0)
      dispatch(settingsChanged({ onboardingDone: true }));
  };
}
