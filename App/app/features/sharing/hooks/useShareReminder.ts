import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { memoName } from '@app/features/memos/describeMemo';
import type { Reminder } from '@app/components/ReminderCard';

import { selectWorstShareProblem } from '../slice';

/** The reminder on My tags for the share that needs its owner most. */
export default function useShareReminder(): Reminder | null {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const worst = useAppSelector(selectWorstShareProblem);
  if (!worst) return null;

  const { problem, memo, otherCount } = worst;
  const name = memoName(memo, i18n);
  return {
    icon: problem === 'linkNotOnTag' ? 'link' : 'warning',
    label: t(`share.reminder.${problem}`),
    detail:
      otherCount > 0 ? t('share.andMore', { name, count: otherCount }) : name,
    onPress: () => navigation.navigate('Share', { memoId: memo.id }),
  };
}
