import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';

import { selectDueMemos, selectPassedCount } from './selectors';

/** Such as "1 past its date, 2 this week". Null if nothing is due. */
export default function useDueSummary(): string | null {
  const { t } = useTranslation();
  const dueCount = useAppSelector(selectDueMemos).length;
  const passedCount = useAppSelector(selectPassedCount);
  if (dueCount === 0) return null;

  const passed = t('useSoon.passed', { count: passedCount });
  const thisWeek = t('useSoon.thisWeek', { count: dueCount - passedCount });
  if (passedCount === 0) return thisWeek;
  if (passedCount === dueCount) return passed;
  return t('useSoon.both', { passed, thisWeek });
}
