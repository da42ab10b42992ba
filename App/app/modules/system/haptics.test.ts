import { trigger } from 'react-native-haptic-feedback';

import haptics from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => trigger.mockClear());

test('each cue has a pattern of its own', () => {
  ['found', 'started', 'stopped', 'saved', 'failed'].forEach(haptics.trigger);

  expect(new Set(trigger.mock.calls.map(([pattern]) => pattern)).size).toBe(5);
});

test('a cue is felt in Android’s silent mode too', () => {
  haptics.trigger('saved');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess', {
    ignoreAndroidSystemSettings: true,
  });
});
