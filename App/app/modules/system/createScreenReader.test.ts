import { AccessibilityInfo } from 'react-native';

import resetAppState from '@dev/libraryDoubles/appState';
import { onlyOn } from '@dev/libraryDoubles/platform';
import log from '@dev/libraryDoubles/testLogger';
import trackPromise from '@dev/libraryDoubles/trackPromise';

import createScreenReader from './createScreenReader';

const advance = ms => jest.advanceTimersByTimeAsync(ms);
let app, screenReader;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  app = resetAppState();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  screenReader = createScreenReader(log);
});

async function announce(message) {
  const announcement = trackPromise(screenReader.announce(message));
  await advance(0);
  return announcement;
}

test('a message waits its turn instead of cutting the screen reader off', async () => {
  await announce('Saved');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Saved', { queue: true });
});

test('without a screen reader nothing is waited for', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);

  expect((await announce('Saved')).state).toBe('resolved');
});

test('announcing never rejects', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockRejectedValue(
    new Error('No manager'),
  );

  expect((await announce('Saved')).state).toBe('resolved');
});

test('the wait ends even if the end is never reported', async () => {
  const announcement = await announce('word '.repeat(1000));

  await advance(18_000);

  expect(announcement.state).toBe('resolved');
});

test('focus moves by an accessibility event on the view', () => {
  const view = {};

  screenReader.focus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    view,
    'focus',
  );
});

onlyOn('ios', () => {
  describe('a message sent while the scan sheet closes', () => {
    const { announceForAccessibilityWithOptions } = AccessibilityInfo;

    beforeEach(async () => {
      app.moveTo('inactive');
      await announce('Saved');
    });

    test('is held back', () => {
      expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
    });

    test('is announced once the app is active', async () => {
      app.moveTo('active');
      await advance(0);

      expect(announceForAccessibilityWithOptions).toHaveBeenCalledTimes(1);
    });

    test('is announced even if the app stays inactive', async () => {
      await advance(4000);

      expect(announceForAccessibilityWithOptions).toHaveBeenCalledTimes(1);
    });
  });

  test.each([
    ['Recording', 'resolved'],
    ['Another message', 'pending'],
  ])(
    'when VoiceOver finishes "%s", the wait for "Recording" is %s',
    async (finished, state) => {
      const announcement = await announce('Recording');

      const [, emit] = AccessibilityInfo.addEventListener.mock.lastCall;
      emit({ announcement: finished, success: true });
      await advance(0);

      expect(announcement.state).toBe(state);
    },
  );
});

onlyOn('android', () => {
  test('a message queued behind another is given the time of both', async () => {
    const first = await announce('Saved');
    const second = await announce('Ready');

    await advance(1000);

    expect([first.state, second.state]).toEqual(['resolved', 'pending']);
  });

  test('Japanese is given longer than as many letters', async () => {
    const announcement = await announce('録音します');

    await advance(1000);

    expect(announcement.state).toBe('pending');
  });
});
