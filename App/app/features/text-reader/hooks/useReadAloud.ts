import { useEffect, useRef } from 'react';

import { linesOf, paragraphsOf } from '@tapeko/data/paragraphs';

import { useAppDispatch } from '@app/redux/hooks';
import useSound from '@app/hooks/useSound';

import speakText, { type Reading } from '../speakText';

type ReadAloud = {
  /** Whether the text was written as several paragraphs. */
  isLong: boolean;
  isSpeaking: boolean;
  /** Whether TalkBack or a call cut the speech off partway through the text. */
  canContinue: boolean;
  currentParagraph: number | undefined;
  replay(): void;
  skip(paragraphs: number): void;
};

export default function useReadAloud(
  soundId: string,
  reading: Reading,
): ReadAloud {
  const dispatch = useAppDispatch();
  const sound = useSound(soundId);
  const count = paragraphsOf(reading.text).length;
  // The preface and the title are at -1, and "End of text" is at `count`.
  const position = sound?.paragraph ?? -1;
  // Skipping goes on from where Stop was pressed.
  const lastPosition = useRef(position);

  useEffect(() => {
    if (sound) lastPosition.current = position;
  }, [position, sound]);

  function skip(paragraphs: number): void {
    const target = lastPosition.current + paragraphs;
    dispatch(speakText(soundId, reading, Math.max(0, Math.min(count, target))));
  }

  return {
    isLong: linesOf(reading.text).length > 1,
    isSpeaking: sound?.status === 'playing',
    canContinue: sound?.status === 'paused' && position > 0 && position < count,
    currentParagraph: sound?.paragraph,
    replay: () => dispatch(speakText(soundId, reading)),
    skip,
  };
}
