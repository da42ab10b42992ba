import { millisecondsInDay } from 'date-fns/constants';

import type { Order, Price } from '@tapeko/data/api/orders';

import { TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import { json, problem } from '@dev/standIns/server/answers';
import { createTestServer } from '@dev/standIns/server/createTestServer';
import type { HttpRequest } from '@app/services/network';

const PRICES: Price[] = [
  { plan: 'yearly', amount: 12, currency: 'EUR' },
  { plan: 'lifetime', amount: 40, currency: 'EUR' },
];

export function moveClockByDays(days: number) {
  jest.setSystemTime(Date.now() + days * millisecondsInDay);
}

/** A server that sells plans, and what its operator can do. */
export function createShop(openingPrices = PRICES) {
  let prices = openingPrices;
  const orders = new Map<string, Order>();
  const renewedOrders = new Map<string, Order | undefined>();
  const serveTheRest = createTestServer();

  function open({ key, plan, renews }) {
    if (renews && !orders.has(renews)) return problem(404);
    renewedOrders.set(key, orders.get(renews));
    orders.set(key, {
      ...prices.find(price => price.plan === plan),
      reference: `ORDER-${orders.size + 1}`,
      state: 'pending',
      expiresAt: null,
      url: `${TEST_ORIGIN}/orders/${key}`,
    });
    return json(orders.get(key), 201);
  }

  async function server(request: HttpRequest) {
    const [, subject, key] = new URL(request.url).pathname.split('/');
    if (subject === 'plans') return json(prices);
    if (subject !== 'orders') return serveTheRest(request);
    if (request.method === 'POST')
      return open(JSON.parse(String(request.body)));
    return orders.has(key) ? json(orders.get(key)) : problem(404);
  }

  function markOrders(state: 'paid' | 'refunded') {
    for (const [key, order] of orders) {
      if (order.state === state) continue;
      const earlierEnd = renewedOrders.get(key)?.expiresAt;
      const start = Math.max(
        Date.now(),
        earlierEnd ? Date.parse(earlierEnd) : 0,
      );
      const end = new Date(start + 365 * millisecondsInDay).toISOString();
      order.state = state;
      order.expiresAt =
        state === 'paid' && order.plan === 'yearly' ? end : null;
    }
  }

  function doublePrices() {
    prices = prices.map(price => ({ ...price, amount: price.amount * 2 }));
  }

  return { server, orders, markOrders, doublePrices };
}
