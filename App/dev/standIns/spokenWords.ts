import { strFromU8, strToU8 } from 'fflate';

import type { RecorderTick } from '@app/services/audio';

import type { SoundInput, Take } from './recorder';

/** The length of a recording that was not made on this phone. */
export const USUAL_DURATION_MS = 10_000;
const SILENCE_MS = 1000;

/** A microphone whose recordings are text: the words that were spoken. */
type SpokenWords = SoundInput & {
  isOpen(): boolean;
  /** Words spoken while the microphone is closed are lost. */
  speak(words: string, ms?: number): void;
};

type Hearing = {
  words: string[];
  elapsedMs: number;
  onTick(tick: RecorderTick): void;
};

export function createSpokenWords(): SpokenWords {
  const durations = new Map<string, number>();
  let hearing: Hearing | null = null;

  function toTake({ words, elapsedMs }: Hearing): Take {
    const text = words.join(' ') || '(silence)';
    const durationMs = elapsedMs || SILENCE_MS;
    durations.set(text, durationMs);
    return { bytes: strToU8(text), durationMs };
  }

  return {
    async open(onTick) {
      const heard: Hearing = { words: [], elapsedMs: 0, onTick };
      hearing = heard;
      return async () => {
        hearing = null;
        return toTake(heard);
      };
    },
    async measure(bytes) {
      if (bytes.length === 0) throw new Error('The recording is unfinished');
      return durations.get(strFromU8(bytes)) ?? USUAL_DURATION_MS;
    },
    isOpen: () => hearing !== null,
    speak(words, ms = USUAL_DURATION_MS) {
      if (!hearing) return;
      hearing.words.push(words);
      hearing.elapsedMs += ms;
      hearing.onTick({ elapsedMs: hearing.elapsedMs, level: words ? 0.6 : 0 });
    },
  };
}
