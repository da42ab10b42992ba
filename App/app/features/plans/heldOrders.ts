import { z } from 'zod';

import { orderKeySchema, orderSchema } from '@tapeko/data/api/orders';
import { parseJson } from '@tapeko/data/parseJson';

import type { StorageService } from '@app/services/storage';

const KEYS = 'orderKeys';
const MIRROR = 'orders';

const mirrorSchema = z.record(z.string(), orderSchema);

/** What the server last said of each order, by key, for use offline. */
export type OrderMirror = z.infer<typeof mirrorSchema>;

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

export async function mirrorOrders(
  storage: StorageService,
  orders: OrderMirror,
): Promise<void> {
  await storage.set({
    [MIRROR]: JSON.stringify({ ...(await readOrders(storage)), ...orders }),
  });
}
