import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectIsOnline } from '@app/features/app/slice';
import { selectMemos } from '@app/features/memos/slice';
import type { IconName } from '@app/theme/icons';

import type { Membership } from '../familyStorage';
import { isFamilyCheckDue } from '../freshness';
import {
  selectIsAnyRecordUnreadable,
  selectOutdatedMemos,
  selectSyncError,
  selectSyncFailures,
  selectUnsentCopies,
} from '../slice';
import useLastCheckedText from './useLastCheckedText';
import useUnsendableMemos from './useUnsendableMemos';

type SyncStatus = {
  icon: IconName;
  label: string;
  detail: string | null;
  /** Said in place of the label. Null says nothing. */
  announcement?: string | null;
  /** From 0 to 1, while several memos are on their way. */
  progress?: number;
};

/** The one most important thing to say about this phone's sync. */
export default function useSyncStatus(membership: Membership): SyncStatus {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isCheckDue = useAppSelector(isFamilyCheckDue);
  const syncError = useAppSelector(selectSyncError);
  const failures = useAppSelector(selectSyncFailures);
  const unsent = useAppSelector(selectUnsentCopies);
  const outdated = useAppSelector(selectOutdatedMemos);
  const isAnyUnreadable = useAppSelector(selectIsAnyRecordUnreadable);
  const memoCount = useAppSelector(selectMemos).length;
  const unsendable = useUnsendableMemos();
  const lastChecked = useLastCheckedText(membership.lastCheckedAt);

  if (!isOnline) {
    return {
      icon: 'offline',
      label: t('family.status.offline'),
      detail:
        unsent.length > 0
          ? t('family.status.waiting', { count: unsent.length })
          : lastChecked,
    };
  }

  function failing(reason: string): SyncStatus {
    return {
      icon: 'error',
      label: t('family.status.failing'),
      detail: reason,
      announcement: t('family.status.failingBecause', { reason }),
    };
  }

  if (syncError) return failing(t(`errors.${syncError}`));

  const toSend = unsent.filter(memo => !failures[memo.id]).length;
  const toFetch = outdated.filter(memo => !failures[memo.id]).length;
  const remaining = toSend + toFetch;
  if (remaining > 0) {
    const label = t(
      toFetch > 0 ? 'family.status.receiving' : 'family.status.sending',
    );
    const detail = t('family.status.remaining', { count: remaining });
    if (remaining === 1)
      return { icon: 'sync', label, detail, announcement: null };

    // Deletions are sent too, so more can remain than there are memos.
    const progress = 1 - remaining / Math.max(remaining, memoCount);
    // Progress is announced by quarters, not memo by memo.
    const percent = Math.floor(progress * 4) * 25;
    const announcement =
      percent > 0 ? t('family.status.percentDone', { percent }) : label;
    return { icon: 'sync', label, detail, announcement, progress };
  }

  if (isCheckDue) {
    return {
      icon: 'sync',
      label: t('family.status.checking'),
      detail: lastChecked,
    };
  }

  if (unsendable.length > 0) {
    const codes = new Set(unsendable.map(({ code }) => code));
    return {
      icon: 'warning',
      label: t('family.unsendable.status', { count: unsendable.length }),
      detail: [...codes].map(code => t(`errors.${code}`)).join(' '),
    };
  }

  const memoError = Object.values(failures).find(Boolean);
  if (memoError) return failing(t(`errors.${memoError}`));
  if (isAnyUnreadable) return failing(t('errors.recordingMissing'));

  return {
    icon: 'tick',
    label: t('family.upToDate'),
    detail: t('family.status.checkedJustNow', { count: memoCount }),
  };
}
