import type { AppThunk } from '@app/redux/store';

import { checkPlan } from './requirePlan';
import { selectHasPaid } from './slice';

/** Opens the paid plan's own page or, without one, the Paywall. */
export default function managePlan(): AppThunk {
  return async (dispatch, getState, { entitlements, router }) => {
    await dispatch(checkPlan());
    if (selectHasPaid(getState())) await entitlements.openManagement();
    else router.open('Paywall');
  };
}
