import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import useFamilyNotice from '@app/features/family/hooks/useFamilyNotice';
import {
  selectIsStuckOutdated,
  selectOutdatedReason,
} from '@app/features/family/slice';
import SharingNotices from '@app/features/sharing/components/SharingNotices';
import { selectShareProblem } from '@app/features/sharing/slice';
import Notice from '@app/components/Notice';
import type { Action } from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';

type Props = { memo: Memo; hasTag: boolean; action: Action };

/** The most important thing that is wrong with the memo. The page's own error outranks it. */
function MemoNotice({ memo, hasTag, action }: Props): ReactElement | null {
  const { t } = useTranslation();
  const familyNotice = useFamilyNotice(memo);
  const shareProblem = useAppSelector(state => selectShareProblem(state, memo));

  const outdatedReason = useAppSelector(selectOutdatedReason);
  const isStuck = useAppSelector(state => selectIsStuckOutdated(state, memo));
  const outdated = isStuck ? t(`errors.${outdatedReason}`) : null;
  const noTag = hasTag ? null : t('memo.noTag');
  const problem = outdated ?? noTag ?? (shareProblem ? null : familyNotice);
  useAnnouncement(problem);

  if (action.error) return null;
  if (problem) return <Notice message={problem} />;
  return <SharingNotices memo={memo} run={action.run} />;
}

export default MemoNotice;
