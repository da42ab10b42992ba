import disk from '@dev/libraryDoubles/fs';
import { latestSound as sound } from '@dev/libraryDoubles/nitroSound';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';
import trackPromise from '@dev/libraryDoubles/trackPromise';

import createCueSounds from './createCueSounds';

jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('@dev/libraryDoubles/nitroSound'),
);

let cues;

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  disk.put('/Tapeko.app/cue_started.wav', 'bundled');
  cues = createCueSounds(log);
});

async function play() {
  const playing = trackPromise(cues.play('started'));
  await jest.advanceTimersByTimeAsync(0);
  return playing;
}

test('a cue resolves only when it is over', async () => {
  const playing = await play();
  expect(playing.state).toBe('pending');

  sound.reachEnd();
  await jest.advanceTimersByTimeAsync(0);

  expect(playing.state).toBe('resolved');
});

test('a cue whose end is never reported is stopped in time', async () => {
  const playing = await play();

  await jest.advanceTimersByTimeAsync(1500);

  expect(playing.state).toBe('resolved');
  expect(sound.isPlaying).toBe(false);
});

test('a cue that cannot be played does not reject', async () => {
  jest.spyOn(sound, 'startPlayer').mockRejectedValue(new Error('In a call'));

  expect((await play()).state).toBe('resolved');
});

onlyOn('ios', () => {
  test('a cue plays from the main bundle', async () => {
    await play();

    expect(disk.text(sound.source)).toBe('bundled');
  });
});

onlyOn('android', () => {
  test('a cue plays from a copy of its asset', async () => {
    await play();

    expect(disk.text(sound.source)).toBe('asset sounds/cue_started.wav');
  });

  test('cues come back after the system emptied the cache', async () => {
    await play();
    sound.reachEnd();
    disk.reset();

    await play();
    await play();

    expect(sound.isPlaying).toBe(true);
  });
});
