import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/slice';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import SharingNotices from '../components/SharingNotices';
import useWriteLinkAfterUpload from '../hooks/useWriteLinkAfterUpload';
import { sendAudioFile } from '../sendAudioFile';
import { shareOnline, stopSharing } from '../shareOnline';

function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { shareSheet } = services;
  const { run, error } = useAction();
  const memo = useAppSelector(state => getMemo(state, route.params.memoId));
  const { id, audioPath, locked, shareState, shareUrl, text } = memo;
  useWriteLinkAfterUpload(memo, run);

  return (
    <Page
      title={t('share.title')}
      overline={memoName(memo, i18n)}
      error={error}
    >
      <SharingNotices memo={memo} run={run} />
      <Card
        heading={shareUrl ? t('memo.shared') : t('share.onlineHeading')}
        footnote={locked ? t('share.lockedTag') : undefined}
      >
        {audioPath && shareState === 'none' && (
          <Row
            icon="online"
            label={t('share.online')}
            detail={t('share.onlineDetail')}
            onPress={() => run(shareOnline(id))}
          />
        )}
        {shareUrl && (
          <Row
            opens
            icon="link"
            label={t('share.sendLink')}
            onPress={() => run(() => shareSheet.sendText(shareUrl))}
          />
        )}
        {shareState !== 'none' && (
          <Row
            destructive
            icon="unlink"
            label={t('share.stop')}
            onPress={() => run(stopSharing(id))}
          />
        )}
      </Card>
      {audioPath && memo.useBy && (
        <Notice tone="info" message={t('share.withoutDate')} />
      )}
      <Card heading={t('share.fileHeading')} footnote={t('share.fileFootnote')}>
        {audioPath && (
          <Row
            opens
            icon="file"
            label={t('share.sendAudio')}
            detail={t('share.reachesNearby')}
            onPress={() => run(() => sendAudioFile(services, memo))}
          />
        )}
        {text && (
          <Row
            opens
            icon="text"
            label={t('share.sendText')}
            detail={t('share.reachesNearby')}
            onPress={() => run(() => shareSheet.sendText(text))}
          />
        )}
      </Card>
    </Page>
  );
}

export default ShareScreen;
