import disk from '@dev/libraryDoubles/fs';
import { latestSound as sound } from '@dev/libraryDoubles/nitroSound';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';
import trackPromise from '@dev/libraryDoubles/trackPromise';

import createPlayer from './createPlayer';

jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('@dev/libraryDoubles/nitroSound'),
);

const url = 'https://tapeko.example/media/abc';
const settle = () => jest.advanceTimersByTimeAsync(0);
let player, playing;

beforeEach(async () => {
  jest.useFakeTimers();
  disk.reset();
  player = createPlayer(log);
  playing = trackPromise(player.play(url));
  await settle();
});

test('a memo on the phone does not wait behind a slow server', async () => {
  disk.put('/documents/pills.m4a', 'audio');

  await player.play('/documents/pills.m4a');

  expect(sound.played).toEqual(['/documents/pills.m4a']);
});

test('a play that stop overtook resolves', async () => {
  await player.stop();

  expect(playing.state).toBe('resolved');
});

test('a server that never answers makes the play fail', async () => {
  await jest.advanceTimersByTimeAsync(45_000);

  expect(playing.state).toBe('rejected');
});

onlyOn('android', () => {
  test('a shared memo streams, with no copy on the phone', async () => {
    sound.stream.connect();
    await settle();

    expect(sound.played).toEqual([url]);
    expect(disk.filePaths()).toEqual([]);
  });

  test('a stream that cannot be opened makes the play fail', async () => {
    sound.stream.fail(new Error('MediaPlayer error'));
    await settle();

    expect(playing.state).toBe('rejected');
  });

  describe('a stream whose progress stops', () => {
    let onError;

    beforeEach(async () => {
      onError = jest.fn();
      player.onError(onError);
      sound.stream.connect();
      await settle();
      sound.onProgress({ currentPosition: 1000, duration: 8000 });
    });

    test('reports an error', () => {
      jest.runAllTimers();

      expect(onError).toHaveBeenCalledTimes(1);
    });

    test.each([
      ['paused', () => player.pause()],
      ['stopped', () => player.stop()],
      ['over', () => sound.reachEnd()],
    ])('reports no error if it is %s', async (_state, halt) => {
      await halt();

      jest.runAllTimers();

      expect(onError).not.toHaveBeenCalled();
    });
  });
});

onlyOn('ios', () => {
  async function answer(status) {
    disk.downloads[0].answer(status);
    await settle();
  }

  test('a shared memo plays from a downloaded copy', async () => {
    await answer(200);

    expect(disk.text(sound.source)).toBe('audio');
  });

  test('a slow download plays, however long it takes', async () => {
    for (let second = 0; second < 120; second += 1) {
      disk.downloads[0].receiveBytes();
      await jest.advanceTimersByTimeAsync(1000);
    }

    await answer(200);

    expect(sound.isPlaying).toBe(true);
  });

  test('a download that stalls halfway makes the play fail', async () => {
    disk.downloads[0].receiveBytes();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(playing.state).toBe('rejected');
  });

  test('the copy stays while the memo is interrupted', async () => {
    await answer(200);

    sound.interruptAt(3000, 8000);
    await settle();

    expect(disk.exists(sound.source)).toBe(true);
  });

  test('a revoked share makes the play fail', async () => {
    await answer(410);

    expect(playing.value.message).toContain('410');
  });

  test('a failed download makes the play fail', async () => {
    disk.downloads[0].fail();
    await settle();

    expect(playing.state).toBe('rejected');
  });

  test('a download that ends after the user left is neither played nor kept', async () => {
    await player.stop();

    await answer(200);

    expect(sound.played).toEqual([]);
    expect(disk.filePaths()).toEqual([]);
  });

  test.each([
    ['the memo has ended', () => sound.reachEnd()],
    ['the memo is stopped', () => player.stop()],
    ['the app starts after a kill', () => createPlayer(log)],
  ])('the copy is gone once %s', async (_when, finish) => {
    await answer(200);

    finish();
    await settle();

    expect(disk.filePaths()).toEqual([]);
  });
});
