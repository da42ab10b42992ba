import { selectMemos } from '@app/features/memos/slice';
import { settingsChanged } from '@app/features/settings/slice';
import type { AppThunk } from '@app/hooks/store';

/** Someone who has just restored memos wants to see them, not the introduction. */
export default function restoreInstead(): AppThunk {
  return async (dispatch, getState, { screens }) => {
    screens.open('Restore');
    await screens.whenClosed('Restore');
    if (selectMemos(getState()).length > 0)
      dispatch(settingsChanged({ onboardingDone: true }));
  };
}
