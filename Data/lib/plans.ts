import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { Order } from './api/orders';
import { type Entitlement, type Plan, TRIAL_DAYS } from './entitlement';

/** Times are in milliseconds since 1970. */
export const trialSchema = z.object({
  startedAt: z.number(),
  /** What the phone's clock showed at the last look. */
  clockAt: z.number(),
  /** The sum of the clock's leaps, forward and back. */
  leapMs: z.number().default(0),
});
export type Trial = z.infer<typeof trialSchema>;

/** A step this long is more likely a corrected year than a user who stayed away. */
const LEAP_MS = 180 * millisecondsInDay;

/** Starts the trial, or notes how the clock has moved since the last look. */
export function advanceTrial(trial: Trial | null, now: number): Trial {
  if (!trial) return { startedAt: now, clockAt: now, leapMs: 0 };

  const step = now - trial.clockAt;
  const leap = Math.abs(step) >= LEAP_MS ? step : 0;
  return { ...trial, clockAt: now, leapMs: trial.leapMs + leap };
}

/**
 * The time since the start, leaps forward aside. No count of used days is stored,
 * so a wrong clock has no effect once it is right again.
 */
function usedMs({ startedAt, leapMs }: Trial, now: number): number {
  return Math.max(0, now - startedAt - Math.max(0, leapMs));
}

export function entitlementOf(
  trial: Trial,
  orders: Order[],
  now: number,
): Entitlement {
  const paid = orders.filter(order => order.state === 'paid');
  if (paid.some(order => order.plan === 'lifetime'))
    return { state: 'lifetime', expiresAt: null };

  const paidUntil = paid
    .map(order => order.expiresAt ?? '')
    .sort()
    .at(-1);
  if (paidUntil) {
    const state = Date.parse(paidUntil) > now ? 'yearly' : 'expired';
    return { state, expiresAt: paidUntil };
  }

  const trialLeft = TRIAL_DAYS * millisecondsInDay - usedMs(trial, now);
  if (trialLeft <= 0) return { state: 'expired', expiresAt: null };
  return { state: 'trial', expiresAt: new Date(now + trialLeft).toISOString() };
}

/**
 * Takes the orders oldest first. One from before the latest paid order counts as
 * abandoned, because paying it would not add to that plan.
 */
export function findPendingOrder(
  orders: Order[],
  plan: Plan,
): Order | undefined {
  const lastPaid = orders.map(order => order.state).lastIndexOf('paid');
  return orders
    .slice(lastPaid + 1)
    .find(order => order.state === 'pending' && order.plan === plan);
}

/** The key of the paid year that ends last. */
export function findKeyToRenew(
  ordersByKey: Record<string, Order>,
): string | undefined {
  const paidYears = Object.entries(ordersByKey).flatMap(
    ([key, { expiresAt }]) =>
      expiresAt ? { key, endsAt: Date.parse(expiresAt) } : [],
  );
  return paidYears.sort((one, other) => other.endsAt - one.endsAt)[0]?.key;
}
