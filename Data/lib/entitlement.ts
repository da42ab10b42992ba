import * as z from 'zod';

export const TRIAL_DAYS = 14;

export const planSchema = z.enum(['yearly', 'lifetime']);
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  state: z.enum(['none', 'trial', 'yearly', 'lifetime', 'expired']),
  /** Once expired, this is when the paid year ended, or null after the trial. */
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPaid({ state }: Entitlement): boolean {
  return state === 'yearly' || state === 'lifetime';
}

/** Whether the user may record, replace, move and lock. Playing is always free. */
export function isActive(entitlement: Entitlement): boolean {
  return entitlement.state === 'trial' || isPaid(entitlement);
}

/** Whether a plan was bought, upgraded or renewed since `before`. */
export function isBetterPlan(
  current: Entitlement,
  before: Entitlement | null,
): boolean {
  if (!isPaid(current) || before?.state === 'lifetime') return false;
  if (current.state !== before?.state) return true;
  return (current.expiresAt ?? '') > (before.expiresAt ?? '');
}
