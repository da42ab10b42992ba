import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import { dayForm, formatDate, formatTime } from '@app/i18n/formats';

/** "Last checked yesterday at 18:05", or null if there has been no check. */
export default function useLastCheckedText(
  checkedAt: string | null,
): string | null {
  const { t, i18n } = useTranslation();
  // "Today" turns into "yesterday" at midnight.
  useAppSelector(selectToday);

  if (!checkedAt) return null;
  return t(`family.lastChecked.${dayForm(checkedAt)}`, {
    date: formatDate(checkedAt, i18n),
    time: formatTime(checkedAt, i18n),
  });
}
