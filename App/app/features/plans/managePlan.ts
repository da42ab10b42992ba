import type { AppThunk } from '@app/redux/store';

import { checkPlan } from './requirePlan';
import { selectEntitlement } from './slice';

/** Opens the Paywall to buy, renew or upgrade. A lifetime plan has only its own page. */
export default function managePlan(): AppThunk {
  return async (dispatch, getState, { entitlements, router }) => {
    await dispatch(checkPlan());
    if (selectEntitlement(getState())?.state === 'lifetime')
      await entitlements.openManagement();
    else router.open('Paywall');
  };
}
