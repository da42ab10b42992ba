import { z } from 'zod';

export const TRIAL_DAYS = 14;

export const planSchema = z.enum(['yearly', 'lifetime']);
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  state: z.enum(['none', 'trial', 'yearly', 'lifetime', 'expired']),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Whether the user may record, replace, move and lock. Playing is always free. */
export function isActive({ state }: Entitlement): boolean {
  return state === 'trial' || state === 'yearly' || state === 'lifetime';
}
