import { screen } from '@testing-library/react-native';

import type { TestPhone } from '@dev/standIns/createTestPhone';
import { openTab, press } from '@dev/testing/driveApp';
import { heard, labelTag, openApp, scan } from '@dev/testing/journeys';

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.mocked(console.error).mockRestore());

/** The Paywall cannot draw a price that is null. */
async function crash(phone: TestPhone) {
  phone.services.entitlements.getOffer = async () => ({ prices: [null] });
  await openTab('Settings');
  await press(/^Manage subscription/);
}

test('a crash is shown and announced', async () => {
  const phone = await openApp();

  await crash(phone);

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeOnTheScreen();
  expect(phone.output).toEqual([
    'Announced: Something went wrong. Your memos are safe. Start again to go on.',
  ]);
});

test('tags open and play again after Start again', async () => {
  const phone = await openApp();
  const tag = await labelTag(phone, 'Eye drops');
  await crash(phone);

  await press('Start again');
  await scan(phone, tag);

  expect(screen.getByRole('heading', { name: 'Eye drops' })).toBeOnTheScreen();
  expect(heard(phone)).toEqual(['Played: Eye drops']);
});

test('a crash is reported', async () => {
  const phone = await openApp();

  await crash(phone);

  expect(phone.crashes).toEqual([expect.any(TypeError)]);
});

test('no crash is reported after opting out', async () => {
  const phone = await openApp();
  await openTab('Settings');
  await press(/^Send usage counts/, 'switch');

  await crash(phone);

  expect(phone.crashes).toEqual([]);
});
