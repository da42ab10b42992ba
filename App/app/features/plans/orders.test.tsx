import { screen } from '@testing-library/react-native';

import type { TestPhone } from '@dev/standIns/createTestPhone';
import { blankTag } from '@dev/standIns/tags';
import { leaveSettings, makeBackup, restore } from '@dev/testing/backup';
import {
  act,
  choices,
  choose,
  kill,
  newPhone,
  openTab,
  press,
  wait,
} from '@dev/testing/driveApp';
import { lastAnnouncement, launchToHome, scan } from '@dev/testing/journeys';
import { createShop, moveClockByDays } from '@dev/testing/plans';

import createOrderEntitlements from './orderEntitlements';

/** A fresh install with the release's plans, on Home. */
async function openReleaseApp(shop = createShop()) {
  const phone = newPhone({ server: shop.server });
  phone.services.entitlements = createOrderEntitlements(phone.services);
  await launchToHome(phone);
  return { phone, shop };
}

async function meetPaywall(phone: TestPhone) {
  moveClockByDays(15);
  await scan(phone, blankTag());
}

async function leaveAndReturn(phone: TestPhone) {
  await act(() => phone.setAppState('background'));
  await act(() => phone.setAppState('active'));
}

async function openAppWithYearlyPlan() {
  const { phone, shop } = await openReleaseApp();
  await phone.services.entitlements.purchase('yearly');
  shop.markOrders('paid');
  await leaveAndReturn(phone);
  return { phone, shop };
}

test('Home counts down the days of the trial', async () => {
  const { phone } = await openReleaseApp();
  moveClockByDays(13);

  await leaveAndReturn(phone);

  expect(screen.getByText('Free trial: 1 day left')).toBeOnTheScreen();
});

test('the Paywall shows the operator’s prices', async () => {
  const { phone } = await openReleaseApp();

  await meetPaywall(phone);

  expect(screen.getByText('€12.00 a year')).toBeOnTheScreen();
});

test('an unpaid order keeps the Paywall open and gives its reference', async () => {
  const { phone } = await openReleaseApp();
  await meetPaywall(phone);

  await press('Continue');
  await leaveAndReturn(phone);

  expect(screen.getByText(/^Order ORDER-1 is waiting/)).toBeOnTheScreen();
  expect(phone.output.at(-1)).toMatch(/^Announced: Order ORDER-1 is waiting/);
});

test('an order marked paid unlocks recording', async () => {
  const { phone, shop } = await openReleaseApp();
  await meetPaywall(phone);
  await press('Continue');

  shop.markOrders('paid');
  await leaveAndReturn(phone);

  expect(screen.getByRole('heading', { name: 'New memo' })).toBeOnTheScreen();
});

test('the reference is always the chosen plan’s', async () => {
  const { phone } = await openReleaseApp();
  await meetPaywall(phone);
  await press('Continue');
  await choose(/^Lifetime/);
  await press('Continue');

  await choose(/^Yearly/);
  await press('Continue');

  expect(screen.getByText(/ORDER-/)).toHaveTextContent(/ORDER-1/);
  expect(lastAnnouncement(phone)).toMatch(/ORDER-1/);
});

test('an open Paywall notices a confirmed payment', async () => {
  const { phone, shop } = await openReleaseApp();
  await meetPaywall(phone);
  await press('Continue');

  shop.markOrders('paid');
  await wait(10_000);

  expect(screen.getByRole('heading', { name: 'New memo' })).toBeOnTheScreen();
});

test('the Paywall says so when nothing is on sale', async () => {
  const { phone } = await openReleaseApp(createShop([]));

  await meetPaywall(phone);

  expect(screen.getByText(/^No plans are on sale/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('prices that could not be loaded offline come with Try again', async () => {
  const { phone } = await openReleaseApp();
  await act(() => phone.set({ offline: true }));
  await meetPaywall(phone);
  await act(() => phone.set({ offline: false }));

  await press('Try again');

  expect(choices()).toHaveLength(2);
});

test('a backup brings the plan to a new phone', async () => {
  const { phone: oldPhone, shop } = await openAppWithYearlyPlan();
  const file = await makeBackup(oldPhone);
  kill(oldPhone);
  const { phone } = await openReleaseApp(shop);

  await restore(phone, file);
  await leaveSettings();

  expect(screen.getByText(/^Yearly plan, until/)).toBeOnTheScreen();
});

test('a plan that ran out while the app was open can be bought again', async () => {
  await openAppWithYearlyPlan();
  await openTab('Settings');
  moveClockByDays(366);

  await press(/^Manage subscription/);

  expect(screen.getByText(/^Your yearly plan has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
