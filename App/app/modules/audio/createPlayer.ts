import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import pLimit from 'p-limit';

import type { PlayerService } from '@app/services/audio';
import type { Logger } from '@app/services/logger';
import { createEmitter } from '@app/services/subscription';

import { waitFor } from '../waiting';
import createDownloader, { type Download } from './createDownloader';

const PROGRESS_INTERVAL_SECONDS = 0.25;
/** Android can wait forever for a stream whose connection has dropped. */
const STREAM_CONNECT_TIMEOUT_MS = 45_000;
/** When a stream fails on Android, the only sign is that progress events stop. */
const STREAM_STALL_TIMEOUT_MS = 3000;

type Track = {
  /** Aborted by the next `play` or `stop`. */
  signal: AbortSignal;
  isPlaying: boolean;
  isStream: boolean;
  download?: Download;
  /** Unknown until the first progress event. */
  durationMs?: number;
};

type Progress = { positionMs: number; durationMs: number };

export default function createPlayer(log: Logger): PlayerService {
  const sound = createSound();
  const downloader = createDownloader(log);
  const progressEvents = createEmitter<Progress>();
  const endEvents = createEmitter();
  const interruptionEvents = createEmitter();
  const errorEvents = createEmitter();
  const enqueue = pLimit(1);
  let latestPlay = new AbortController();
  let loadedTrack: Track | null = null;
  let speed = 1;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  async function play(source: string, signal: AbortSignal): Promise<void> {
    // iOS leaks a timer if the player is started while it plays.
    await unload();
    if (signal.aborted) return;

    const isRemote = /^https?:/.test(source);
    const isStream = isRemote && Platform.OS === 'android';
    const track: Track = { signal, isPlaying: true, isStream };
    loadedTrack = track;
    addListeners(track);

    try {
      if (isStream) await startStream(source, signal);
      else if (isRemote) await downloadAndStart(source, track);
      else await sound.startPlayer(source);
    } catch (error) {
      await unload();
      if (!signal.aborted) throw error;
      log.warn('A recording failed to start after it was stopped', error);
    }
    if (!signal.aborted) await applySpeed();
  }

  async function startStream(url: string, signal: AbortSignal): Promise<void> {
    // An abort ends the wait, so later calls do not queue behind a slow server.
    const startedUrl = await waitFor(sound.startPlayer(url), {
      timeoutMs: STREAM_CONNECT_TIMEOUT_MS,
      signal,
    });
    if (!startedUrl && !signal.aborted) throw new Error('The stream timed out');
  }

  /** The library's own download on iOS ignores the HTTP status and cannot be stopped. */
  async function downloadAndStart(url: string, track: Track): Promise<void> {
    const { signal } = track;
    track.download = downloader.start(url);
    await waitFor(track.download.finished, { signal });
    if (!signal.aborted) await sound.startPlayer(track.download.path);
  }

  /** Each track gets new listeners, so that late events of an earlier one are ignored. */
  function addListeners(track: Track): void {
    sound.addPlayBackListener(({ currentPosition, duration }) => {
      if (track.signal.aborted) return;
      if (track.isStream) restartStallTimer(track);
      track.durationMs = duration;
      progressEvents.emit({
        positionMs: currentPosition,
        durationMs: duration,
      });
    });

    sound.addPlaybackEndListener(({ currentPosition, duration }) => {
      if (track.signal.aborted) return;
      track.isPlaying = false;
      // iOS sends this event for a call or Siri too. Our patch adds the true position.
      if (currentPosition < duration) {
        interruptionEvents.emit();
        return;
      }
      // The track stays loaded: iOS reports the end early, and stopping would clip it.
      void track.download?.discard();
      endEvents.emit();
    });
  }

  function restartStallTimer(track: Track): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      if (track.isPlaying && !track.signal.aborted) errorEvents.emit();
    }, STREAM_STALL_TIMEOUT_MS);
  }

  async function unload(): Promise<void> {
    if (!loadedTrack) return;
    void loadedTrack.download?.discard();
    loadedTrack = null;
    try {
      await sound.stopPlayer();
    } catch (error) {
      // The library releases its player even when it rejects.
      log.warn('Could not stop the player cleanly', error);
    }
  }

  /** Android forgets the speed on each start, and resumes if it is set while paused. */
  async function applySpeed(): Promise<void> {
    if (!loadedTrack?.isPlaying) return;
    try {
      await sound.setPlaybackSpeed(speed);
    } catch (error) {
      // Some phones refuse other speeds. The memo then plays at normal speed.
      log.warn('Could not set the playback speed', error);
    }
  }

  async function pause(): Promise<void> {
    if (!loadedTrack?.isPlaying) return;
    loadedTrack.isPlaying = false;
    await sound.pausePlayer();
  }

  async function resume(): Promise<void> {
    if (!loadedTrack || loadedTrack.isPlaying) return;
    await sound.resumePlayer();
    loadedTrack.isPlaying = true;
    await applySpeed();
  }

  async function seekTo(targetMs: number): Promise<void> {
    if (!loadedTrack) return;
    const { signal, durationMs } = loadedTrack;
    const positionMs = Math.max(0, Math.min(targetMs, durationMs ?? Infinity));
    await sound.seekToPlayer(positionMs);
    if (signal.aborted) return;
    // The library reports no progress while paused.
    progressEvents.emit({ positionMs, durationMs: durationMs ?? 0 });
  }

  return {
    play(source) {
      latestPlay.abort();
      latestPlay = new AbortController();
      return enqueue(play, source, latestPlay.signal);
    },
    stop() {
      latestPlay.abort();
      return enqueue(unload);
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      return enqueue(applySpeed);
    },
    pause: () => enqueue(pause),
    resume: () => enqueue(resume),
    seekTo: positionMs => enqueue(seekTo, positionMs),
    onProgress: progressEvents.subscribe,
    onEnd: endEvents.subscribe,
    onInterruption: interruptionEvents.subscribe,
    onError: errorEvents.subscribe,
  };
}
