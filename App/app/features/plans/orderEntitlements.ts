import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';

import type { Order } from '@tapeko/data/api/orders';
import type { Entitlement, Plan } from '@tapeko/data/entitlement';
import { parseJson } from '@tapeko/data/parseJson';
import { advanceTrial, entitlementOf, trialSchema } from '@tapeko/data/plans';

import { createOrder, getOrder, getPrices } from '@app/api/orders';
import { type ApiServices, getHttpStatus } from '@app/api/request';
import onAppResume from '@app/utils/onAppResume';
import type { DeviceServices } from '@app/services';
import type { EntitlementService } from '@app/services/entitlements';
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

  async function ordersIn(state: Order['state']): Promise<Order[]> {
    return Object.values(await readOrders(storage)).filter(
      order => order.state === state,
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
    const pending = (await ordersIn('pending')).find(
      order => order.plan === plan,
    );
    if (pending) return pending;

    const key = uuid();
    await addOrderKeys(storage, [key]);
    const order = await createOrder(services, { key, plan });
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
      return {
        prices,
        pendingOrder: (await ordersIn('pending')).at(-1) ?? null,
      };
    },
    async purchase(plan) {
      const order = await oneAtATime(() => openOrder(plan));
      await links.open(order.url);
      return 'pending';
    },
    restore: () => oneAtATime(checkOrders),
    async openManagement() {
      const order = (await ordersIn('paid')).at(-1);
      if (order) await links.open(order.url);
    },
    onChange(listener) {
      checkInBackground();
      return combineUnsubscribes(
        changes.subscribe(listener),
        onAppResume(lifecycle, checkInBackground),
      );
    },
  };
}
