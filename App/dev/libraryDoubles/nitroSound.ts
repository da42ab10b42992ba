import type {
  AudioSet,
  PlaybackEndListener,
  PlayBackListener,
  RecordBackListener,
} from 'react-native-nitro-sound';

import disk from './fs';
import { closedM4a, UNCLOSED_M4A } from './m4a';
import { isIos } from './platform';

/** One instance of react-native-nitro-sound, with each platform's habits. */
class SoundDouble {
  source: string | null = null;
  isSounding = false;
  speed = 1;
  positionMs = 0;
  leakedTimers = 0;
  /** Every source that began to sound. */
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

  async startPlayer(source: string): Promise<void> {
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
  }

  async stopPlayer(): Promise<void> {
    this.stream?.fail(new Error('Player start was superseded'));
    this.source = null;
    this.isSounding = false;
  }

  async pausePlayer(): Promise<void> {
    this.requirePlayer();
    this.isSounding = false;
  }

  async resumePlayer(): Promise<void> {
    this.requirePlayer();
    if (isIos && this.isSounding) this.leakedTimers += 1;
    this.isSounding = true;
  }

  async seekToPlayer(positionMs: number): Promise<void> {
    this.requirePlayer();
    this.positionMs = positionMs;
  }

  async setPlaybackSpeed(speed: number): Promise<void> {
    if (!isIos) await this.resumePlayer();
    this.speed = speed;
  }

  /** The microphone has now been open for this long. */
  tick(elapsedMs: number, decibels = -160): void {
    this.recordedMs = elapsedMs;
    this.onTick?.({
      currentPosition: elapsedMs,
      currentMetering: this.recording?.isMetered ? decibels : 0,
    });
  }

  reachEnd(): void {
    this.isSounding = false;
    this.onEnd?.({ currentPosition: 0, duration: 0 });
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
