import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { dateWarning } from '@app/features/memos/describeMemo';
import { listSoundId } from '@app/features/memos/playMemo';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';

import usePlayMemo from '../memo/usePlayMemo';

type ListPlayer = { play(memo: Memo): void; error: string | null };

/** Plays a row's memo. The list owns the sound, so opening any memo stops it. */
export default function usePlayFromList(): ListPlayer {
  const { i18n } = useTranslation();
  const action = useAction();
  const playMemo = usePlayMemo(action);
  const [soundId, setSoundId] = useState('');
  useSound(soundId, action.showError);

  function play(memo: Memo): void {
    const options = {
      warnings: [dateWarning(memo, i18n)],
      soundId: listSoundId(memo.id),
    };
    setSoundId(options.soundId);
    void playMemo(memo, options);
  }

  return { play, error: action.error };
}
