import { createTestPhone } from '@dev/standIns/createTestPhone';
import { createShop, moveClockByDays } from '@dev/testing/plans';

import createOrderEntitlements from './orderEntitlements';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00.000Z') });
});

async function firstStart() {
  const shop = createShop();
  const phone = createTestPhone({ server: shop.server });
  const plans = createOrderEntitlements(phone.services);
  await plans.getEntitlement();
  return { shop, phone, plans };
}

async function withPaidPlan() {
  const { shop, phone, plans } = await firstStart();
  moveClockByDays(20);
  await plans.purchase('lifetime');
  shop.markOrders('paid');
  await plans.restore();
  return { shop, phone, plans };
}

function entitlementAtNextStart(phone) {
  phone.close();
  return createOrderEntitlements(phone.services).getEntitlement();
}

describe('the trial', () => {
  test('counts from the first start, with no server', async () => {
    const { phone } = await firstStart();

    moveClockByDays(5);

    expect(await entitlementAtNextStart(phone)).toEqual({
      state: 'trial',
      expiresAt: '2027-01-15T00:00:00.000Z',
    });
    expect(phone.requests).toEqual([]);
  });

  test('goes on once a clock that was two weeks ahead is right again', async () => {
    const { phone, plans } = await firstStart();
    moveClockByDays(15);
    await plans.getEntitlement();

    moveClockByDays(-14);

    expect((await entitlementAtNextStart(phone)).state).toBe('trial');
  });
});

describe('a purchase', () => {
  test('opens the page of a pending order', async () => {
    const { shop, phone, plans } = await firstStart();

    const result = await plans.purchase('yearly');

    const [order] = shop.orders.values();
    expect(result).toBe('pending');
    expect(phone.output).toEqual([`Opened: ${order.url}`]);
  });

  test('made twice is one order', async () => {
    const { shop, plans } = await firstStart();

    await Promise.all([plans.purchase('yearly'), plans.purchase('yearly')]);

    expect(shop.orders.size).toBe(1);
  });

  test('that failed offline leaves no pending order', async () => {
    const { phone, plans } = await firstStart();
    phone.set({ offline: true });
    await expect(plans.purchase('yearly')).rejects.toThrow();

    phone.set({ offline: false });

    expect((await plans.getOffer()).prices[0].pendingReference).toBeUndefined();
  });

  test('is no longer pending once the server has lost its order', async () => {
    const { shop, plans } = await firstStart();
    await plans.purchase('yearly');

    shop.orders.clear();

    expect((await plans.getOffer()).prices[0].pendingReference).toBeUndefined();
  });
});

test('a price change leaves a pending order’s price as it was', async () => {
  const { shop, plans } = await firstStart();
  await plans.purchase('yearly');

  shop.doublePrices();

  expect((await plans.getOffer()).prices).toMatchObject([
    { plan: 'yearly', amount: 12 },
    { plan: 'lifetime', amount: 80 },
  ]);
});

describe('a yearly plan with days left', () => {
  async function withYearlyPlan() {
    const { shop, plans } = await firstStart();
    await plans.purchase('yearly');
    shop.markOrders('paid');
    await plans.restore();
    moveClockByDays(300);
    return { shop, plans };
  }

  test('is renewed from its last day', async () => {
    const { shop, plans } = await withYearlyPlan();

    await plans.purchase('yearly');
    shop.markOrders('paid');

    expect((await plans.restore()).expiresAt).toBe('2028-12-31T00:00:00.000Z');
  });

  test('holds while its upgrade awaits payment', async () => {
    const { plans } = await withYearlyPlan();

    await plans.purchase('lifetime');

    expect((await plans.restore()).state).toBe('yearly');
  });

  test('can be bought again though the server has lost its order', async () => {
    const { shop, plans } = await withYearlyPlan();
    shop.orders.clear();

    expect(await plans.purchase('yearly')).toBe('pending');
  });
});

describe('a paid plan', () => {
  test.each([
    ['offline', { offline: true }],
    ['on a full disk', { diskFull: true }],
  ])('holds %s', async (_trouble, switches) => {
    const { phone } = await withPaidPlan();

    phone.set(switches);

    expect((await entitlementAtNextStart(phone)).state).toBe('lifetime');
  });

  test('holds though the server has lost its order', async () => {
    const { shop, plans } = await withPaidPlan();

    shop.orders.clear();

    expect((await plans.restore()).state).toBe('lifetime');
  });

  test('ends with a refund', async () => {
    const { shop, plans } = await withPaidPlan();

    shop.markOrders('refunded');

    expect((await plans.restore()).state).toBe('expired');
  });

  test('is managed on its order’s page', async () => {
    const { phone, plans } = await withPaidPlan();
    const [orderPage] = phone.output;

    await plans.openManagement();

    expect(phone.output).toEqual([orderPage, orderPage]);
  });

  test('is not checked when an iPhone’s scan sheet closes', async () => {
    const { phone, plans } = await withPaidPlan();
    plans.onChange(() => {});
    await jest.advanceTimersByTimeAsync(0);
    const earlier = phone.requests.length;

    phone.setAppState('inactive');
    phone.setAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.requests).toHaveLength(earlier);
  });
});
