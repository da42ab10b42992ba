import { screen } from '@testing-library/react-native';

import { backupOf, openAppRestoredFrom } from '@dev/testing/backup';
import { launch, newPhone, press, restart, wait } from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';
import { PILLS } from '@dev/testing/memos';

test.each([
  ['systemSheet', /the top of your phone/],
  ['always', /the middle of your phone’s back/],
])('the first page says where to hold a tag (%s)', async (reading, place) => {
  await launch(newPhone({ reading }));

  expect(screen.getByText(place)).toBeOnTheScreen();
});

test('the first page warns of metal', async () => {
  await launch(newPhone());

  expect(screen.getByText(/Plain tags fail on metal/)).toBeOnTheScreen();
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
  await openApp({ microphoneDenied: true });

  expect(screen.getByRole('heading', { name: 'My tags' })).toBeOnTheScreen();
});

test('the introduction is shown only once', async () => {
  const phone = await openApp();
  await wait(100);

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

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
