import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectCountInNoBackup } from '@app/features/backup/slice';
import { undeleteMemo } from '@app/features/memos/deleteMemo';
import { memoName } from '@app/features/memos/describeMemo';
import { selectUnsavedDrafts } from '@app/features/memos/draftsSlice';
import {
  selectLastDeleted,
  selectUnreadableCount,
} from '@app/features/memos/slice';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';

const MANY_MEMOS = 10;

/** What is unfinished or at risk. Most days there is nothing. */
function Reminders(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const action = useAction();
  const drafts = useAppSelector(selectUnsavedDrafts);
  const deleted = useAppSelector(selectLastDeleted);
  const inNoBackup = useAppSelector(selectCountInNoBackup);
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const unreadable =
    unreadableCount > 0
      ? t('home.unreadable', { count: unreadableCount })
      : null;

  useAnnouncement(unreadable);
  useAnnouncement(drafts.length > 0 ? t('home.draftWaits') : null);

  return (
    <>
      <Notice message={action.error ?? unreadable} />
      <Card>
        {unreadable && (
          <Row
            opens
            icon="restore"
            label={t('restore.offer')}
            onPress={() => navigation.navigate('Restore')}
          />
        )}
        {drafts.map(draft => (
          <Row
            key={draft.id}
            opens
            icon="microphone"
            label={t('home.draft')}
            detail={memoName(
              {
                title: draft.details.title ?? '',
                text: draft.text,
                autoName: null,
              },
              i18n,
            )}
            onPress={() => navigation.navigate('Record', { draftId: draft.id })}
          />
        ))}
        {deleted && (
          <Row
            icon="undo"
            label={t('deleted.undo')}
            detail={memoName(deleted, i18n)}
            onPress={() => action.run(undeleteMemo(deleted.id))}
          />
        )}
        {inNoBackup >= MANY_MEMOS && (
          <Row
            opens
            icon="backup"
            label={t('backup.title')}
            detail={t('backup.reminder', { count: inNoBackup })}
            onPress={() => navigation.navigate('Backup')}
          />
        )}
      </Card>
    </>
  );
}

export default Reminders;
