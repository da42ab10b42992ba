import { useTranslation } from 'react-i18next';

import { hasContent } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { undeleteMemo } from '@app/features/memos/deleteMemo';
import { selectMemo } from '@app/features/memos/slice';
import {
  recordForTag,
  recordOverTag,
  replaceContent,
} from '@app/features/recording/openRecord';
import describeHeld from '@app/features/tags/describeHeld';
import useAnnouncement from '@app/hooks/useAnnouncement';
import type { Routes } from '@app/routes';

type TagNoticeView = {
  title: string;
  message: string;
  /** Each is null where the tag does not allow it. */
  record: AppThunk | null;
  bringBack: AppThunk | null;
};

function bringBackAndOpen(memoId: string): AppThunk {
  return async (dispatch, _getState, { router }) => {
    await dispatch(undeleteMemo(memoId));
    router.showScanResult('MemoDetail', { memoId });
  };
}

/** What to say of a tag that plays nothing, and what can be done with it. */
export default function useTagNotice({
  notice,
  target,
}: Routes['TagNotice']): TagNoticeView {
  const { t } = useTranslation();
  const deleted = useAppSelector(state =>
    notice.kind === 'deletedMemo'
      ? selectMemo(state, notice.memoId)
      : undefined,
  );
  const isLocked = target?.obstacle === 'readOnly';
  const content = target?.link ? '' : describeHeld(target, t);

  const title = t(`notice.${notice.kind}.title`);
  const message = [
    notice.kind === 'failed'
      ? notice.message
      : t(`notice.${notice.kind}.message`),
    content && t('notice.holds', { content }),
    isLocked && target.link && !deleted && t('notice.readOnly.message'),
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`${title}. ${message}`);

  function chooseRecord(): AppThunk | null {
    // A locked tag keeps its token, so only its own memo can use it again.
    if (deleted && isLocked)
      return deleted.received ? null : replaceContent(deleted.id);
    if (!target || target.obstacle) return null;
    const isAnothers = notice.kind === 'otherPhone' || deleted?.received;
    return isAnothers
      ? recordOverTag(target, 'overwriteOtherPhone')
      : recordForTag(target);
  }

  return {
    title,
    message,
    record: chooseRecord(),
    bringBack:
      deleted && hasContent(deleted) ? bringBackAndOpen(deleted.id) : null,
  };
}
