import { fireEvent, screen } from '@testing-library/react-native';

import { NO_CONTENT } from '@tapeko/data/memos/memo';

import { act, button, press, wait } from '@dev/testing/driveApp';
import { heard, lastAnnouncement } from '@dev/testing/journeys';
import { memoRows, openAppWith, PILLS, SOUP } from '@dev/testing/memos';

const DAY_MS = 24 * 60 * 60 * 1000;

async function playFromRow(name) {
  await act(() => fireEvent(button(name), 'accessibilityAction'));
}

test.each([
  ['Pills, Bathroom', {}],
  ['Pills, Bathroom, Locked', { locked: true }],
  ['Pills, Use in 3 days, Bathroom', { useBy: '2027-01-10' }],
  ['Pills, Needs an update, Bathroom', { isOutdated: true }],
  ['Pills, Recorded 2 January', { label: '' }],
  ['Pills, Typed 2 January', { ...NO_CONTENT, text: 'One a day', label: '' }],
  ['Bathroom 1, Recorded 2 January', { title: '' }],
])('a row is spoken as "%s"', async (spoken, changes) => {
  await openAppWith([{ ...PILLS, ...changes }]);

  expect(memoRows()[0]).toHaveAccessibleName(spoken);
});

test('a row shows that its share has failed', async () => {
  await openAppWith([{ ...PILLS, shareState: 'failed' }]);

  expect(memoRows()[0]).toHaveTextContent(/Sharing failed/);
});

test('the date badge counts down at midnight', async () => {
  await openAppWith([{ ...SOUP, useBy: '2027-01-10' }]);

  await wait(DAY_MS);

  expect(screen.getByText('2 days')).toBeOnTheScreen();
});

test('a row’s screen-reader action plays it without leaving the list', async () => {
  const phone = await openAppWith([PILLS, SOUP]);

  await playFromRow(/^Pills/);

  expect(heard(phone)).toEqual(['Played: Pills']);
  expect(button('Scan tag')).toBeOnTheScreen();
});

test('an outdated memo’s row shows why it does not play', async () => {
  const phone = await openAppWith([{ ...PILLS, isOutdated: true }]);

  await playFromRow(/^Pills/);

  expect(heard(phone)).toEqual([]);
  expect(screen.getByText(lastAnnouncement(phone))).toBeOnTheScreen();
});

test('opening a memo stops another row’s sound', async () => {
  const phone = await openAppWith([PILLS, SOUP]);
  await playFromRow(/^Pills/);

  await press(/^Soup/);

  expect(phone.playback()).toBeNull();
});
