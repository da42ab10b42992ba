import { type ReactElement, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Draft } from '@tapeko/data/memos/draft';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import {
  lossesSeen,
  selectIsAnyDraftUnreadable,
  selectUnsavedDrafts,
  selectWasTakeLost,
} from '@app/features/memos/draftsSlice';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Placeholder from '@app/components/Placeholder';
import Row from '@app/components/Row';
import { formatDate, formatTime } from '@app/i18n/formats';

import { draftName } from '../describeDraft';

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const name = useAppSelector(state => draftName(state, draft, i18n));

  return (
    <Row
      opens
      icon={draft.audioPath ? 'microphone' : 'text'}
      label={name}
      detail={t(`unsaved.begun.${draft.kind}`, {
        date: formatDate(draft.createdAt, i18n),
        time: formatTime(draft.createdAt, i18n),
      })}
      onPress={() => navigation.navigate('Record', { draftId: draft.id })}
    />
  );
}

function UnsavedMemosScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectUnsavedDrafts);
  const unseenLoss = useAppSelector(state => {
    if (selectWasTakeLost(state)) return t('unsaved.lostReason');
    return selectIsAnyDraftUnreadable(state) ? t('unsaved.unreadable') : null;
  });

  // My tags stops mentioning the loss, while this screen goes on showing it.
  const [loss] = useState(unseenLoss);
  useEffect(() => void dispatch(lossesSeen()), [dispatch]);

  if (drafts.length === 0) {
    return (
      <Page title={t('unsaved.title')}>
        {loss ? (
          <Placeholder icon="microphoneOff" message={loss} />
        ) : (
          <Placeholder icon="done" message={t('unsaved.empty')} />
        )}
      </Page>
    );
  }

  return (
    <Page title={t('unsaved.title')}>
      <Notice message={loss} />
      <Card>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Card>
    </Page>
  );
}

export default UnsavedMemosScreen;
