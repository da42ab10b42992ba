import { isActive } from '@tapeko/data/entitlement';

import { countUsage } from '@app/features/usage/slice';
import type { AppThunk } from '@app/hooks/store';

import { entitlementChanged } from './slice';

/** Brings the entitlement up to date, and resolves whether it is active. */
export function checkPlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { entitlements }) => {
    const entitlement = await entitlements.getEntitlement();
    dispatch(entitlementChanged(entitlement));
    return isActive(entitlement);
  };
}

/** Shows the Paywall if needed, and resolves whether the action may go on. */
export function requirePlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { screens, speaker }) => {
    if (await dispatch(checkPlan())) return true;

    speaker.stop();
    const isCurrent = speaker.reserve();
    dispatch(countUsage('paywall_shown'));
    screens.close('Paywall');
    screens.open('Paywall');
    await screens.whenClosed('Paywall');
    // A tag scanned over the Paywall replaces the action that opened it.
    return (await dispatch(checkPlan())) && isCurrent();
  };
}
