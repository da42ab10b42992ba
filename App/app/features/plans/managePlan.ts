import { isPaid } from '@tapeko/data/entitlement';

import type { AppThunk } from '@app/hooks/store';

/** Opens the paid plan's own page or, without one, the Paywall. */
export default function managePlan(): AppThunk {
  return async (_dispatch, _getState, { entitlements, screens }) => {
    if (isPaid(await entitlements.getEntitlement()))
      await entitlements.openManagement();
    else screens.open('Paywall');
  };
}
