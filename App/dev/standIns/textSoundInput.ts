import { strFromU8, strToU8 } from 'fflate';

import type { RecorderTick } from '@app/services/audio';

import type { SoundInput, Take } from './recorder';

/** The length of a recording that was not made on this phone. */
export const DEFAULT_DURATION_MS = 10_000;
const SPEECH_LEVEL = 0.6;

/** A microphone whose recordings are text: the words that were spoken. */
type TextSoundInput = SoundInput & {
  isOpen(): boolean;
  /** Words spoken while the microphone is closed are lost. */
  speak(words: string, ms?: number, level?: number): void;
};

type OpenRecording = {
  words: string[];
  openedAt: number;
  elapsedMs: number;
  onTick(tick: RecorderTick): void;
};

export function createTextSoundInput(): TextSoundInput {
  const durations = new Map<string, number>();
  let current: OpenRecording | null = null;

  function toTake({ words, openedAt, elapsedMs }: OpenRecording): Take {
    const text = words.join(' ') || '(silence)';
    const durationMs = elapsedMs || Date.now() - openedAt;
    durations.set(text, durationMs);
    return { bytes: strToU8(text), durationMs };
  }

  return {
    async open(onTick) {
      const recording: OpenRecording = {
        words: [],
        openedAt: Date.now(),
        elapsedMs: 0,
        onTick,
      };
      current = recording;
      return async () => {
        current = null;
        return toTake(recording);
      };
    },
    async measure(bytes) {
      if (bytes.length === 0) throw new Error('The recording is unfinished');
      return durations.get(strFromU8(bytes)) ?? DEFAULT_DURATION_MS;
    },
    isOpen: () => current !== null,
    speak(words, ms = DEFAULT_DURATION_MS, level = words ? SPEECH_LEVEL : 0) {
      if (!current) return;
      current.words.push(words);
      current.elapsedMs += ms;
      current.onTick({ elapsedMs: current.elapsedMs, level });
    },
  };
}
