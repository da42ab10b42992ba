import { useEffect, useRef } from 'react';

import { paragraphsOf } from '@tapeko/data/paragraphs';

import { useAppDispatch } from '@app/redux/hooks';
import useSound from '@app/hooks/useSound';

import speakText, { type Reading } from '../speakText';

type ReadAloud = {
  hasParagraphs: boolean;
  replay(): void;
  skip(paragraphs: number): void;
};

export default function useReadAloud(
  soundId: string,
  reading: Reading,
): ReadAloud {
  const dispatch = useAppDispatch();
  const sound = useSound(soundId);
  const lastIndex = paragraphsOf(reading.text).length - 1;
  // Skipping goes on from where Stop was pressed.
  const heardIndex = useRef(0);

  useEffect(() => {
    // The preface has no number, and comes before paragraph 0.
    if (sound) heardIndex.current = sound.paragraph ?? -1;
  }, [sound]);

  return {
    hasParagraphs: lastIndex > 0,
    replay: () => dispatch(speakText(soundId, reading)),
    skip(paragraphs) {
      const index = Math.max(
        0,
        Math.min(lastIndex, heardIndex.current + paragraphs),
      );
      dispatch(speakText(soundId, reading, index));
    },
  };
}
