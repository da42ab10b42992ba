import type { AppThunk } from '@app/redux/store';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { checkPlan } from './requirePlan';
import { entitlementChanged } from './slice';

/** Keeps the store's entitlement current. */
export default function watchPlan(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { entitlements, lifecycle }) => {
    void dispatch(checkPlan());
    return combineUnsubscribes(
      entitlements.onChange(entitlement =>
        dispatch(entitlementChanged(entitlement)),
      ),
      // A trial can end while the app is in the background.
      lifecycle.onChange(appState => {
        if (appState === 'active') void dispatch(checkPlan());
      }),
    );
  };
}
