import { useNavigation } from '@react-navigation/native';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { fetchRecordingNow } from '@app/features/family/sync';
import playMemo from '@app/features/memos/playMemo';
import { getMemo } from '@app/features/memos/slice';
import type { Action } from '@app/hooks/useAction';
import { useServices } from '@app/services/context';

/** Plays a memo, and first fetches its recording if the family has changed it. */
export default function usePlayMemo(
  { run, showError }: Action,
  play: (memo: Memo) => AppThunk<void> = playMemo,
): (memo: Memo) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { logger, speaker } = useServices();

  /** Resolves false if the download failed, or the user has left or played something else. */
  async function fetchRecording(memoId: string): Promise<boolean> {
    speaker.stop();
    const signal = speaker.getSignal();
    const isWanted = (): boolean => !signal.aborted && navigation.isFocused();
    try {
      await dispatch(fetchRecordingNow(memoId));
      return isWanted();
    } catch (error) {
      // A late error would seem to be about the memo that is playing now.
      if (isWanted()) showError(error);
      else logger('memos').warn('A recording was not fetched', error);
      return false;
    }
  }

  return async ({ id, isOutdated }) => {
    if (isOutdated && !(await fetchRecording(id))) return;
    // The memo is read again, because it can change during the download.
    await run(async (_dispatch, getState) =>
      dispatch(play(getMemo(getState(), id))),
    );
  };
}
