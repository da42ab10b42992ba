import { BackHandler } from 'react-native';
import { screen } from '@testing-library/react-native';

import { backupOf, openAppRestoredFrom } from '@dev/testing/backup';
import {
  act,
  launch,
  newPhone,
  press,
  restart,
  wait,
} from '@dev/testing/driveApp';
import { finishOnboarding } from '@dev/testing/journeys';
import { PILLS } from '@dev/testing/memos';

test.each([
  ['systemSheet', /the top of your phone/],
  ['always', /the back of your phone/],
])('the first page says where to hold a tag (%s)', async (reading, place) => {
  await launch(newPhone({ reading }));

  expect(screen.getByText(place)).toBeOnTheScreen();
});

test('Back returns to the page before', async () => {
  await launch(newPhone());
  await press('Next');
  await press('Next');

  await press('Back');

  expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});

test('Android’s back button returns to the page before', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launch(newPhone());
  await press('Next');
  const [, pressBackButton] = addListener.mock.lastCall;

  await act(pressBackButton);

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('each page takes the screen reader’s focus', async () => {
  const phone = newPhone();
  await launch(phone);

  await press('Next');
  await wait(1000);

  expect(phone.focused.length).toBe(2);
});

test('the microphone is asked for only after the page that explains it', async () => {
  const phone = newPhone();
  const request = jest.spyOn(phone.services.microphone, 'request');
  await launch(phone);
  await press('Next');
  expect(request).not.toHaveBeenCalled();

  await press('Next');

  expect(request).toHaveBeenCalledTimes(1);
});

test('refusing the microphone still leads to Home', async () => {
  await launch(newPhone({ microphoneDenied: true }));

  await finishOnboarding();

  expect(screen.getByRole('heading', { name: 'My tags' })).toBeOnTheScreen();
});

test('the introduction is shown only once', async () => {
  const phone = newPhone();
  await launch(phone);
  await finishOnboarding();

  await restart(phone);

  expect(screen.getByRole('heading', { name: 'My tags' })).toBeOnTheScreen();
});

test('restoring memos leads to them, past the introduction', async () => {
  await openAppRestoredFrom(backupOf([PILLS]));

  expect(screen.getByRole('button', { name: /^Pills/ })).toBeOnTheScreen();
});

test('leaving Restore with nothing restored returns to the introduction', async () => {
  await launch(newPhone());
  await press('Restore a backup');

  await press('Back');

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});
