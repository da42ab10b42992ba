import type { PlayerService } from '@app/services/audio';
import { createEmitter } from '@app/services/subscription';

import type { Print } from './output';

export type Sound = { words: string; durationMs: number };

export type Playback = Sound & {
  positionMs: number;
  paused: boolean;
  speed: number;
};

/** A player in which time passes only when a test says so. */
type SilentPlayer = {
  service: PlayerService;
  /** Null while nothing is loaded. */
  playback(): Playback | null;
  playFor(ms: number): void;
  interrupt(): void;
};

export function createSilentPlayer(
  load: (source: string) => Promise<Sound>,
  print: Print,
): SilentPlayer {
  const progressed = createEmitter<{
    positionMs: number;
    durationMs: number;
  }>();
  const ended = createEmitter();
  const interrupted = createEmitter();
  let loading: Promise<Sound> | null = null;
  let sound: Sound | null = null;
  let positionMs = 0;
  let paused = false;
  let speed = 1;

  function unload(): void {
    loading = null;
    sound = null;
    positionMs = 0;
    paused = false;
  }

  function moveTo(ms: number): void {
    positionMs = Math.max(0, Math.min(ms, sound?.durationMs ?? ms));
    if (sound) progressed.emit({ positionMs, durationMs: sound.durationMs });
  }

  return {
    service: {
      async play(source) {
        unload();
        const thisLoad = load(source);
        loading = thisLoad;
        try {
          const loaded = await thisLoad;
          if (loading !== thisLoad) return;
          sound = loaded;
          print(`Played: ${loaded.words}`);
        } catch (error) {
          if (loading === thisLoad) throw error;
        }
      },
      async pause() {
        paused = true;
      },
      async resume() {
        paused = false;
      },
      stop: async () => unload(),
      seekTo: async ms => moveTo(ms),
      async setSpeed(newSpeed) {
        speed = newSpeed;
      },
      onProgress: progressed.subscribe,
      onEnd: ended.subscribe,
      // Each source is loaded whole, so playback cannot fail halfway.
      onError: createEmitter().subscribe,
      onInterruption: interrupted.subscribe,
    },
    interrupt() {
      paused = true;
      interrupted.emit();
    },
    playback: () => sound && { ...sound, positionMs, paused, speed },
    playFor(ms) {
      if (!sound || paused) return;
      const { durationMs } = sound;
      moveTo(positionMs + ms * speed);
      if (positionMs < durationMs) return;
      unload();
      ended.emit();
    },
  };
}
