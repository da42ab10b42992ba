import { Platform } from 'react-native';
import {
  type AudioSet,
  createSound,
  type RecordBackType,
} from 'react-native-nitro-sound';
import pLimit from 'p-limit';

import type { RecorderService, RecorderTick } from '@app/services/audio';
import type { Logger } from '@app/services/logger';
import { createEmitter } from '@app/services/subscription';

import files from '../files/files';
import measureRecording from './measureRecording';

const MONO_64_KBPS: AudioSet = {
  AudioQuality: 'low',
  AudioSamplingRate: 44_100,
  AudioChannels: 1,
  AudioEncodingBitRate: 64_000,
};
const TICK_INTERVAL_SECONDS = 0.1;
/** When iOS takes the microphone away, the only sign is that the ticks stop. */
const STALL_TIMEOUT_MS = 3000;
const QUIET_ROOM_DB = -60;

type Take = { path: string; elapsedMs: number };

/** iOS release builds sometimes report NaN or nothing. The level is then NaN. */
function toLevel(decibels = NaN): number {
  return Math.min(1, Math.max(0, 1 - decibels / QUIET_ROOM_DB));
}

export default function createRecorder(log: Logger): RecorderService {
  const sound = createSound();
  const tickEvents = createEmitter<RecorderTick>();
  const interruptionEvents = createEmitter();
  const enqueue = pLimit(1);
  let take: Take | null = null;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(interruptionEvents.emit, STALL_TIMEOUT_MS);
  }

  function handleTick({
    currentPosition,
    currentMetering,
  }: RecordBackType): void {
    if (!take) return;
    take.elapsedMs = Math.round(currentPosition);
    restartStallTimer();
    tickEvents.emit({
      elapsedMs: take.elapsedMs,
      level: toLevel(currentMetering),
    });
  }

  async function start(path: string): Promise<void> {
    if (take) throw new Error('The recorder is running already');
    // iOS release builds garble options, so our patch sets the format in Swift.
    const format = Platform.OS === 'ios' ? undefined : MONO_64_KBPS;
    sound.setSubscriptionDuration(TICK_INTERVAL_SECONDS);
    await sound.startRecorder(path, format, true);
    take = { path, elapsedMs: 0 };
    sound.addRecordBackListener(handleTick);
    restartStallTimer();
  }

  async function stop(): Promise<number> {
    if (!take) throw new Error('The recorder is not running');
    const { path, elapsedMs } = take;
    take = null;
    clearTimeout(stallTimer);
    sound.removeRecordBackListener();

    try {
      await sound.stopRecorder();
    } catch (error) {
      // Android fails when no sound has arrived yet, and the file is unplayable.
      if ((await measureRecording(path, log)) === null) {
        await files.remove(path);
        throw error;
      }
      log.warn('The recorder failed to stop, but its file is playable', error);
    }
    return (await measureRecording(path, log)) ?? elapsedMs;
  }

  return {
    start: path => enqueue(start, path),
    stop: () => enqueue(stop),
    measure: path => measureRecording(path, log),
    onTick: tickEvents.subscribe,
    onInterruption: interruptionEvents.subscribe,
  };
}
