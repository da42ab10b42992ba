import type {
  AudioSet,
  PlaybackEndListener,
  PlayBackListener,
  RecordBackListener,
} from 'react-native-nitro-sound';

import disk from './fs';
import { closedM4a, UNCLOSED_M4A } from './m4a';
import { isIos } from './platform';

/** One instance of react-native-nitro-sound, with each platform's quirks. */
class SoundDouble {
  source: string | null = null;
  isPlaying = false;
  speed = 1;
  positionMs = 0;
  leakedTimers = 0;
  /** Every source that started playing. */
  played: string[] = [];
  /** Android: the stream that is still connecting. */
  stream?: { connect(): void; fail(error: Error): void };
  recording?: { path: string; format?: AudioSet; isMetered: boolean };
  recordedMs = 0;
  onProgress?: PlayBackListener;
  onEnd?: PlaybackEndListener;
  onTick?: RecordBackListener;

  setSubscriptionDuration(): void {}

  addPlayBackListener(listener: PlayBackListener): void {
    this.onProgress = listener;
  }

  addPlaybackEndListener(listener: PlaybackEndListener): void {
    this.onEnd = listener;
  }

  addRecordBackListener(listener: RecordBackListener): void {
    this.onTick = listener;
  }

  removeRecordBackListener(): void {
    this.onTick = undefined;
  }

  async startRecorder(
    path: string,
    format?: AudioSet,
    isMetered = false,
  ): Promise<void> {
    if (!disk.exists(path.replace(/\/[^/]*$/, '')))
      throw new Error('No such folder');
    disk.put(path, UNCLOSED_M4A);
    this.recording = { path, format, isMetered };
    this.recordedMs = 0;
  }

  async stopRecorder(): Promise<void> {
    const { recording } = this;
    this.recording = undefined;
    if (!recording) return;
    if (!isIos && this.recordedMs === 0) throw new Error('stop failed');
    disk.put(recording.path, closedM4a(this.recordedMs));
  }

  async startPlayer(source: string): Promise<string> {
    if (source.startsWith('http')) {
      await new Promise<void>((connect, fail) => {
        this.stream = { connect, fail };
      });
    } else if (!disk.exists(source)) {
      throw new Error('No such file');
    }
    if (!isIos) this.speed = 1;
    this.source = source;
    this.played.push(source);
    await this.resumePlayer();
    return source;
  }

  async stopPlayer(): Promise<void> {
    this.stream?.fail(new Error('Player start was superseded'));
    this.source = null;
    this.isPlaying = false;
  }

  async pausePlayer(): Promise<void> {
    this.requirePlayer();
    this.isPlaying = false;
  }

  async resumePlayer(): Promise<void> {
    this.requirePlayer();
    if (isIos && this.isPlaying) this.leakedTimers += 1;
    this.isPlaying = true;
  }

  async seekToPlayer(positionMs: number): Promise<void> {
    this.requirePlayer();
    this.positionMs = positionMs;
  }

  async setPlaybackSpeed(speed: number): Promise<void> {
    if (!isIos) await this.resumePlayer();
    this.speed = speed;
  }

  /** Sends a recorder tick for this much time since the start. */
  tick(elapsedMs: number, decibels = -160): void {
    this.recordedMs = elapsedMs;
    this.onTick?.({
      currentPosition: elapsedMs,
      currentMetering: this.recording?.isMetered ? decibels : 0,
    });
  }

  reachEnd(): void {
    this.isPlaying = false;
    this.onEnd?.({ currentPosition: 0, duration: 0 });
  }

  /** iOS pauses the player, as for a call. The patched library reports an early end. */
  interruptAt(positionMs: number, durationMs: number): void {
    this.isPlaying = false;
    this.positionMs = positionMs;
    this.onEnd?.({ currentPosition: positionMs, duration: durationMs });
  }

  private requirePlayer(): void {
    if (!this.source) throw new Error('No player instance');
  }
}

export let latestSound: SoundDouble;
/** Every instance so far. A test may empty it. */
export const sounds: SoundDouble[] = [];

export function createSound(): SoundDouble {
  latestSound = new SoundDouble();
  sounds.push(latestSound);
  return latestSound;
}
