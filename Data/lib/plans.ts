import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { Order } from './api/orders';
import { type Entitlement, TRIAL_DAYS } from './entitlement';

/** Times are in milliseconds since 1970. */
export const trialSchema = z.object({
  startedAt: z.number(),
  /** The time as the trial counts it, which never runs backwards. */
  countedAt: z.number(),
  /** What the phone's clock showed then. */
  clockAt: z.number(),
});
export type Trial = z.infer<typeof trialSchema>;

/** Starts the trial or moves it on. A clock set back neither extends nor halts it. */
export function advanceTrial(trial: Trial | null, now: number): Trial {
  if (!trial) return { startedAt: now, countedAt: now, clockAt: now };

  const elapsed = Math.max(0, now - trial.clockAt);
  const countedAt = now >= trial.countedAt ? now : trial.countedAt + elapsed;
  return { ...trial, countedAt, clockAt: now };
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
  if (paidUntil && Date.parse(paidUntil) > now)
    return { state: 'yearly', expiresAt: paidUntil };

  const trialLeft =
    trial.startedAt + TRIAL_DAYS * millisecondsInDay - trial.countedAt;
  if (trialLeft <= 0) return { state: 'expired', expiresAt: null };
  return { state: 'trial', expiresAt: new Date(now + trialLeft).toISOString() };
}
