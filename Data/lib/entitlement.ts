import * as z from 'zod';

export const TRIAL_DAYS = 14;

export const planSchema = z.enum(['yearly', 'lifetime']);
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  state: z.enum(['none', 'trial', 'yearly', 'lifetime', 'expired']),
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
