import type { Memo } from '@tapeko/data/memos/memo';

import type { AppThunk } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';
import { countUsage } from '@app/features/usage/slice';
import type { SoundPart } from '@app/services/speaker';

import { audioFile } from './audioFiles';

/** Plays the recording or speaks the typed text, after a warning if there is one. */
export default function playMemo(
  memo: Memo,
  warning: string | null = null,
  soundId = memo.id,
): AppThunk<void> {
  return (dispatch, getState, { files, i18n, speaker }) => {
    const voice = {
      lang: i18n.language,
      rate: selectSettings(getState()).speechRate,
    };
    const content: SoundPart = memo.audioPath
      ? { audio: audioFile(files, memo.audioPath) }
      : { text: memo.text ?? '', ...voice };

    speaker.play(
      soundId,
      warning
        ? [{ text: warning, isWarning: true, ...voice }, content]
        : [content],
    );
    dispatch(countUsage('memo_played'));
  };
}
