import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import useBackupReminder from '@app/features/backup/hooks/useBackupReminder';
import useFamilyReminder from '@app/features/family/hooks/useFamilyReminder';
import { undeleteMemo } from '@app/features/memos/deleteMemo';
import { memoName } from '@app/features/memos/describeMemo';
import {
  selectLastDeleted,
  selectUnreadableCount,
} from '@app/features/memos/slice';
import useDraftReminder from '@app/features/recording/hooks/useDraftReminder';
import useShareReminder from '@app/features/sharing/hooks/useShareReminder';
import type { Reminder } from '@app/components/ReminderCard';
import type { Action } from '@app/hooks/useAction';

function useUnreadableReminder(): Reminder | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectUnreadableCount);
  if (count === 0) return null;

  return {
    icon: 'warning',
    label: t('home.unreadableRow', { count }),
    detail: t('home.unreadableAdvice', { count }),
    announcement: t('home.unreadable', { count }),
    onPress: () => navigation.navigate('Restore'),
  };
}

function useUndoDeleteReminder(run: Action['run']): Reminder | null {
  const { t, i18n } = useTranslation();
  const deleted = useAppSelector(selectLastDeleted);
  if (!deleted) return null;

  return {
    icon: 'undo',
    label: t('deleted.undo'),
    detail: memoName(deleted, i18n),
    opens: false,
    onPress: () => run(undeleteMemo(deleted.id)),
  };
}

/** The most important thing that is unfinished or at risk. Most days there is none. */
export default function useReminder(run: Action['run']): Reminder | null {
  const family = useFamilyReminder();
  const share = useShareReminder();
  const draft = useDraftReminder();
  const unreadable = useUnreadableReminder();
  const undoDelete = useUndoDeleteReminder(run);
  const backup = useBackupReminder();

  // A memo that may play outdated outranks a recording that may be lost.
  return family ?? share ?? draft ?? unreadable ?? undoDelete ?? backup;
}
