import disk from '@dev/libraryDoubles/fs';
import { closedM4a } from '@dev/libraryDoubles/m4a';
import { latestSound as sound } from '@dev/libraryDoubles/nitroSound';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';

import createRecorder from './createRecorder';

jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('@dev/libraryDoubles/nitroSound'),
);

const path = '/documents/take.m4a';
let recorder, onTick, onInterruption;

beforeEach(async () => {
  jest.useFakeTimers();
  disk.reset();
  recorder = createRecorder(log);
  onTick = jest.fn();
  onInterruption = jest.fn();
  recorder.onTick(onTick);
  recorder.onInterruption(onInterruption);
  await recorder.start(path);
});

test('the length of a take is that of its file, not of the last tick', async () => {
  sound.tick(9900);
  sound.recordedMs = 9960;

  expect(await recorder.stop()).toBe(9960);
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
  [12, 1],
  [NaN, NaN],
])('%d dB is level %d', (decibels, level) => {
  sound.tick(100.4, decibels);

  expect(onTick).toHaveBeenCalledWith({ elapsedMs: 100, level });
});

test('a second start is refused and the take goes on', async () => {
  await expect(recorder.start('/documents/other.m4a')).rejects.toThrow();
  expect(sound.recording.path).toBe(path);
});

test('a playable take is kept even if stopping reports an error', async () => {
  disk.put(path, closedM4a(4000));
  jest.spyOn(sound, 'stopRecorder').mockRejectedValue(new Error('released'));

  expect(await recorder.stop()).toBe(4000);
});

describe('interruptions', () => {
  test('ticks that cease interrupt the take', () => {
    sound.tick(2000);

    jest.advanceTimersByTime(3000);

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('slow ticks do not interrupt the take', () => {
    jest.advanceTimersByTime(2500);
    sound.tick(2500);
    jest.advanceTimersByTime(2500);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('an interrupted take is kept', async () => {
    sound.tick(2000);
    jest.advanceTimersByTime(3000);

    await recorder.stop();

    expect(await recorder.measure(path)).toBe(2000);
  });
});

describe('after a take', () => {
  beforeEach(async () => {
    sound.tick(2000);
    await recorder.stop();
  });

  test('another stop is refused instead of answering for the last take', async () => {
    await expect(recorder.stop()).rejects.toThrow('not running');
  });

  test('nothing counts as an interruption', () => {
    jest.runAllTimers();

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('a failed start leaves the microphone free', async () => {
    await expect(recorder.start('/missing/next.m4a')).rejects.toThrow();

    await recorder.start('/documents/next.m4a');

    expect(sound.recording.path).toBe('/documents/next.m4a');
  });
});

onlyOn('ios', () => {
  test('no options cross to native code, where a release build garbles them', () => {
    expect(sound.recording.format).toBeUndefined();
  });
});

onlyOn('android', () => {
  test('takes are mono at 64 kbps', () => {
    expect(sound.recording.format).toMatchObject({
      AudioChannels: 1,
      AudioEncodingBitRate: 64_000,
    });
  });

  test('a take stopped before any sound arrived is refused and removed', async () => {
    await expect(recorder.stop()).rejects.toThrow();
    expect(disk.filePaths()).toEqual([]);
  });

  test('the ticks that outlive a failed stop reach nobody', async () => {
    await expect(recorder.stop()).rejects.toThrow();

    sound.tick(100);

    expect(onTick).not.toHaveBeenCalled();
  });
});
