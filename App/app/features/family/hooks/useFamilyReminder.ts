import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import type { Reminder } from '@app/components/ReminderCard';

import { selectMembership } from '../slice';
import useUnsendableMemos from './useUnsendableMemos';

/** For My tags: this phone is cut off, or has memos that cannot be sent. */
export default function useFamilyReminder(): Reminder | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCutOff = useAppSelector(state => selectMembership(state)?.isCutOff);
  const count = useUnsendableMemos().length;

  if (isCutOff) {
    return {
      icon: 'warning',
      label: t('family.cutOff.title'),
      detail: t('family.cutOff.reminder'),
      announcement: t('errors.notAMember'),
      onPress: () => navigation.navigate('Family'),
    };
  }
  if (count > 0) {
    const label = t('family.unsendable.reminder', { count });
    return {
      icon: 'warning',
      label,
      announcement: label,
      onPress: () => navigation.navigate('Family'),
    };
  }
  return null;
}
