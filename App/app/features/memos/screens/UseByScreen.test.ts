import { fireEvent, screen } from '@testing-library/react-native';

import { act, button, heading, hold, press } from '@dev/testing/driveApp';
import { goHome, heard, scan } from '@dev/testing/journeys';
import { openAppWith, openMemo, PILLS, SOUP, tagOf } from '@dev/testing/memos';

const OLD_SOUP = { ...SOUP, useBy: '2027-01-05' };
const PASSED = 'The use-by date has passed. It was 5 January.';

test('each step says the whole date', async () => {
  const phone = await openMemo(SOUP);
  await press('Use-by date');

  await press('In a month');
  await act(() =>
    fireEvent(
      screen.getByRole('adjustable', { name: 'Day' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'decrement' } },
    ),
  );

  expect(phone.output.slice(-2)).toEqual([
    'Announced: 7 February 2027',
    'Announced: 6 February 2027',
  ]);
});

test('Home marks a memo whose new date is near', async () => {
  await openMemo(SOUP);
  await press('Use-by date');
  await press('In 3 days');

  await press('Save');
  await goHome();

  expect(button(/^Soup, The use-by date is in 3 days/)).toBeOnTheScreen();
});

test('Home marks a date that passed while the app was in the background', async () => {
  const phone = await openAppWith([{ ...SOUP, useBy: '2027-01-16' }]);
  await act(() => phone.setAppState('background'));
  jest.setSystemTime(new Date(2027, 0, 17));

  await act(() => phone.setAppState('active'));

  expect(button(/^Soup, The use-by date has passed/)).toBeOnTheScreen();
});

test('a scan says first that the date has passed', async () => {
  const phone = await openAppWith([OLD_SOUP]);

  await scan(phone, tagOf(OLD_SOUP));
  await act(phone.finishSpeaking);

  expect(heard(phone)).toEqual([`Spoke [en]: ${PASSED}`, 'Played: Soup']);
});

test('a memo whose warning another tag cuts off is not played', async () => {
  const phone = await openAppWith([OLD_SOUP, PILLS]);
  await scan(phone, tagOf(OLD_SOUP));

  await hold(phone, tagOf(PILLS));
  await act(phone.finishPlaying);

  expect(heard(phone)).toEqual([`Spoke [en]: ${PASSED}`, 'Played: Pills']);
});

test('Remove date ends the warning', async () => {
  await openMemo(OLD_SOUP);
  await press('Use-by date');

  await press('Remove date');

  expect(heading('Soup')).toBeOnTheScreen();
  expect(screen.queryByText(PASSED)).toBeNull();
});

test('a memo shared online says that others do not hear its date', async () => {
  await openMemo({
    ...SOUP,
    shareState: 'shared',
    shareId: 'soup',
    shareKey: SOUP.id,
  });

  await press('Use-by date');

  expect(screen.getByText(/do not hear the use-by date/)).toBeOnTheScreen();
});
