import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { Order } from './api/orders';
import { type Entitlement, type Plan, TRIAL_DAYS } from './entitlement';

/** Times are in milliseconds since 1970. */
export const trialSchema = z.object({
  startedAt: z.number(),
  /** The time as the trial counts it. */
  countedAt: z.number(),
  /** What the phone's clock showed then. */
  clockAt: z.number(),
  /** How much of the counted time came in leaps, and may be a clock's error. */
  leapMs: z.number().default(0),
  isStartCorrected: z.boolean().default(false),
});
export type Trial = z.infer<typeof trialSchema>;

/** A step this long between two looks at the clock may be a wrong month. */
const LEAP_MS = 28 * millisecondsInDay;
/** A step this long is more likely a wrong year than a user who stayed away. */
const WRONG_YEAR_MS = 180 * millisecondsInDay;

/**
 * Starts the trial or moves it on. A clock that is wrong for a while does not end
 * it, and a clock set back neither halts it nor returns days that were used.
 */
export function advanceTrial(trial: Trial | null, now: number): Trial {
  if (!trial)
    return trialSchema.parse({ startedAt: now, countedAt: now, clockAt: now });

  const elapsed = now - trial.clockAt;
  if (elapsed < 0) {
    // The clock went back, which undoes earlier leaps and nothing else.
    const undone = Math.min(-elapsed, trial.leapMs);
    return {
      ...trial,
      countedAt: trial.countedAt - undone,
      leapMs: trial.leapMs - undone,
      clockAt: now,
    };
  }

  // A clock that was set back and is put right again costs no days.
  const countedAt = now >= trial.countedAt ? now : trial.countedAt + elapsed;
  const step = countedAt - trial.countedAt;
  const advanced = { ...trial, countedAt, clockAt: now };

  if (step >= WRONG_YEAR_MS && !trial.isStartCorrected)
    return {
      ...advanced,
      startedAt: trial.startedAt + step,
      isStartCorrected: true,
    };
  if (step >= LEAP_MS) return { ...advanced, leapMs: trial.leapMs + step };
  return advanced;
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

  const trialLeft =
    trial.startedAt + TRIAL_DAYS * millisecondsInDay - trial.countedAt;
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
