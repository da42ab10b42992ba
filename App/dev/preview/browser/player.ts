import { type Disk, nameOf } from '@dev/standIns/disk';
import type { PlayerService } from '@app/services/audio';
import { createEmitter } from '@app/services/subscription';

import { previewSwitches, print, switches } from '../state';
import { endlessSounds } from './endlessSounds';

const STREAM = /^https?:/;

export function createPlayer(disk: Disk): PlayerService {
  const progressed = createEmitter<{
    positionMs: number;
    durationMs: number;
  }>();
  const ended = createEmitter();
  const failed = createEmitter();
  // Each source gets its own element, so a late event is known to be stale.
  let current: HTMLAudioElement | null = null;
  let paused = false;
  let speed = 1;

  async function urlOf(source: string): Promise<string> {
    if (STREAM.test(source)) {
      if (switches.get().offline) throw new Error('The phone is offline');
      return source;
    }
    const file = new Blob([await disk.read(source)], { type: 'audio/mp4' });
    return URL.createObjectURL(file);
  }

  async function load(audio: HTMLAudioElement, source: string): Promise<void> {
    audio.crossOrigin = 'anonymous';
    audio.src = await urlOf(source);
    await new Promise((resolve, reject) => {
      audio.addEventListener('loadedmetadata', resolve);
      audio.addEventListener('error', () =>
        reject(new Error(`Cannot play ${source}`)),
      );
    });
    audio.addEventListener('timeupdate', () => {
      if (audio !== current) return;
      progressed.emit({
        positionMs: audio.currentTime * 1000,
        durationMs: audio.duration * 1000,
      });
    });
    audio.addEventListener('ended', () => {
      if (audio === current) finish();
    });
    audio.addEventListener('error', () => {
      if (audio === current) failed.emit();
    });
  }

  function unload(): void {
    if (!current) return;
    current.pause();
    URL.revokeObjectURL(current.src);
    current = null;
    endlessSounds.set({ finishPlayback: null });
  }

  function finish(): void {
    unload();
    ended.emit();
  }

  async function startPlaying(audio: HTMLAudioElement): Promise<void> {
    audio.playbackRate = speed;
    await audio.play().catch((error: DOMException) => {
      // An AbortError only means that a pause or a stop came first.
      if (error.name !== 'AbortError') throw error;
    });
  }

  return {
    async play(source) {
      unload();
      const audio = new Audio();
      current = audio;
      paused = false;
      await load(audio, source).catch(error => {
        if (audio === current) throw error;
      });
      if (audio !== current) return;
      if (previewSwitches.get().endlessSounds) {
        audio.loop = true;
        endlessSounds.set({ finishPlayback: finish });
      }
      if (!paused) await startPlaying(audio);
      const name = STREAM.test(source) ? source : nameOf(source);
      print(`Played: ${name} (${audio.duration.toFixed(1)} s)`);
    },
    async pause() {
      paused = true;
      current?.pause();
    },
    async resume() {
      paused = false;
      if (current?.readyState) await startPlaying(current);
    },
    stop: async () => unload(),
    async seekTo(positionMs) {
      if (current) current.currentTime = positionMs / 1000;
    },
    async setSpeed(newSpeed) {
      speed = newSpeed;
      if (current) current.playbackRate = speed;
    },
    onProgress: progressed.subscribe,
    onEnd: ended.subscribe,
    onError: failed.subscribe,
    // Nothing interrupts a browser's playback.
    onInterruption: createEmitter().subscribe,
  };
}
