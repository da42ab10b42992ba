import { useTranslation } from 'react-i18next';

import { hasContent } from '@tapeko/data/memos/memo';
import { linkOnTag, unwritableReason } from '@tapeko/data/tags/inspectTag';

import { useAppSelector } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { undeleteMemo } from '@app/features/memos/deleteMemo';
import { memoName } from '@app/features/memos/describeMemo';
import { selectMemo } from '@app/features/memos/slice';
import {
  recordForTag,
  recordOnLockedTag,
  recordOverTag,
} from '@app/features/recording/openRecord';
import describeTagContent from '@app/features/tags/describeTagContent';
import useAnnouncement from '@app/hooks/useAnnouncement';
import type { Routes } from '@app/routes';
import { useServices } from '@app/services/context';

type TagNoticeView = {
  title: string;
  message: string;
  /** Each action is null where the tag does not allow it. */
  record: AppThunk | null;
  /** Records over a tag that another phone relies on. */
  replace: AppThunk | null;
  bringBack: AppThunk | null;
};

/** What to say of a tag that plays nothing, and what can be done with it. */
export default function useTagNotice({
  notice,
  tag,
}: Routes['TagNotice']): TagNoticeView {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { build, nfc } = services;
  const deleted = useAppSelector(state =>
    notice.kind === 'deletedMemo'
      ? selectMemo(state, notice.memoId)
      : undefined,
  );
  const canBringBack = deleted !== undefined && hasContent(deleted);
  const isLocked = tag?.access === 'readOnly';
  const isWritable = tag !== null && !unwritableReason(tag, build.linkOrigin);
  const isOtherPhones = notice.kind === 'otherPhone';
  const link = tag && linkOnTag(tag, build.linkOrigin);
  const content = tag && !link && describeTagContent(services, tag);

  function explain(): string {
    if (notice.kind === 'failed') return notice.message;
    if (canBringBack)
      return t('notice.deletedMemo.named', { name: memoName(deleted, i18n) });
    // An iPhone cannot tell an unformatted tag from an unsupported one.
    if (notice.kind === 'unsupported' && tag && nfc.reading === 'systemSheet')
      return t('notice.unsupported.orUnformatted');
    return t(`notice.${notice.kind}.message`);
  }

  function chooseRecord(): AppThunk | null {
    if (deleted && isLocked) return recordOnLockedTag(deleted.id);
    const isFree = notice.kind === 'deletedMemo' || notice.kind === 'formerTag';
    return isFree && isWritable ? recordForTag(tag) : null;
  }

  const title = t(`notice.${notice.kind}.title`);
  const message = [
    explain(),
    content && t('notice.holds', { content }),
    isLocked && link && !deleted && t('notice.locked'),
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`${title}. ${message}`);

  return {
    title,
    message,
    record: chooseRecord(),
    replace:
      isOtherPhones && isWritable
        ? recordOverTag(tag, 'overwriteOtherPhone')
        : null,
    bringBack: canBringBack ? undeleteMemo(deleted.id) : null,
  };
}
