import { useTranslation } from 'react-i18next';

import { hasContent } from '@tapeko/data/memos/memo';
import { linkOnTag, unwritableReason } from '@tapeko/data/tags/inspectTag';

import { useAppSelector } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { undeleteMemo } from '@app/features/memos/deleteMemo';
import { selectMemo } from '@app/features/memos/slice';
import {
  recordForTag,
  recordOverTag,
  replaceContent,
} from '@app/features/recording/openRecord';
import describeTagContent from '@app/features/tags/describeTagContent';
import useAnnouncement from '@app/hooks/useAnnouncement';
import type { Routes } from '@app/routes';
import { useServices } from '@app/services/context';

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
  tag,
}: Routes['TagNotice']): TagNoticeView {
  const { t } = useTranslation();
  const services = useServices();
  const { linkOrigin } = services.build;
  const deleted = useAppSelector(state =>
    notice.kind === 'deletedMemo'
      ? selectMemo(state, notice.memoId)
      : undefined,
  );
  const isLocked = tag?.access === 'readOnly';
  const link = tag && linkOnTag(tag, linkOrigin);
  const content = tag && !link && describeTagContent(services, tag);

  const title = t(`notice.${notice.kind}.title`);
  const message = [
    notice.kind === 'failed'
      ? notice.message
      : t(`notice.${notice.kind}.message`),
    content && t('notice.holds', { content }),
    isLocked && link && !deleted && t('notice.readOnly.message'),
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`${title}. ${message}`);

  function chooseRecord(): AppThunk | null {
    // A locked tag keeps its token, so only its own memo can use it again.
    if (deleted && isLocked) return replaceContent(deleted.id);
    if (!tag || notice.kind === 'failed' || unwritableReason(tag, linkOrigin))
      return null;
    return notice.kind === 'otherPhone'
      ? recordOverTag(tag, 'overwriteOtherPhone')
      : recordForTag(tag);
  }

  return {
    title,
    message,
    record: chooseRecord(),
    bringBack:
      deleted && hasContent(deleted) ? bringBackAndOpen(deleted.id) : null,
  };
}
