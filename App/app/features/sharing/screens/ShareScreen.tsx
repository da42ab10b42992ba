import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectIsOnline } from '@app/features/app/slice';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/slice';
import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import OtherWaysCard from '../components/OtherWaysCard';
import ShareStatusCard from '../components/ShareStatusCard';
import UploadProgress from '../components/UploadProgress';
import useShareNotice from '../hooks/useShareNotice';
import useWriteLinkAfterUpload from '../hooks/useWriteLinkAfterUpload';
import { sendMemoText } from '../sendCopy';
import {
  checkShare,
  leaveUnshared,
  shareOnline,
  stopSharing,
} from '../shareOnline';

function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { run, error } = useAction();
  const isOnline = useAppSelector(selectIsOnline);
  const memo = useAppSelector(state => getMemo(state, route.params.memoId));
  const { id, audioPath, deletedAt, shareState, shareUrl } = memo;
  const notice = useShareNotice(memo, run);
  const isUploading = shareState === 'uploading' && isOnline;

  // After an upload the scan sheet asks for the tag, so the missing link needs no words.
  const spokenNotice =
    notice && notice.problem !== 'linkNotOnTag' ? notice.announcement : null;
  useAnnouncement(isUploading ? t('share.uploading') : spokenNotice);
  useWriteLinkAfterUpload(memo, run);
  useEffect(() => {
    if (isOnline) void dispatch(checkShare(id));
  }, [dispatch, id, isOnline]);

  function sendLink(url: string): void {
    void run(() => services.shareSheet.sendText(url));
  }

  function renderStatus(): ReactElement {
    if (isUploading) return <UploadProgress shareKey={memo.shareKey} />;
    if (notice) return <Notice message={notice.message} />;
    if (deletedAt)
      return <Notice tone="done" message={t('share.status.off')} />;
    return <ShareStatusCard memo={memo} />;
  }

  function renderPill(): ReactElement | null {
    if (notice && !isUploading)
      return notice.remedy && <Pill {...notice.remedy} />;
    if (shareUrl)
      return (
        <Pill
          icon="send"
          label={t('share.sendLink')}
          onPress={() => sendLink(shareUrl)}
        />
      );
    if (deletedAt) return null;
    if (!audioPath)
      return (
        <Pill
          icon="send"
          label={t('share.sendText')}
          onPress={() => run(() => sendMemoText(services, memo))}
        />
      );
    return (
      <Pill
        icon="online"
        busy={isUploading}
        label={isUploading ? t('share.uploading') : t('share.online')}
        onPress={() => run(shareOnline(id))}
      />
    );
  }

  return (
    <Page
      title={t('share.title')}
      overline={memoName(memo, i18n)}
      error={error}
      pill={renderPill()}
      buttons={
        notice?.canDismiss && (
          <Button
            label={t('share.dismiss')}
            onPress={() => run(leaveUnshared(id))}
          />
        )
      }
    >
      {renderStatus()}
      <Card>
        {shareUrl && notice && (
          <Row
            opens
            icon="send"
            label={t('share.sendLink')}
            onPress={() => sendLink(shareUrl)}
          />
        )}
        {(shareState === 'shared' || shareState === 'uploading') && (
          <Row
            destructive
            icon="unlink"
            label={t('share.stop')}
            onPress={() => run(stopSharing(id))}
          />
        )}
      </Card>
      {!deletedAt && <OtherWaysCard memo={memo} run={run} />}
    </Page>
  );
}

export default ShareScreen;
