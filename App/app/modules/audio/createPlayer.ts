import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import pLimit from 'p-limit';

import type { PlayerService } from '@app/services/audio';
import { createEmitter } from '@app/services/subscription';

import { createTurn, type Turn, waitAtMost } from '../waiting';
import createDownloader from './createDownloader';

const REMOTE_SOURCE = /^https?:/;
const PROGRESS_SECONDS = 0.25;
/** A connection that drops halfway can leave either library waiting forever. */
const REMOTE_DEADLINE_MS = 45_000;
/** When a stream fails on Android, its progress ceases and nothing else tells. */
const STALL_MS = 3000;

type Track = {
  /** Over once a later `play` or `stop` is called. */
  turn: Turn;
  /** Over once the track has played to its end. */
  firstHearing: Turn;
  isPlaying: boolean;
  /** Unknown until the first progress report. */
  durationMs: number | null;
};

export default function createPlayer(): PlayerService {
  const sound = createSound();
  const download = createDownloader();
  const progress = createEmitter<{ positionMs: number; durationMs: number }>();
  const ends = createEmitter();
  const breaks = createEmitter();
  const inOrder = pLimit(1);
  let latestTurn: Turn | undefined;
  let loaded: Track | null = null;
  let speed = 1;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  sound.setSubscriptionDuration(PROGRESS_SECONDS);

  function expectProgress(track: Track): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      if (track.isPlaying && !track.turn.isOver) breaks.emit();
    }, STALL_MS);
  }

  /** Each track gets its own listeners, so a late event finds its turn over. */
  function listenTo(track: Track, isStream: boolean): void {
    sound.addPlayBackListener(({ currentPosition, duration }) => {
      if (track.turn.isOver) return;
      if (isStream) expectProgress(track);
      track.durationMs = duration;
      progress.emit({ positionMs: currentPosition, durationMs: duration });
    });
    sound.addPlaybackEndListener(() => {
      if (track.turn.isOver) return;
      // It stays loaded: iOS reports the end early, and stopping would clip it.
      track.isPlaying = false;
      track.firstHearing.end();
      ends.emit();
    });
  }

  async function unload(): Promise<void> {
    if (!loaded) return;
    loaded = null;
    await sound.stopPlayer().catch(() => {});
  }

  /** Android forgets the speed on each start, and resumes if it is set in a pause. */
  async function applySpeed(): Promise<void> {
    // Some phones refuse other speeds, which is no reason to stop the memo.
    if (loaded?.isPlaying) await sound.setPlaybackSpeed(speed).catch(() => {});
  }

  async function start(track: Track, source: string): Promise<void> {
    if (track.turn.isOver) return;
    loaded = track;
    listenTo(track, REMOTE_SOURCE.test(source));
    await sound.startPlayer(source);
  }

  async function startRemote(track: Track, url: string): Promise<void> {
    const { turn, firstHearing } = track;
    // iOS cannot stream. Its own download ignores the status and cannot be stopped.
    const starting =
      Platform.OS === 'ios'
        ? download(url, Promise.race([turn.over, firstHearing.over])).then(
            path => start(track, path),
          )
        : start(track, url);
    // Later calls must not queue behind a slow server.
    const settled = Promise.race([turn.over, starting]).then(() => true);
    const isInTime = await waitAtMost(REMOTE_DEADLINE_MS, settled);
    if (!isInTime) throw new Error('The recording did not arrive in time');
  }

  async function load(source: string, turn: Turn): Promise<void> {
    const track: Track = {
      turn,
      firstHearing: createTurn(),
      isPlaying: true,
      durationMs: null,
    };
    // iOS leaks a timer when it is started while playing.
    await unload();
    try {
      if (REMOTE_SOURCE.test(source)) await startRemote(track, source);
      else await start(track, source);
    } catch (error) {
      if (turn.isOver) return;
      turn.end();
      await unload();
      throw error;
    }
    if (!turn.isOver) await applySpeed();
  }

  async function pause(): Promise<void> {
    if (!loaded?.isPlaying) return;
    loaded.isPlaying = false;
    await sound.pausePlayer();
  }

  async function resume(): Promise<void> {
    if (!loaded || loaded.isPlaying) return;
    await sound.resumePlayer();
    loaded.isPlaying = true;
    await applySpeed();
  }

  async function seekTo(wantedMs: number): Promise<void> {
    if (!loaded) return;
    const { turn, durationMs } = loaded;
    const positionMs = Math.max(0, Math.min(wantedMs, durationMs ?? Infinity));
    await sound.seekToPlayer(positionMs);
    if (!turn.isOver)
      progress.emit({ positionMs, durationMs: durationMs ?? 0 });
  }

  return {
    play(source) {
      latestTurn?.end();
      latestTurn = createTurn();
      return inOrder(load, source, latestTurn);
    },
    stop() {
      latestTurn?.end();
      return inOrder(unload);
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      return inOrder(applySpeed);
    },
    pause: () => inOrder(pause),
    resume: () => inOrder(resume),
    seekTo: positionMs => inOrder(seekTo, positionMs),
    onProgress: progress.subscribe,
    onEnd: ends.subscribe,
    onBreak: breaks.subscribe,
  };
}
