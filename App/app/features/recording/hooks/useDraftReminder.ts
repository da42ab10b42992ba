import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import {
  selectIsAnyDraftUnreadable,
  selectUnsavedDrafts,
  selectWasTakeLost,
} from '@app/features/memos/draftsSlice';
import type { Reminder } from '@app/components/ReminderCard';

import { draftName } from '../describeDraft';

/** What My tags says about a lost take or unsaved memos. */
export default function useDraftReminder(): Reminder | null {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const wasTakeLost = useAppSelector(selectWasTakeLost);
  const isAnyUnreadable = useAppSelector(selectIsAnyDraftUnreadable);
  const drafts = useAppSelector(selectUnsavedDrafts);
  const [first] = drafts;
  const name = useAppSelector(state => first && draftName(state, first, i18n));

  if (wasTakeLost) {
    return {
      icon: 'microphoneOff',
      label: t('unsaved.lost'),
      announcement: t('unsaved.lostReason'),
      onPress: () => navigation.navigate('UnsavedMemos'),
    };
  }
  if (isAnyUnreadable) {
    return {
      icon: 'warning',
      label: t('unsaved.unreadable'),
      announcement: t('unsaved.unreadable'),
      onPress: () => navigation.navigate('UnsavedMemos'),
    };
  }
  if (!first) return null;

  const count = drafts.length;
  const announcement = t('unsaved.waiting', { count });
  if (count > 1) {
    return {
      icon: 'draft',
      label: t('unsaved.several', { count }),
      announcement,
      onPress: () => navigation.navigate('UnsavedMemos'),
    };
  }
  return {
    icon: 'draft',
    label: t('unsaved.one'),
    detail: name,
    announcement,
    onPress: () => navigation.navigate('Record', { draftId: first.id }),
  };
}
