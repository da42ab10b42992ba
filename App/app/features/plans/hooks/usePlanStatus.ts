import { useTranslation } from 'react-i18next';
import { millisecondsInDay } from 'date-fns/constants';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import { formatFullDate } from '@app/i18n/formats';

import { selectEntitlement } from '../slice';

/** One line on the trial or plan, such as "Free trial: 12 days left". */
export default function usePlanStatus(): string {
  const { t, i18n } = useTranslation();
  const entitlement = useAppSelector(selectEntitlement);
  // The days left are counted again on each new day.
  useAppSelector(selectToday);
  if (!entitlement) return '';

  const { state, expiresAt } = entitlement;
  if (state === 'trial' && expiresAt) {
    const daysLeft = Math.ceil(
      (Date.parse(expiresAt) - Date.now()) / millisecondsInDay,
    );
    return t('plans.trialDays', { count: Math.max(1, daysLeft) });
  }
  if (state === 'yearly' && expiresAt)
    return t('plans.yearlyUntil', { date: formatFullDate(expiresAt, i18n) });
  return t(`plans.status.${state}`);
}
