import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { orderSchema } from '@tapeko/data/api/orders';

import { runSql } from '../../dev/postgres';
import { startInstance, testDatabase } from '../../dev/testing/testServer';

const { api } = await startInstance();
const { api: closedShop } = await startInstance({
  PRICE_YEARLY: '',
  PRICE_LIFETIME: '',
});
const admin = api.asAdmin();
const buyer = await api.asNewDevice();

async function openOrder(plan, key = randomUUID()) {
  const response = await buyer.sendJson('POST', '/orders', { key, plan });
  return orderSchema.parse(await response.json());
}

async function openRenewal(order, plan = 'yearly') {
  const renews = order.url.split('/').at(-1);
  const response = await buyer.sendJson('POST', '/orders', {
    key: randomUUID(),
    plan,
    renews,
  });
  return orderSchema.parse(await response.json());
}

async function lastDayOf(order) {
  const { expiresAt } = await api.json(order.url);
  return expiresAt.slice(0, 10);
}

function mark({ reference }, state) {
  return admin.send('POST', `/admin/orders/${reference}/${state}`);
}

async function payOn(order, time) {
  await mark(order, 'paid');
  await runSql(
    `update orders set paid_at = '${time}' where reference = '${order.reference}'`,
    testDatabase.url,
  );
}

test('the plans carry the prices that the operator set', async () => {
  assert.deepEqual(await api.json('/plans'), [
    { plan: 'yearly', amount: 19.99, currency: 'EUR' },
    { plan: 'lifetime', amount: 59.99, currency: 'EUR' },
  ]);
});

test('without prices there are no plans', async () => {
  assert.deepEqual(await closedShop.json('/plans'), []);
});

test('a plan without a price cannot be ordered', async () => {
  const device = await closedShop.asNewDevice();

  const response = await device.sendJson('POST', '/orders', {
    key: randomUUID(),
    plan: 'yearly',
  });

  assert.equal(response.status, 409);
});

test('ordering needs a device token', async () => {
  const response = await api.sendJson('POST', '/orders', {
    key: randomUUID(),
    plan: 'yearly',
  });

  assert.equal(response.status, 401);
});

test('a new order is pending', async () => {
  assert.equal((await openOrder('yearly')).state, 'pending');
});

test('the same key gives the same order, also in parallel', async () => {
  const key = randomUUID();

  const [first, second] = await Promise.all([
    openOrder('yearly', key),
    openOrder('yearly', key),
  ]);

  assert.deepEqual(first, second);
});

test('a key cannot be used again for another plan', async () => {
  const key = randomUUID();
  await openOrder('yearly', key);

  const response = await buyer.sendJson('POST', '/orders', {
    key,
    plan: 'lifetime',
  });

  assert.equal(response.status, 409);
});

test('a yearly plan ends a year after its payment', async () => {
  const order = await openOrder('yearly');

  await payOn(order, '2027-03-01T10:00:00Z');

  assert.equal(
    (await api.json(order.url)).expiresAt,
    '2028-03-01T10:00:00.000Z',
  );
});

test('marking an order paid twice does not extend it', async () => {
  const order = await openOrder('yearly');
  await payOn(order, '2020-03-01T10:00:00Z');

  await mark(order, 'paid');

  assert.equal(
    (await api.json(order.url)).expiresAt,
    '2021-03-01T10:00:00.000Z',
  );
});

test('a paid lifetime plan has no end', async () => {
  const order = await openOrder('lifetime');

  await mark(order, 'paid');

  assert.deepEqual(await api.json(order.url), {
    ...order,
    state: 'paid',
    expiresAt: null,
  });
});

test('a refund ends the plan', async () => {
  const order = await openOrder('yearly');
  await mark(order, 'paid');

  await mark(order, 'refunded');

  assert.deepEqual(await api.json(order.url), {
    ...order,
    state: 'refunded',
    expiresAt: null,
  });
});

test('a reference is found as a bank statement spells it', async () => {
  const order = await openOrder('yearly');
  const reference = order.reference.replace('-', '').toLowerCase();

  await mark({ reference }, 'paid');

  assert.equal((await api.json(order.url)).state, 'paid');
});

test('the reference does not open the order', async () => {
  const { reference } = await openOrder('yearly');

  assert.equal(await api.status(`/orders/${reference}`), 404);
});

