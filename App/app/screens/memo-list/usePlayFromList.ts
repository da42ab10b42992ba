import { useState } from 'react';

import type { Memo } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';
import { staleWarning } from '@app/features/family/freshness';
import { listSoundId, playFromList } from '@app/features/memos/playMemo';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';

import usePlayMemo from '../memo/usePlayMemo';

type ListPlayer = { play(memo: Memo): void; error: string | null };

/** Plays a row's memo. The list owns the sound, so opening any memo stops it. */
export default function usePlayFromList(): ListPlayer {
  const action = useAction();
  const playMemo = usePlayMemo(action, playWithWarnings);
  const [soundId, setSoundId] = useState('');
  useSound(soundId, action.showError);

  function play(memo: Memo): void {
    setSoundId(listSoundId(memo.id));
    void playMemo(memo);
  }

  return { play, error: action.error };
}

function playWithWarnings(memo: Memo): AppThunk<void> {
  return (dispatch, getState, { i18n }) =>
    dispatch(playFromList(memo, staleWarning(getState(), i18n)));
}
