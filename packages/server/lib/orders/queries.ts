import { randomInt } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';

import type {
  OrderRecord,
  OrderRecordsQuery,
} from '@tapeko/data/api/admin/orders';
import type { Price } from '@tapeko/data/api/orders';
import type { Page } from '@tapeko/data/api/paging';

import { onlyRow, type Queryable } from '../database/connection';
import { toPage } from '../database/paging';
import { orders } from '../database/schema';
import { hashSecret } from '../secrets';

/** Leaves out characters that look alike, such as O and 0. */
const REFERENCE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

function newReference(): string {
  const characters = Array.from({ length: 8 }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  );
  return normalizeReference(characters.join(''));
}

/** Turns a bank statement's `k7qm3xwa` into `K7QM-3XWA`. */
function normalizeReference(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}

function addYear(date: Date): Date {
  const later = new Date(date);
  later.setUTCFullYear(date.getUTCFullYear() + 1);
  return later;
}

function toRecord(row: typeof orders.$inferSelect): OrderRecord {
  const { keyHash, createdAt, paidAt, ...order } = row;
  const expires = paidAt && order.state === 'paid' && order.plan === 'yearly';
  return {
    ...order,
    createdAt: createdAt.toISOString(),
    paidAt: paidAt?.toISOString() ?? null,
    expiresAt: expires ? addYear(paidAt).toISOString() : null,
  };
}

export async function findOrder(
  database: Queryable,
  key: string,
): Promise<OrderRecord | undefined> {
  const [row] = await database
    .select()
    .from(orders)
    .where(eq(orders.keyHash, hashSecret(key)));
  return row && toRecord(row);
}

/** If a request with the same key got there first, returns its order. */
export async function createOrder(
  database: Queryable,
  key: string,
  price: Price,
): Promise<OrderRecord> {
  const keyHash = hashSecret(key);
  const rows = await database
    .insert(orders)
    .values({ reference: newReference(), keyHash, ...price })
    .onConflictDoUpdate({ target: orders.keyHash, set: { keyHash } })
    .returning();
  return toRecord(onlyRow(rows));
}

export async function listOrders(
  database: Queryable,
  { state, after, limit }: OrderRecordsQuery,
): Promise<Page<OrderRecord>> {
  const rows = await database
    .select()
    .from(orders)
    .where(
      and(
        state ? eq(orders.state, state) : undefined,
        after ? gt(orders.reference, after) : undefined,
      ),
    )
    .orderBy(orders.reference)
    .limit(limit + 1);
  return toPage(rows.map(toRecord), limit, order => order.reference);
}

/** Marking a paid order paid again keeps its date, and so its expiry. */
export async function markOrder(
  database: Queryable,
  reference: string,
  state: 'paid' | 'refunded',
): Promise<OrderRecord | undefined> {
  const paidAt = sql`case ${orders.state} when 'paid' then ${orders.paidAt} else now() end`;
  const [row] = await database
    .update(orders)
    .set(state === 'paid' ? { state, paidAt } : { state })
    .where(eq(orders.reference, normalizeReference(reference)))
    .returning();
  return row && toRecord(row);
}
