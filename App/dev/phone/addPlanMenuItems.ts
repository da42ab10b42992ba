import { DevSettings } from 'react-native';

import { entitlementSchema } from '@tapeko/data/entitlement';

import type { FakeEntitlements } from '@dev/standIns/entitlements';

/** Lets React Native's dev menu set the plan and the outcome of the next purchase. */
export default function addPlanMenuItems(fake: FakeEntitlements): void {
  for (const state of entitlementSchema.shape.state.options) {
    DevSettings.addMenuItem(`Plan: ${state}`, () => fake.setState(state));
  }
  for (const outcome of ['fails', 'cancelled'] as const) {
    DevSettings.addMenuItem(`Next purchase: ${outcome}`, () =>
      fake.setNextPurchase(outcome),
    );
  }
}
