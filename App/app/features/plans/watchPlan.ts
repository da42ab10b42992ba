import type { AppStore } from '@app/redux/store';
import type { Services } from '@app/services';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { checkPlan } from './requirePlan';
import { entitlementChanged } from './slice';

export default function watchPlan(
  { dispatch }: AppStore,
  { entitlements, lifecycle }: Services,
): Unsubscribe {
  void dispatch(checkPlan());
  return combineUnsubscribes(
    entitlements.onChange(entitlement =>
      dispatch(entitlementChanged(entitlement)),
    ),
    // A trial can end while the app is in the background.
    lifecycle.onChange(
      appState => appState === 'active' && dispatch(checkPlan()),
    ),
  );
}
