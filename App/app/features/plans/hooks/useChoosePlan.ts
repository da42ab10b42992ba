import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';

import {
  type Entitlement,
  isBetterPlan,
  type Plan,
} from '@tapeko/data/entitlement';

import { useAppSelector } from '@app/redux/hooks';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/context';
import type { PlanPrice } from '@app/services/entitlements';

import { selectEntitlement } from '../slice';

type ChoosePlan = {
  prices: PlanPrice[];
  /** Undefined while there is nothing to buy. */
  plan: Plan | undefined;
  /** Why there is nothing to buy, or that the chosen plan's order awaits payment. */
  status: string | null;
  isLoading: boolean;
  hasLoadFailed: boolean;
  reload(): void;
  choose(plan: Plan): void;
};

/** The operator can confirm a payment at any moment, and the offer's check finds it. */
const POLL_INTERVAL_MS = 10_000;

/** The plans on sale and the user's choice. It closes the Paywall once one is paid. */
export default function useChoosePlan(
  entitlementOnOpening: Entitlement | null,
): ChoosePlan {
  const { t } = useTranslation();
  const { entitlements, router, speaker } = useServices();
  const offer = useQuery({
    queryKey: ['offer'],
    queryFn: () => entitlements.getOffer(),
    refetchInterval: query => (query.state.data ? POLL_INTERVAL_MS : false),
  });
  const [chosenPlan, choose] = useState<Plan>();
  const entitlement = useAppSelector(selectEntitlement);
  const hasBought =
    entitlement !== null && isBetterPlan(entitlement, entitlementOnOpening);

  useEffect(() => {
    if (!hasBought) return;
    speaker.announceSuccess(t('plans.active'));
    router.close('Paywall');
  }, [hasBought, router, speaker, t]);

  const prices = offer.data?.prices ?? [];
  const chosen =
    prices.find(price => price.plan === chosenPlan) ??
    prices.find(price => price.pendingReference) ??
    prices[0];

  function describeOffer(): string | null {
    if (offer.isLoadingError) return t('errors.pricesOutOfReach');
    if (offer.isPending) return null;
    if (!chosen) return t('plans.nothingOnSale');
    const reference = chosen.pendingReference;
    return reference ? t('plans.pending', { reference }) : null;
  }
  const status = describeOffer();
  useAnnouncement(status);

  return {
    prices,
    plan: chosen?.plan,
    status,
    isLoading: offer.isPending,
    hasLoadFailed: offer.isLoadingError,
    reload: () => void offer.refetch(),
    choose,
  };
}
