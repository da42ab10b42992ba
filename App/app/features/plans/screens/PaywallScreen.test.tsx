import { screen } from '@testing-library/react-native';

import type { TestPhoneOptions } from '@dev/standIns/createTestPhone';
import { choose, openTab, press, selectedChoice } from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';

async function manageSubscription(options: TestPhoneOptions = {}) {
  const phone = await openApp(options);
  await openTab('Settings');
  await press(/^Manage subscription/);
  return phone;
}

test('the Paywall shows the trial’s terms', async () => {
  await manageSubscription();

  expect(screen.getByText(/free for 14 days/)).toBeOnTheScreen();
});

test('the Paywall offers both plans, with the yearly one chosen', async () => {
  await manageSubscription();

  expect(selectedChoice()).toHaveAccessibleName('Yearly, €19.99 a year');
  expect(
    screen.getByLabelText('Lifetime, €59.99, paid once'),
  ).toBeOnTheScreen();
});

test('Continue buys the chosen plan', async () => {
  const phone = await manageSubscription();
  await choose(/^Lifetime/);

  await press('Continue');

  expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  expect(phone.output).toEqual(['Announced: Your plan is active.']);
});

test.each([
  ['fails', 'The purchase did not go through. Please try again.'],
  ['cancelled', 'Purchase cancelled.'],
])(
  'an unfinished purchase (%s) is announced and can be tried again',
  async (nextPurchase, message) => {
    const phone = await manageSubscription({ nextPurchase });

    await press('Continue');
    await press('Continue');

    expect(phone.output).toEqual([
      `Announced: ${message}`,
      'Announced: Your plan is active.',
    ]);
  },
);

test('Restore purchases brings back a plan bought earlier', async () => {
  await manageSubscription({ entitlement: 'expired', ownedPlan: 'yearly' });

  await press('Restore purchases');

  expect(screen.getByText(/^Yearly plan, until .*2028/)).toBeOnTheScreen();
});

test('Restore purchases says when it finds none', async () => {
  await manageSubscription();

  await press('Restore purchases');

  expect(screen.getByText(/^No paid plan was found/)).toBeOnTheScreen();
});

test('Manage subscription opens a lifetime plan’s own page', async () => {
  const phone = await manageSubscription({ entitlement: 'lifetime' });

  expect(phone.output).toEqual(['Opened: subscription management']);
});

test('the Paywall links to the privacy policy', async () => {
  const phone = await manageSubscription();

  await press('Privacy policy');

  expect(phone.output).toEqual(['Opened: https://tapeko.test/privacy?lang=en']);
});

describe('with a yearly plan, Manage subscription', () => {
  test('renews it', async () => {
    await manageSubscription({ entitlement: 'yearly' });

    await press('Continue');

    expect(screen.getByText(/^Yearly plan, until .*2029/)).toBeOnTheScreen();
  });

  test('upgrades it', async () => {
    await manageSubscription({ entitlement: 'yearly' });
    await choose(/^Lifetime/);

    await press('Continue');

    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  });

  test('leads to its own page', async () => {
    const phone = await manageSubscription({ entitlement: 'yearly' });

    await press('Your last purchase');

    expect(phone.output).toEqual(['Opened: subscription management']);
  });

  test('says when there is nothing newer to restore', async () => {
    await manageSubscription({ entitlement: 'yearly' });

    await press('Restore purchases');

    expect(screen.getByText(/^No newer purchase/)).toBeOnTheScreen();
  });
});
