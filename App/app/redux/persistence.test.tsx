import { screen } from '@testing-library/react-native';

import type { TestPhone } from '@dev/standIns/createTestPhone';
import {
  kill,
  launch,
  openTab,
  press,
  restart,
  wait,
} from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';

const UNTIL_WRITTEN_MS = 100;

async function openAppWithStoredSettings() {
  const phone = await openApp();
  await wait(UNTIL_WRITTEN_MS);
  return phone;
}

async function restartUnableToRead(phone: TestPhone) {
  kill(phone);
  phone.services.storage.get = () => Promise.reject(new Error('Disk error'));
  await launch(phone);
  await wait(UNTIL_WRITTEN_MS);
}

test('a setting that cannot be stored is announced', async () => {
  const phone = await openAppWithStoredSettings();
  phone.set({ diskFull: true });
  await openTab('Settings');

  await press('Auto-play on scan', 'switch');
  await wait(UNTIL_WRITTEN_MS);

  expect(phone.output.at(-1)).toMatch(/^Announced: Not saved/);
});

test('a launch on a full phone reports no failed save', async () => {
  const phone = await openAppWithStoredSettings();
  phone.set({ diskFull: true });

  await restart(phone);
  await wait(UNTIL_WRITTEN_MS);

  expect(phone.output).toEqual([]);
});

test('the settings outlive a launch that could not read them', async () => {
  const phone = await openAppWithStoredSettings();
  await restartUnableToRead(phone);

  await restart(phone);

  expect(screen.getByRole('heading', { name: 'My tags' })).toBeOnTheScreen();
});

test('no crash is reported while the settings cannot be read', async () => {
  const phone = await openAppWithStoredSettings();
  await restartUnableToRead(phone);

  phone.services.crashReports.report(new Error('A crash'));

  expect(phone.crashes).toEqual([]);
});
