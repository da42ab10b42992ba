import type { Memo } from '@tapeko/data/memos/memo';
import { paragraphsOf, withoutHeadingMark } from '@tapeko/data/paragraphs';

import type { AppThunk } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';
import { countUsage } from '@app/features/usage/slice';
import { AppError } from '@app/errors';
import type { Sound, SoundPart } from '@app/services/speaker';

import { audioFile } from './audioFiles';
import { dateWarning, memoLanguage } from './describeMemo';

type Options = {
  /** Sentences to speak before the memo. A null is left out. */
  warnings?: (string | null)[];
  /** The memo's id by default, which its own screen listens for. Others use `listSoundId`. */
  soundId?: string;
};

/** The sound id of a memo that is played from a list. */
export function listSoundId(memoId: string): string {
  return `list/${memoId}`;
}

export function isSoundOfMemo(
  sound: Sound | null,
  memoId: string,
): sound is Sound {
  return sound?.id === memoId || sound?.id === listSoundId(memoId);
}

/** Plays the recording or speaks the typed text. Throws if the memo is known to be outdated. */
export default function playMemo(
  memo: Memo,
  { warnings = [], soundId = memo.id }: Options = {},
): AppThunk<void> {
  return (dispatch, getState, { files, i18n, speaker }) => {
    if (memo.isOutdated) throw new AppError('memoOutdated');

    const rate = selectSettings(getState()).speechRate;
    const spokenWarnings = warnings
      .filter(text => text !== null)
      .map(text => ({ text, lang: i18n.language, rate, isWarning: true }));
    const lang = memoLanguage(memo, i18n);
    const content: SoundPart[] = memo.audioPath
      ? [{ audio: audioFile(files, memo.audioPath) }]
      : paragraphsOf(memo.text ?? '').map((words, paragraph) => ({
          text: withoutHeadingMark(words),
          lang,
          rate,
          paragraph,
        }));

    speaker.play(soundId, [...spokenWarnings, ...content]);
    dispatch(countUsage('memo_played'));
  };
}

/** Plays a memo without opening it, after the given warning and any about its date. */
export function playFromList(
  memo: Memo,
  warning: string | null = null,
): AppThunk<void> {
  return (dispatch, _getState, { i18n }) => {
    const warnings = [warning, dateWarning(memo, i18n)];
    dispatch(playMemo(memo, { warnings, soundId: listSoundId(memo.id) }));
  };
}