test('the operator can list only the orders that wait for payment', async () => {
  const pending = await openOrder('yearly');
  const paid = await openOrder('yearly');
  await mark(paid, 'paid');

  const { items } = await admin.json('/admin/orders?state=pending');

  const references = items.map(order => order.reference);
  assert.ok(references.includes(pending.reference));
  assert.ok(!references.includes(paid.reference));
});

test("a pending order's page says how to pay, with its reference", async () => {
  const { url, reference } = await openOrder('yearly');

  const page = await api.asBrowser().text(url);

  assert.ok(page.includes(`POST /admin/orders/${reference}/paid`));
});

test("an order's page keeps the price it was opened at", async () => {
  const { url } = await openOrder('yearly');

  assert.match(await closedShop.asBrowser('de').text(url), /19,99\s€/);
});

test('after a price change, a pending order and its page show the old price', async () => {
  const { url } = await openOrder('yearly');
  const { api: repriced } = await startInstance({
    PRICE_YEARLY: '25',
    CURRENCY: 'USD',
  });

  const { amount, currency } = await repriced.json(url);

  assert.deepEqual([amount, currency], [19.99, 'EUR']);
  assert.match(await repriced.asBrowser().text(url), /€19\.99/);
});

/** A yearly plan that ends on 1 March 2028. */
async function openPaidYear() {
  const order = await openOrder('yearly');
  await payOn(order, '2027-03-01T10:00:00Z');
  return order;
}

test('an early renewal starts when the plan ends', async () => {
  const renewal = await openRenewal(await openPaidYear());

  await payOn(renewal, '2028-01-15T10:00:00Z');

  assert.equal(await lastDayOf(renewal), '2029-03-01');
});

test('a renewal paid after the plan ended starts at its payment', async () => {
  const renewal = await openRenewal(await openPaidYear());

  await payOn(renewal, '2028-06-10T10:00:00Z');

  assert.equal(await lastDayOf(renewal), '2029-06-10');
});

test('a renewal can be renewed', async () => {
  const second = await openRenewal(await openPaidYear());
  await payOn(second, '2028-01-15T10:00:00Z');
  const third = await openRenewal(second);

  await payOn(third, '2029-01-15T10:00:00Z');

  assert.equal(await lastDayOf(third), '2030-03-01');
});

test('two renewals of one order add two years, in the order they are paid', async () => {
  const first = await openPaidYear();
  const paidLast = await openRenewal(first);
  await payOn(await openRenewal(first), '2028-01-15T10:00:00Z');

  await payOn(paidLast, '2028-01-16T10:00:00Z');

  assert.equal(await lastDayOf(paidLast), '2030-03-01');
});

test('refunding the first year leaves its renewal a full year from payment', async () => {
  const first = await openPaidYear();
  const renewal = await openRenewal(first);
  await payOn(renewal, '2028-01-15T10:00:00Z');

  await mark(first, 'refunded');

  assert.equal(await lastDayOf(renewal), '2029-01-15');
});

test('refunding one of two renewals takes exactly one year away', async () => {
  const second = await openRenewal(await openPaidYear());
  const third = await openRenewal(second);
  await payOn(second, '2028-01-15T10:00:00Z');
  await payOn(third, '2028-01-16T10:00:00Z');

  await mark(second, 'refunded');

  assert.equal(await lastDayOf(third), '2029-03-01');
});

test('an upgrade to lifetime has no end', async () => {
  const upgrade = await openRenewal(await openPaidYear(), 'lifetime');

  await mark(upgrade, 'paid');

  const { state, expiresAt } = await api.json(upgrade.url);
  assert.deepEqual([state, expiresAt], ['paid', null]);
});

for (const plan of ['yearly', 'lifetime']) {
  test(`refunding a later ${plan} order leaves the first year whole`, async () => {
    const first = await openPaidYear();
    const later = await openRenewal(first, plan);
    await payOn(later, '2028-01-15T10:00:00Z');

    await mark(later, 'refunded');

    assert.equal(await lastDayOf(first), '2028-03-01');
  });
}

test('renewing an unknown order is a 404', async () => {
  const response = await buyer.sendJson('POST', '/orders', {
    key: randomUUID(),
    plan: 'yearly',
    renews: randomUUID(),
  });

  assert.equal(response.status, 404);
});
