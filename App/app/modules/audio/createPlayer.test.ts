import disk from '@dev/libraryDoubles/fs';
import { latestSound as sound } from '@dev/libraryDoubles/nitroSound';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';

import createPlayer from './createPlayer';

jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('@dev/libraryDoubles/nitroSound'),
);

const pills = '/documents/pills.m4a';
const drops = '/documents/drops.m4a';
let player, events;

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  disk.put(pills, 'audio');
  disk.put(drops, 'audio');
  player = createPlayer(log);
  events = [];
  player.onProgress(progress => events.push(progress));
  player.onEnd(() => events.push('end'));
});

test('a memo reports its progress, then its end', async () => {
  await player.play(pills);

  sound.onProgress({ currentPosition: 250, duration: 8000 });
  sound.reachEnd();

  expect(events).toEqual([{ positionMs: 250, durationMs: 8000 }, 'end']);
});

test('a missing file is refused, and the memo before it falls silent', async () => {
  await player.play(pills);

  await expect(player.play('/documents/gone.m4a')).rejects.toThrow();
  expect(sound.isPlaying).toBe(false);
});

test('of two quick plays only the later one sounds', async () => {
  await Promise.all([player.play(pills), player.play(drops)]);

  expect(sound.played).toEqual([drops]);
});

test('calls that are not awaited take effect in order', async () => {
  player.play(pills);
  player.seekTo(3000);
  await player.pause();

  expect(sound).toMatchObject({
    source: pills,
    positionMs: 3000,
    isPlaying: false,
  });
});

test('playing or resuming while a memo sounds leaks no timer', async () => {
  await player.play(pills);

  await player.play(drops);
  await player.resume();

  expect(sound.leakedTimers).toBe(0);
});

test('late events of the last memo are not taken for the new one’s', async () => {
  await player.play(pills);
  const { onProgress, onEnd } = sound;
  await player.play(drops);

  onProgress({ currentPosition: 8000, duration: 8000 });
  onEnd({ currentPosition: 8000, duration: 8000 });

  expect(events).toEqual([]);
});

test('no event follows the call to stop', async () => {
  await player.play(pills);

  player.stop();
  sound.reachEnd();

  expect(events).toEqual([]);
});

test('an end reported early does not clip the last word', async () => {
  await player.play(pills);

  sound.onEnd({ currentPosition: 8000, duration: 8000 });
  await jest.runAllTimersAsync();

  expect(sound.isPlaying).toBe(true);
});

test('stop never rejects', async () => {
  await player.play(pills);
  jest.spyOn(sound, 'stopPlayer').mockRejectedValue(new Error('released'));

  await expect(player.stop()).resolves.toBeUndefined();
});

test.each(['pause', 'resume', 'seekTo', 'setSpeed'])(
  '%s with nothing loaded is harmless',
  async method => {
    await expect(player[method](1)).resolves.toBeUndefined();
  },
);

test('the speed holds for every later memo', async () => {
  await player.setSpeed(1.25);

  await player.play(pills);
  await player.play(drops);

  expect(sound.speed).toBe(1.25);
});

describe('while paused', () => {
  beforeEach(async () => {
    await player.play(pills);
    sound.onProgress({ currentPosition: 5000, duration: 8000 });
    await player.pause();
  });

  test('a new speed does not start the memo', async () => {
    await player.setSpeed(0.75);

    expect(sound.isPlaying).toBe(false);
  });

  test('a new speed applies on resuming', async () => {
    await player.setSpeed(0.75);

    await player.resume();

    expect(sound).toMatchObject({ isPlaying: true, speed: 0.75 });
  });

  test('a seek reports the new position', async () => {
    await player.seekTo(2000);

    expect(events.at(-1)).toEqual({ positionMs: 2000, durationMs: 8000 });
  });

  test.each([
    [-5000, 0],
    [20_000, 8000],
  ])('a seek to %i ms stays within the memo', async (wantedMs, positionMs) => {
    await player.seekTo(wantedMs);

    expect(sound.positionMs).toBe(positionMs);
  });
});

onlyOn('ios', () => {
  describe('when the system interrupts a memo', () => {
    beforeEach(async () => {
      player.onInterruption(() => events.push('interruption'));
      await player.play(pills);
      sound.interruptAt(3000, 8000);
    });

    test('the player reports an interruption and no end', () => {
      expect(events).toEqual(['interruption']);
    });

    test('resuming goes on from the same position', async () => {
      await player.resume();

      expect(sound).toMatchObject({ isPlaying: true, positionMs: 3000 });
    });
  });
});
