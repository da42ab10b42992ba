import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import type { BadgeProps } from '@app/components/Badge';

import { selectShareProblem } from '../slice';

/** The badge for a memo whose share needs its owner. */
export default function useShareBadge(memo: Memo): BadgeProps | null {
  const { t } = useTranslation();
  const problem = useAppSelector(state => selectShareProblem(state, memo));
  if (!problem) return null;

  return {
    icon: problem === 'linkNotOnTag' ? 'unlink' : 'warning',
    label: t(`share.badge.${problem}`),
    tone: 'soon',
  };
}
