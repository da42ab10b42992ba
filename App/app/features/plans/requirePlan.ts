import { isActive } from '@tapeko/data/entitlement';

import type { AppThunk } from '@app/redux/store';
import { selectScanCount } from '@app/features/tags/slice';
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

function offerPlans(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { router }) => {
    dispatch(countUsage('paywall_shown'));
    router.close('Paywall');
    router.open('Paywall');
    await router.whenClosed('Paywall');
    return dispatch(checkPlan());
  };
}

/**
 * Shows the Paywall if needed, and resolves whether the action may go on. A tag
 * scanned meanwhile takes the action's place.
 */
export function requirePlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { speaker }) => {
    const scans = selectScanCount(getState());
    const isWanted = (): boolean => selectScanCount(getState()) === scans;

    speaker.stop();
    if (await dispatch(checkPlan())) return isWanted();
    if (!isWanted()) return false;
    const hasPlan = await dispatch(offerPlans());
    return hasPlan && isWanted();
  };
}
