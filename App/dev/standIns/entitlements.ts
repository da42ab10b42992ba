import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement, TRIAL_DAYS } from '@tapeko/data/entitlement';

import type { EntitlementService, Offer } from '@app/services/entitlements';

import type { Print } from './output';
import {
  createSwitches,
  type PhoneSwitches,
  type Switches,
  watchSwitch,
} from './switches';

const DAYS_LEFT = {
  none: null,
  trial: TRIAL_DAYS,
  yearly: 365,
  lifetime: null,
  expired: null,
};

const YEARLY = { plan: 'yearly', amount: 19.99, currency: 'EUR' } as const;
const LIFETIME = { plan: 'lifetime', amount: 59.99, currency: 'EUR' } as const;

const OFFERS: Record<PhoneSwitches['offer'], Offer> = {
  usual: { prices: [YEARLY, LIFETIME] },
  orderPending: {
    prices: [YEARLY, { ...LIFETIME, pendingReference: 'K7QM-4WXD' }],
  },
  nothingOnSale: { prices: [] },
  garbled: { prices: [{ ...YEARLY, currency: 'no currency' }] },
};

export type FakeEntitlements = EntitlementService & {
  setState(state: Entitlement['state']): void;
  setNextPurchase(outcome: PhoneSwitches['nextPurchase']): void;
};

/** Starts on the first day of the trial, unless the switches say otherwise. */
export function createFakeEntitlements(
  switches: Switches = createSwitches(),
  print: Print = console.log,
): FakeEntitlements {
  const firstStart = Date.now();
  let renewedDays = 0;
  const onStateChange = watchSwitch(switches, 'entitlement');

  function current(): Entitlement {
    const state = switches.get().entitlement;
    const days = DAYS_LEFT[state];
    if (days === null) return { state, expiresAt: null };
    const totalDays = state === 'yearly' ? days + renewedDays : days;
    const expiry = new Date(firstStart + totalDays * millisecondsInDay);
    return { state, expiresAt: expiry.toISOString() };
  }

  return {
    getEntitlement: async () => current(),
    async getOffer() {
      const { offer, offline } = switches.get();
      if (offline) throw new Error('The phone is offline');
      return OFFERS[offer];
    },
    async purchase(plan) {
      const { nextPurchase } = switches.get();
      switches.set({ nextPurchase: 'succeeds' });
      if (nextPurchase === 'fails') throw new Error('The purchase failed');
      if (nextPurchase === 'cancelled') return 'cancelled';
      if (plan === switches.get().entitlement) renewedDays += DAYS_LEFT.yearly;
      switches.set({ entitlement: plan, ownedPlan: plan });
      return 'purchased';
    },
    async restore() {
      const { ownedPlan } = switches.get();
      if (ownedPlan !== 'none') switches.set({ entitlement: ownedPlan });
      return current();
    },
    onChange: listener => onStateChange(() => listener(current())),
    openManagement: async () => print('Opened: subscription management'),
    setState: entitlement => switches.set({ entitlement }),
    setNextPurchase: nextPurchase => switches.set({ nextPurchase }),
  };
}
