import { fireEvent, screen } from '@testing-library/react-native';

import {
  act,
  button,
  choose,
  hold,
  press,
  selectedChoice,
} from '@dev/testing/driveApp';
import { heard, lastAnnouncement, scan } from '@dev/testing/journeys';
import { openAppWith, openMemo, PILLS, SOUP, tagOf } from '@dev/testing/memos';

const OLD_SOUP = { ...SOUP, useBy: '2027-01-05' };
const PASSED = 'The use-by date has passed. It was 5 January.';

async function openUseBy(useBy) {
  const phone = await openMemo({ ...SOUP, useBy });
  await press(/^Use-by date/);
  return phone;
}

async function swipeUpOn(name) {
  await act(() =>
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
}

test('one press saves a date and says it', async () => {
  const phone = await openUseBy(null);

  await choose('In 6 months, 7 July');

  expect(button('Use-by date, 7 July')).toBeOnTheScreen();
  expect(lastAnnouncement(phone)).toBe('Saved. Use by 7 July.');
});

test('the choice that matches the memo’s date is ticked', async () => {
  await openUseBy('2027-04-07');

  expect(selectedChoice()).toHaveAccessibleName('In 3 months, 7 April');
});

test('a date that cannot be stored says so', async () => {
  const phone = await openUseBy(null);
  phone.set({ diskFull: true });

  await choose(/^In a week/);

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

test('Remove date leaves the memo without one', async () => {
  await openUseBy('2027-01-05');

  await press('Remove date');

  expect(button('Use-by date, None')).toBeOnTheScreen();
});

test('Another date saves the last day of the chosen month', async () => {
  await openUseBy(null);
  await press(/^Another date/);

  await swipeUpOn('Month');
  await swipeUpOn('Month');
  await press('Save');

  expect(button('Use-by date, 31 March')).toBeOnTheScreen();
});

test('each part of Another date tells a screen reader its value', async () => {
  await openUseBy('2027-09-12');
  await press(/^Another date/);

  await swipeUpOn('Year');

  const values = screen
    .getAllByRole('adjustable')
    .map(part => part.props['aria-valuetext']);
  expect(values).toEqual(['2028', 'September', '12']);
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
