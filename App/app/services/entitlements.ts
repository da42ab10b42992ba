import type { Entitlement, Plan } from '@tapeko/data/entitlement';

import type { Subscribe } from './subscription';

type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** `amount` is in whole units of the ISO 4217 `currency`, such as 19.99. */
export type PlanPrice = {
  plan: Plan;
  amount: number;
  currency: string;
  /** Set while an order for this plan awaits payment. The price is then that order's. */
  pendingReference?: string;
};

/** What the Paywall shows. No prices means that nothing is on sale. */
export type Offer = { prices: PlanPrice[] };

export type EntitlementService = {
  /** Answers from the phone alone, so it works offline. Never rejects. */
  getEntitlement(): Promise<Entitlement>;
  /** Also looks for confirmed payments, which `onChange` reports. */
  getOffer(): Promise<Offer>;
  /** Rejects if the purchase failed. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  onChange: Subscribe<Entitlement>;
  openManagement(): Promise<void>;
};
