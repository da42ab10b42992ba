import { randomInt } from 'node:crypto';

import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';

import type {
  OrderRecord,
  OrderRecordsQuery,
} from '@tapeko/data/api/admin/orders';
import type { NewOrder, Price } from '@tapeko/data/api/orders';
import type { Page } from '@tapeko/data/api/paging';

import { onlyRow, type Queryable } from '../database/connection';
import { toPage } from '../database/paging';
import { orders } from '../database/schema';
import { HttpError } from '../http/httpError';
import { hashSecret } from '../secrets';

type OrderRow = typeof orders.$inferSelect;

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

/** An order and its renewals form a series, named by the first one's reference. */
function seriesOf(order: OrderRow): string {
  return order.firstReference ?? order.reference;
}

/**
 * Returns when each paid year in the series of `rows` ends, by reference. A year
 * starts at its payment or at the end of the year before, whichever is later.
 * Nothing of this is stored, so a refund moves the later years forward.
 */
async function findExpiryDates(
  database: Queryable,
  rows: OrderRow[],
): Promise<Map<string, Date>> {
  const series = rows.map(seriesOf);
  const paidYears = await database
    .select()
    .from(orders)
    .where(
      and(
        or(
          inArray(orders.reference, series),
          inArray(orders.firstReference, series),
        ),
        eq(orders.plan, 'yearly'),
        eq(orders.state, 'paid'),
      ),
    )
    .orderBy(orders.paidAt, orders.reference);

  const expiryDates = new Map<string, Date>();
  const seriesEnds = new Map<string, Date>();
  for (const order of paidYears) {
    if (!order.paidAt) continue;
    const previousEnd = seriesEnds.get(seriesOf(order));
    const start =
      previousEnd && previousEnd > order.paidAt ? previousEnd : order.paidAt;
    const end = addYear(start);
    expiryDates.set(order.reference, end);
    seriesEnds.set(seriesOf(order), end);
  }
  return expiryDates;
}

function toRecord(row: OrderRow, expiryDates: Map<string, Date>): OrderRecord {
  const { keyHash, firstReference, createdAt, paidAt, ...order } = row;
  return {
    ...order,
    createdAt: createdAt.toISOString(),
    paidAt: paidAt?.toISOString() ?? null,
    expiresAt: expiryDates.get(row.reference)?.toISOString() ?? null,
  };
}

async function findRow(
  database: Queryable,
  key: string,
): Promise<OrderRow | undefined> {
  const [row] = await database
    .select()
    .from(orders)
    .where(eq(orders.keyHash, hashSecret(key)));
  return row;
}

export async function findOrder(
  database: Queryable,
  key: string,
): Promise<OrderRecord | undefined> {
  const row = await findRow(database, key);
  return row && toRecord(row, await findExpiryDates(database, [row]));
}

/** If a request with the same key got there first, returns its order. */
export async function createOrder(
  database: Queryable,
  { key, renews }: NewOrder,
  price: Price,
): Promise<OrderRecord> {
  let firstReference: string | undefined;
  if (renews) {
    const renewed = await findRow(database, renews);
    if (!renewed) {
      throw new HttpError(404, 'body.renews: No order has this key.');
    }
    firstReference = seriesOf(renewed);
  }

  const keyHash = hashSecret(key);
  const rows = await database
    .insert(orders)
    .values({ reference: newReference(), keyHash, firstReference, ...price })
    .onConflictDoUpdate({ target: orders.keyHash, set: { keyHash } })
    .returning();
  return toRecord(onlyRow(rows), await findExpiryDates(database, rows));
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
  const expiryDates = await findExpiryDates(database, rows);
  const records = rows.map(row => toRecord(row, expiryDates));
  return toPage(records, limit, order => order.reference);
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
  return row && toRecord(row, await findExpiryDates(database, [row]));
}
