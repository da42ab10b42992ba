import { isBetterPlan, isPaid, type Plan } from '@tapeko/data/entitlement';

import type { AppThunk } from '@app/redux/store';
import { AppError } from '@app/errors';

import { checkPlan } from './requirePlan';
import { entitlementChanged, selectEntitlement } from './slice';

export function buyPlan(plan: Plan): AppThunk {
  return async (dispatch, _getState, { entitlements, i18n, speaker }) => {
    try {
      const result = await entitlements.purchase(plan);
      if (result === 'cancelled') speaker.announce(i18n.t('plans.cancelled'));
    } catch (cause) {
      throw new AppError('purchaseFailed', { cause });
    }
    await dispatch(checkPlan());
  };
}

export function restorePurchases(): AppThunk {
  return async (dispatch, getState, { entitlements }) => {
    const before = selectEntitlement(getState());
    let restored;
    try {
      restored = await entitlements.restore();
    } catch (cause) {
      throw new AppError('purchasesOutOfReach', { cause });
    }
    dispatch(entitlementChanged(restored));

    if (!isPaid(restored)) throw new AppError('nothingToRestore');
    if (!isBetterPlan(restored, before))
      throw new AppError('nothingNewToRestore');
  };
}
