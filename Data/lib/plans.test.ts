import { millisecondsInDay } from 'date-fns/constants';

import type { Order } from './api/orders';
import { advanceTrial, entitlementOf, trialSchema } from './plans';

function day(number: number) {
  return Date.UTC(2027, 0, 1) + number * millisecondsInDay;
}

function dateOf(number: number) {
  return new Date(day(number)).toISOString();
}

/** The entitlement once the app was opened with the clock on each of these days. */
function afterOpeningOn(days: number[], orders: Order[] = []) {
  const trial = days.map(day).reduce(advanceTrial, null);
  return entitlementOf(trial, orders, trial.clockAt);
}

function order(fields: Partial<Order>): Order {
  return {
    plan: 'lifetime',
    state: 'paid',
    expiresAt: null,
    reference: 'K7QM-3XWA',
    url: 'https://tapeko.test/orders/key',
    ...fields,
  };
}

function yearlyUntil(number: number) {
  return order({ plan: 'yearly', expiresAt: dateOf(number) });
}

describe('the trial', () => {
  test('runs for 14 days from the first start', () => {
    expect(afterOpeningOn([0, 13.9])).toEqual({
      state: 'trial',
      expiresAt: dateOf(14),
    });
  });

  test('is over after 14 days', () => {
    expect(afterOpeningOn([0, 14]).state).toBe('expired');
  });

  test('never has more than 14 days left', () => {
    expect(afterOpeningOn([0, 10, -100]).expiresAt).toBe(dateOf(-86));
  });

  test('loses no days when the clock is put right again', () => {
    expect(afterOpeningOn([0, 5, -100, 6]).expiresAt).toBe(dateOf(14));
  });

  test('keeps its days when a clock that began a year behind is corrected', () => {
    expect(afterOpeningOn([-365, -362, 3]).expiresAt).toBe(dateOf(14));
  });

  test('runs out as usual after that correction', () => {
    expect(afterOpeningOn([-365, 0, 14]).state).toBe('expired');
  });

  test('keeps its days after the clock was wrong by several amounts', () => {
    expect(afterOpeningOn([0, 2, 100, 200, 3]).expiresAt).toBe(dateOf(14));
  });

  test.each([1, 13, 31, 90, 240, 3650])(
    'keeps its days after one launch with the clock %i days ahead',
    days => {
      expect(afterOpeningOn([0, 2, 2 + days, 2]).expiresAt).toBe(dateOf(14));
    },
  );

  test('is over for someone who returns after three months', () => {
    expect(afterOpeningOn([0, 90]).state).toBe('expired');
  });

  test('is over again once a clock that was set back is right', () => {
    expect(afterOpeningOn([0, 90, 1, 91]).state).toBe('expired');
  });

  test.each([90, 400])('gets no used days back from a leap to day %i', leap => {
    expect(afterOpeningOn([0, 15, leap, 16]).state).toBe('expired');
  });

  test('opens as version 1.0 stored it', () => {
    const stored = { startedAt: day(0), countedAt: day(3), clockAt: day(3) };

    const trial = advanceTrial(trialSchema.parse(stored), day(4));

    expect(entitlementOf(trial, [], day(4)).expiresAt).toBe(dateOf(14));
  });
});

describe('orders', () => {
  test.each(['pending', 'refunded'])('give nothing while %s', state => {
    expect(afterOpeningOn([0, 20], [order({ state })]).state).toBe('expired');
  });

  test('give a yearly plan until the latest of them ends', () => {
    const orders = [yearlyUntil(700), yearlyUntil(365)];

    expect(afterOpeningOn([0, 360], orders)).toEqual({
      state: 'yearly',
      expiresAt: dateOf(700),
    });
  });

  test('give nothing once their year is over', () => {
    expect(afterOpeningOn([0, 365], [yearlyUntil(365)]).state).toBe('expired');
  });

  test('give a lifetime plan in preference to a yearly one', () => {
    const orders = [order({}), yearlyUntil(365)];

    expect(afterOpeningOn([0], orders).state).toBe('lifetime');
  });
});
