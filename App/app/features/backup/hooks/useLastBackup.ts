import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { formatDate } from '@app/i18n/formats';

import { selectLastBackupAt } from '../slice';

export default function useLastBackup(): string {
  const { t, i18n } = useTranslation();
  const madeAt = useAppSelector(selectLastBackupAt);
  return madeAt
    ? t('backup.lastMade', { date: formatDate(madeAt, i18n) })
    : t('backup.neverMade');
}
