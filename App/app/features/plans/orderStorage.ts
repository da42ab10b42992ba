import * as z from 'zod';

import {
  type Order,
  orderKeySchema,
  orderSchema,
} from '@tapeko/data/api/orders';
import { parseJson } from '@tapeko/data/parseJson';

import type { StorageService } from '@app/services/storage';

const KEYS = 'orderKeys';
const MIRROR = 'orders';

const mirrorSchema = z.record(z.string(), orderSchema);

/** What the server last said of each order, by key, for use offline. */
type OrderMirror = z.infer<typeof mirrorSchema>;

export async function readOrderKeys(
  storage: StorageService,
): Promise<string[]> {
  return parseJson(z.array(orderKeySchema), await storage.get(KEYS)) ?? [];
}

export async function addOrderKeys(
  storage: StorageService,
  keys: string[],
): Promise<void> {
  const all = new Set([...(await readOrderKeys(storage)), ...keys]);
  await storage.set({ [KEYS]: JSON.stringify([...all]) });
}

export async function readOrders(
  storage: StorageService,
): Promise<OrderMirror> {
  return parseJson(mirrorSchema, await storage.get(MIRROR)) ?? {};
}

export async function mirrorOrder(
  storage: StorageService,
  key: string,
  order: Order,
): Promise<void> {
  const orders = { ...(await readOrders(storage)), [key]: order };
  await storage.set({ [MIRROR]: JSON.stringify(orders) });
}

/** An order that the server has lost can no longer be paid. A paid one stands. */
export async function forgetUnlessPaid(
  storage: StorageService,
  key: string,
): Promise<void> {
  const { [key]: order, ...others } = await readOrders(storage);
  if (order && order.state !== 'paid')
    await storage.set({ [MIRROR]: JSON.stringify(others) });
}
