import type { Entitlement, Plan } from '@tapeko/data/entitlement';

import type { Subscribe } from './subscription';

type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** What the Paywall shows. No prices means that nothing is on sale. */
export type Offer = {
  /** `amount` is in whole units of the ISO 4217 `currency`, such as 19.99. */
  prices: { plan: Plan; amount: number; currency: string }[];
  pendingOrder: { plan: Plan; reference: string } | null;
};

export type EntitlementService = {
  /** Answers from the phone alone, so it works offline. Never rejects. */
  getEntitlement(): Promise<Entitlement>;
  getOffer(): Promise<Offer>;
  /** Rejects if the purchase failed. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  onChange: Subscribe<Entitlement>;
  openManagement(): Promise<void>;
};
