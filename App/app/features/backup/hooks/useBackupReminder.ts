import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import type { Reminder } from '@app/components/ReminderCard';

import { selectCountInNoBackup, selectHasShareInNoBackup } from '../slice';

const MANY_MEMOS = 10;

/** Suggests a backup when many memos, or any online share, would be lost with the phone. */
export default function useBackupReminder(): Reminder | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectCountInNoBackup);
  const hasShareInNoBackup = useAppSelector(selectHasShareInNoBackup);
  if (count < MANY_MEMOS && !hasShareInNoBackup) return null;

  return {
    icon: 'backup',
    label: t('backup.remind'),
    detail:
      count >= MANY_MEMOS
        ? t('backup.reminder', { count })
        : t('backup.shareReminder'),
    onPress: () => navigation.navigate('Backup'),
  };
}
