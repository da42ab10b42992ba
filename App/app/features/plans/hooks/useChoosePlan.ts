import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';

import { isPaid, type Plan } from '@tapeko/data/entitlement';

import { useAppSelector } from '@app/redux/hooks';
import { AppError } from '@app/errors';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/context';
import type { Offer } from '@app/services/entitlements';

import { checkPlan } from '../requirePlan';
import { selectHasPaid } from '../slice';

type ChoosePlan = {
  prices: Offer['prices'];
  /** Undefined while there is nothing to buy. */
  plan: Plan | undefined;
  /** Why there is nothing to buy, or which order awaits payment. */
  status: string | null;
  error: string | null;
  /** Set when the prices could not be loaded. */
  reload: (() => void) | null;
  choose(plan: Plan): void;
  buy(plan: Plan): void;
  restore(): void;
};

export default function useChoosePlan(): ChoosePlan {
  const { t } = useTranslation();
  const { entitlements, router, speaker } = useServices();
  const action = useAction();
  const offer = useQuery({
    queryKey: ['offer'],
    queryFn: () => entitlements.getOffer(),
  });
  const [chosen, choose] = useState<Plan>();
  const hasPaid = useAppSelector(selectHasPaid);

  // A pending order can be paid at any moment, not only after a press.
  useEffect(() => {
    if (!hasPaid) return;
    speaker.announceSuccess(t('plans.active'));
    router.close('Paywall');
  }, [hasPaid, router, speaker, t]);

  function describeOffer(): string | null {
    if (offer.isError) return t('errors.pricesOutOfReach');
    if (!offer.data) return null;
    if (offer.data.pendingOrder)
      return t('plans.pending', {
        reference: offer.data.pendingOrder.reference,
      });
    return offer.data.prices.length === 0 ? t('plans.nothingOnSale') : null;
  }
  const status = describeOffer();
  useAnnouncement(status);

  const prices = offer.data?.prices ?? [];
  return {
    prices,
    plan: chosen ?? offer.data?.pendingOrder?.plan ?? prices[0]?.plan,
    status: offer.isPending || action.isRunning ? t('common.loading') : status,
    error: action.error,
    reload: offer.isError ? offer.refetch : null,
    choose,
    buy: plan =>
      action.run(async dispatch => {
        const result = await entitlements.purchase(plan).catch(cause => {
          throw new AppError('purchaseFailed', { cause });
        });
        if (result === 'cancelled') speaker.announce(t('plans.cancelled'));
        if (result === 'pending') await offer.refetch();
        await dispatch(checkPlan());
      }),
    restore: () =>
      action.run(async dispatch => {
        const restored = await entitlements.restore().catch(cause => {
          throw new AppError('purchasesOutOfReach', { cause });
        });
        if (!isPaid(restored)) throw new AppError('nothingToRestore');
        await dispatch(checkPlan());
      }),
  };
}
