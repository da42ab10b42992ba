import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';

import type { Order } from '@tapeko/data/api/orders';
import type { Entitlement, Plan } from '@tapeko/data/entitlement';
import { parseJson } from '@tapeko/data/parseJson';
import { advanceTrial, entitlementOf, trialSchema } from '@tapeko/data/plans';

import { createApi } from '@app/api/createApi';
import { type ApiServices, statusOf } from '@app/api/request';
import type { DeviceServices } from '@app/services';
import type { EntitlementService } from '@app/services/entitlements';
import {
  combineUnsubscribes,
  createEmitter,
  type Unsubscribe,
} from '@app/services/subscription';

import {
  addOrderKeys,
  forgetUnlessPaid,
  mirrorOrder,
  readOrderKeys,
  readOrders,
} from './heldOrders';

type Needs = ApiServices &
  Pick<DeviceServices, 'lifecycle' | 'links' | 'storage'>;

const TRIAL_KEY = 'trial';

/** An iPhone's app turns active after each scan too, which the server must not learn. */
function onReturnToApp(
  lifecycle: DeviceServices['lifecycle'],
  listener: () => void,
): Unsubscribe {
  let wasAway = false;
  return lifecycle.onChange(appState => {
    if (appState === 'inactive') return;
    if (appState === 'active' && wasAway) listener();
    wasAway = appState === 'background';
  });
}

/** The release's plans: a trial counted on the phone, and orders on our own server. */
export default function createOrderEntitlements(
  services: Needs,
): EntitlementService {
  const { lifecycle, links, storage } = services;
  const api = createApi(services);
  const changes = createEmitter<Entitlement>();
  const inTurn = pLimit(1);

  async function readEntitlement(): Promise<Entitlement> {
    const trial = advanceTrial(
      parseJson(trialSchema, await storage.get(TRIAL_KEY)),
      Date.now(),
    );
    // A full disk must not end a plan.
    await storage.set({ [TRIAL_KEY]: JSON.stringify(trial) }).catch(() => {});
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
        await mirrorOrder(storage, key, await api.getOrder(key));
      } catch (error) {
        // A key is stored before its order is opened, so some have none.
        if (statusOf(error) !== 404) throw error;
        await forgetUnlessPaid(storage, key);
      }
    }
    const entitlement = await readEntitlement();
    changes.emit(entitlement);
    return entitlement;
  }

  function checkInBackground(): void {
    // Offline, the mirror stands.
    inTurn(checkOrders).catch(() => {});
  }

  async function openOrder(plan: Plan): Promise<Order> {
    const pending = (await ordersIn('pending')).find(
      order => order.plan === plan,
    );
    if (pending) return pending;

    const key = uuid();
    await addOrderKeys(storage, [key]);
    const order = await api.openOrder({ key, plan });
    await mirrorOrder(storage, key, order);
    return order;
  }

  return {
    getEntitlement: () =>
      readEntitlement().catch(() => ({ state: 'none', expiresAt: null })),
    async getOffer() {
      const [prices] = await Promise.all([
        api.getPrices(),
        inTurn(checkOrders),
      ]);
      return {
        prices,
        pendingOrder: (await ordersIn('pending')).at(-1) ?? null,
      };
    },
    async purchase(plan) {
      const order = await inTurn(() => openOrder(plan));
      await links.open(order.url);
      return 'pending';
    },
    restore: () => inTurn(checkOrders),
    async openManagement() {
      const order = (await ordersIn('paid')).at(-1);
      if (order) await links.open(order.url);
    },
    onChange(listener) {
      checkInBackground();
      return combineUnsubscribes(
        changes.subscribe(listener),
        onReturnToApp(lifecycle, checkInBackground),
      );
    },
  };
}
