import { Platform } from 'react-native';
import {
  type AudioSet,
  createSound,
  type RecordBackType,
} from 'react-native-nitro-sound';
import pLimit from 'p-limit';

import type { RecorderService, RecorderTick } from '@app/services/audio';
import { createEmitter } from '@app/services/subscription';

import files from '../files/files';
import measureRecording from './measureRecording';

const MONO_64_KBPS: AudioSet = {
  AudioQuality: 'low',
  AudioSamplingRate: 44_100,
  AudioChannels: 1,
  AudioEncodingBitRate: 64_000,
};
const TICK_SECONDS = 0.1;
/** When iOS takes the microphone away, the ticks cease and nothing else tells. */
const STALL_MS = 3000;
const QUIET_ROOM_DB = -60;

type Take = { path: string; elapsedMs: number };

function levelOf(decibels = QUIET_ROOM_DB): number {
  // iOS release builds can report numbers that are none.
  if (Number.isNaN(decibels)) return 0;
  return Math.min(1, Math.max(0, 1 - decibels / QUIET_ROOM_DB));
}

export default function createRecorder(): RecorderService {
  const sound = createSound();
  const ticks = createEmitter<RecorderTick>();
  const interruptions = createEmitter();
  const inOrder = pLimit(1);
  let take: Take | null = null;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function expectNextTick(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(interruptions.emit, STALL_MS);
  }

  function handleTick({
    currentPosition,
    currentMetering,
  }: RecordBackType): void {
    if (!take) return;
    take.elapsedMs = Math.round(currentPosition);
    expectNextTick();
    ticks.emit({ elapsedMs: take.elapsedMs, level: levelOf(currentMetering) });
  }

  async function start(path: string): Promise<void> {
    if (take) throw new Error('The recorder is running already');
    // iOS release builds garble options, so our patch fixes the format there.
    const format = Platform.OS === 'ios' ? undefined : MONO_64_KBPS;
    sound.setSubscriptionDuration(TICK_SECONDS);
    await sound.startRecorder(path, format, true);
    take = { path, elapsedMs: 0 };
    sound.addRecordBackListener(handleTick);
    expectNextTick();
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
      if ((await measureRecording(path)) === null) {
        await files.remove(path);
        throw error;
      }
    }
    return (await measureRecording(path)) ?? elapsedMs;
  }

  return {
    start: path => inOrder(start, path),
    stop: () => inOrder(stop),
    measure: measureRecording,
    onTick: ticks.subscribe,
    onInterruption: interruptions.subscribe,
  };
}
