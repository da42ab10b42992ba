import { AccessibilityInfo } from 'react-native';

import { onlyOn } from '@dev/libraryDoubles/platform';
import watch from '@dev/libraryDoubles/watch';

import createScreenReader from './createScreenReader';

const pass = ms => jest.advanceTimersByTimeAsync(ms);
let screenReader;

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  screenReader = createScreenReader();
});

async function announce(message) {
  const announcement = watch(screenReader.announce(message));
  await pass(0);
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

  await pass(18_000);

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
  test.each([
    ['Recording', 'resolved'],
    ['Another message', 'pending'],
  ])(
    'when VoiceOver finishes "%s", the wait for "Recording" is %s',
    async (finished, state) => {
      const announcement = await announce('Recording');

      const [, emit] = AccessibilityInfo.addEventListener.mock.lastCall;
      emit({ announcement: finished, success: true });
      await pass(0);

      expect(announcement.state).toBe(state);
    },
  );
});

onlyOn('android', () => {
  test('a message queued behind another is given the time of both', async () => {
    const first = await announce('Saved');
    const second = await announce('Ready');

    await pass(1000);

    expect([first.state, second.state]).toEqual(['resolved', 'pending']);
  });

  test('Japanese is given longer than as many letters', async () => {
    const announcement = await announce('録音します');

    await pass(1000);

    expect(announcement.state).toBe('pending');
  });
});
