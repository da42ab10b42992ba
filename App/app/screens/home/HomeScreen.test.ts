import { fireEvent, screen } from '@testing-library/react-native';

import { act, button, press } from '@dev/testing/driveApp';
import { heard, openApp } from '@dev/testing/journeys';
import { memoRows, openAppWith, PILLS, SOUP } from '@dev/testing/memos';

test('an empty library says how to begin', async () => {
  await openApp();

  expect(
    screen.getByText(
      'No tags yet. Tap Scan tag and hold your phone near a tag.',
    ),
  ).toBeOnTheScreen();
});

test('the memo that was changed last comes first', async () => {
  await openAppWith([PILLS, SOUP]);

  const [first, second] = memoRows();

  expect(first).toHaveAccessibleName(/^Soup/);
  expect(second).toHaveAccessibleName(/^Pills/);
});

test('a row tells a screen reader its label, length, day and lock', async () => {
  await openAppWith([{ ...SOUP, durationMs: 65_000, locked: true }]);

  expect(memoRows()[0]).toHaveAccessibleName(
    /^Soup, Freezer, 1 minute 5 seconds, \d January, Locked$/,
  );
});

test('a memo without a title is named by its date and time', async () => {
  const createdAt = new Date(2027, 0, 2, 14, 5).toISOString();

  await openAppWith([{ ...PILLS, title: '', createdAt }]);

  expect(memoRows()[0]).toHaveAccessibleName(/^2 January, 14:05/);
});

test('a row’s screen-reader action plays it without leaving Home', async () => {
  const phone = await openAppWith([PILLS, SOUP]);

  await act(() => fireEvent(button(/^Pills/), 'accessibilityAction'));

  expect(heard(phone)).toEqual(['Played: Pills']);
  expect(button('Scan tag')).toBeOnTheScreen();
});

test('opening a memo stops another row’s sound', async () => {
  const phone = await openAppWith([PILLS, SOUP]);
  await act(() => fireEvent(button(/^Pills/), 'accessibilityAction'));

  await press(/^Soup/);

  expect(phone.playback()).toBeNull();
});
