import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';

import type { Order, Price } from '@tapeko/data/api/orders';
import type { Entitlement, Plan } from '@tapeko/data/entitlement';
import { parseJson } from '@tapeko/data/parseJson';
import {
  advanceTrial,
  entitlementOf,
  findKeyToRenew,
  findPendingOrder,
  trialSchema,
} from '@tapeko/data/plans';

import { createOrder, getOrder, getPrices } from '@app/api/orders';
import { type ApiServices, getHttpStatus } from '@app/api/request';
import onAppResume from '@app/utils/onAppResume';
import type { DeviceServices } from '@app/services';
import type { EntitlementService, PlanPrice } from '@app/services/entitlements';
import { combineUnsubscribes, createEmitter } from '@app/services/subscription';

import {
  addOrderKeys,
  forgetUnlessPaid,
  mirrorOrder,
  readOrderKeys,
  readOrders,
} from './orderStorage';

type Dependencies = ApiServices &
  Pick<DeviceServices, 'lifecycle' | 'links' | 'storage'>;

const TRIAL_KEY = 'trial';

/** A pending order keeps the price that it was opened at, as its page does. */
function withPendingOrder(price: Price, orders: Order[]): PlanPrice {
  const order = findPendingOrder(orders, price.plan);
  if (!order) return price;
  return {
    plan: price.plan,
    amount: order.amount ?? price.amount,
    currency: order.currency ?? price.currency,
    pendingReference: order.reference,
  };
}

/** The release's plans: a trial counted on the phone, and orders on our own server. */
export default function createOrderEntitlements(
  services: Dependencies,
): EntitlementService {
  const { lifecycle, links, storage } = services;
  const log = services.logger('plans');
  const changes = createEmitter<Entitlement>();
  const oneAtATime = pLimit(1);

  async function readEntitlement(): Promise<Entitlement> {
    const trial = advanceTrial(
      parseJson(trialSchema, await storage.get(TRIAL_KEY)),
      Date.now(),
    );
    try {
      await storage.set({ [TRIAL_KEY]: JSON.stringify(trial) });
    } catch (error) {
      // A full disk must not end a plan.
      log.warn('The trial was not stored', error);
    }
    return entitlementOf(
      trial,
      Object.values(await readOrders(storage)),
      Date.now(),
    );
  }

  async function checkOrders(): Promise<Entitlement> {
    for (const key of await readOrderKeys(storage)) {
      try {
        await mirrorOrder(storage, key, await getOrder(services, key));
      } catch (error) {
        // A key is stored before its order is opened, so some have none.
        if (getHttpStatus(error) !== 404) throw error;
        await forgetUnlessPaid(storage, key);
      }
    }
    const entitlement = await readEntitlement();
    changes.emit(entitlement);
    return entitlement;
  }

  async function checkInBackground(): Promise<void> {
    try {
      await oneAtATime(checkOrders);
    } catch (error) {
      // The stored copies of the orders apply until the server is reached.
      log.warn('The orders were not checked', error);
    }
  }

  async function openOrder(plan: Plan): Promise<Order> {
    const orders = await readOrders(storage);
    const pending = findPendingOrder(Object.values(orders), plan);
    if (pending) return pending;

    const key = uuid();
    const renews = plan === 'yearly' ? findKeyToRenew(orders) : undefined;
    await addOrderKeys(storage, [key]);
    let order: Order;
    try {
      order = await createOrder(services, { key, plan, renews });
    } catch (error) {
      if (!renews || getHttpStatus(error) !== 404) throw error;
      // A new year must be on sale even if the server has lost the last one.
      log.warn('The order to renew is gone', error);
      order = await createOrder(services, { key, plan });
    }
    await mirrorOrder(storage, key, order);
    return order;
  }

  return {
    async getEntitlement() {
      try {
        return await readEntitlement();
      } catch (error) {
        log.error('The plan is unreadable', error);
        return { state: 'none', expiresAt: null };
      }
    },
    async getOffer() {
      const [prices] = await Promise.all([
        getPrices(services),
        oneAtATime(checkOrders),
      ]);
      const orders = Object.values(await readOrders(storage));
      return { prices: prices.map(price => withPendingOrder(price, orders)) };
    },
    async purchase(plan) {
      const order = await oneAtATime(() => openOrder(plan));
      await links.open(order.url);
      return 'pending';
    },
    restore: () => oneAtATime(checkOrders),
    async openManagement() {
      const orders = Object.values(await readOrders(storage));
      const order = orders.filter(({ state }) => state === 'paid').at(-1);
      if (order) await links.open(order.url);
    },
    onChange(listener) {
      void checkInBackground();
      return combineUnsubscribes(
        changes.subscribe(listener),
        onAppResume(lifecycle, checkInBackground),
      );
    },
  };
}
