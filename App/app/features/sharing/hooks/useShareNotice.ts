import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';
import type { ShareProblem } from '@tapeko/data/memos/shareJobs';

import { useAppSelector } from '@app/redux/hooks';
import { selectIsOnline } from '@app/features/app/slice';
import type { Action } from '@app/hooks/useAction';
import type { IconName } from '@app/theme/icons';

import { retryNow, shareOnline, writeShareLink } from '../shareOnline';
import { selectShareError, selectShareProblem } from '../slice';

type Remedy = { icon: IconName; label: string; onPress: () => void };

type ShareNotice = {
  problem: ShareProblem;
  message: string;
  /** Null if the outbox has already announced the problem. */
  announcement: string | null;
  /** Null if trying again cannot help. */
  remedy: Remedy | null;
  canDismiss: boolean;
};

/** What is wrong with a memo's share, why, and what its owner can do. Null if all is well. */
export default function useShareNotice(
  memo: Memo,
  run: Action['run'],
): ShareNotice | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const problem = useAppSelector(state => selectShareProblem(state, memo));
  const error = useAppSelector(state => selectShareError(state, memo));
  if (!problem) return null;

  const isOver = problem === 'failed' || problem === 'ended';

  function getCause(): string | null {
    if (problem === 'linkNotOnTag') return null;
    if (!isOnline && !isOver) return t('share.waitsForNetwork');
    if (problem === 'notUploaded' || problem === 'notRevoked') return null;
    return error && error !== 'shareGone' ? t(`errors.${error}`) : null;
  }

  function getRemedy(): Remedy | null {
    if (problem === 'linkNotOnTag') {
      return {
        icon: 'link',
        label: t('share.writeLink'),
        onPress: () => run(writeShareLink(memo.id)),
      };
    }
    if (isOver) {
      return {
        icon: 'replay',
        label:
          problem === 'ended' ? t('share.shareAgain') : t('common.tryAgain'),
        onPress: () => run(shareOnline(memo.id)),
      };
    }
    if (!isOnline || problem === 'notUploaded' || error === 'notAMember')
      return null;
    return {
      icon: 'replay',
      label: t('common.tryAgain'),
      onPress: () => run(retryNow()),
    };
  }

  const message = [t(`share.problem.${problem}`), getCause()]
    .filter(Boolean)
    .join(' ');
  return {
    problem,
    message,
    announcement: isOver && error ? null : message,
    remedy: getRemedy(),
    canDismiss: isOver,
  };
}
