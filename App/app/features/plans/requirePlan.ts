import { isActive } from '@tapeko/data/entitlement';

import type { AppThunk } from '@app/redux/store';
import { countUsage } from '@app/features/usage/slice';

import { entitlementChanged } from './slice';

/** Brings the entitlement up to date, and resolves whether it is active. */
export function checkPlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { entitlements }) => {
    const entitlement = await entitlements.getEntitlement();
    dispatch(entitlementChanged(entitlement));
    return isActive(entitlement);
  };
}

/**
 * Shows the Paywall if needed, and resolves whether the action may go on. A tag
 * scanned meanwhile cancels the action.
 */
export function requirePlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { router, scans, speaker }) => {
    const signal = scans.getSignal();
    speaker.stop();
    const hasPlan = await dispatch(checkPlan());
    if (signal.aborted) return false;
    if (hasPlan) return true;

    dispatch(countUsage('paywall_shown'));
    router.close('Paywall');
    router.open('Paywall');
    await router.whenClosed('Paywall');
    return (await dispatch(checkPlan())) && !signal.aborted;
  };
}
