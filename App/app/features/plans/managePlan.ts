import type { AppThunk } from '@app/hooks/store';

import { checkPlan } from './requirePlan';
import { selectHasPaid } from './slice';

/** Opens the paid plan's own page or, without one, the Paywall. */
export default function managePlan(): AppThunk {
  return async (dispatch, getState, { entitlements, screens }) => {
    await dispatch(checkPlan());
    if (selectHasPaid(getState())) await entitlements.openManagement();
    else screens.open('Paywall');
  };
}
