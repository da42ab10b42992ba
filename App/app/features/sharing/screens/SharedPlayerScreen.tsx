import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unwritableReason } from '@tapeko/data/tags/inspectTag';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import AudioPlayer from '@app/features/memos/components/AudioPlayer';
import PlayPill from '@app/features/memos/components/PlayPill';
import { dateBadge } from '@app/features/memos/describeMemo';
import { recordOverTag } from '@app/features/recording/openRecord';
import ScanNextButton from '@app/features/scan/components/ScanNextButton';
import ScanPill from '@app/features/scan/components/ScanPill';
import Badge from '@app/components/Badge';
import BadgeRow from '@app/components/BadgeRow';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import WaitingPage from '@app/components/WaitingPage';
import { getErrorCode } from '@app/errors';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import useSound from '@app/hooks/useSound';
import { formatDate } from '@app/i18n/formats';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import GiveTagBackCard from '../components/GiveTagBackCard';
import SlowCheckNotice from '../components/SlowCheckNotice';
import useSharedMemo from '../hooks/useSharedMemo';

function SharedPlayerScreen({
  route,
}: ScreenProps<'SharedPlayer'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { build } = useServices();
  const action = useAction();
  const { shareId, scanId, tag } = route.params;
  const { memo, error, isFetching, play, checkRecording } = useSharedMemo(
    shareId,
    scanId,
  );
  const sound = useSound(scanId);
  const playError =
    sound?.status === 'failed' && !isFetching ? t('errors.playFailed') : null;
  useAnnouncement(playError);
  // The date's badge must change at midnight.
  useAppSelector(selectToday);

  const giveTagBack = tag && (
    <GiveTagBackCard tag={tag} shareId={shareId} run={action.run} />
  );

  if (getErrorCode(error) === 'shareGone') {
    return (
      <WaitingPage
        title={t('share.sharedMemo')}
        icon="unlink"
        error={error}
        pill={<ScanPill run={action.run} />}
      >
        <Notice tone="error" message={action.error} />
        {giveTagBack}
        <Card>
          {tag && !unwritableReason(tag, build.linkOrigin) && (
            <Row
              opens
              icon="microphone"
              label={t('reader.useForMemo')}
              onPress={() =>
                action.run(recordOverTag(tag, 'overwriteOtherPhone'))
              }
            />
          )}
        </Card>
      </WaitingPage>
    );
  }

  if (!memo) {
    return (
      <WaitingPage
        title={t('share.sharedMemo')}
        icon="offline"
        error={error}
        pill={
          <Pill icon="replay" label={t('common.tryAgain')} onPress={play} />
        }
        buttons={<ScanNextButton run={action.run} />}
      >
        <Notice tone="error" message={action.error} />
        {giveTagBack}
      </WaitingPage>
    );
  }

  const badge = dateBadge(memo.useBy, i18n, 'long');
  return (
    <Page
      title={memo.name}
      overline={t('share.sharedWithYou')}
      error={action.error ?? playError}
      initialFocus="pill"
      // The pill would resume a paused sound by itself, without asking the server.
      pill={
        <PlayPill
          sound={sound?.status === 'playing' ? sound : null}
          onPlay={play}
        />
      }
      buttons={<ScanNextButton run={action.run} />}
    >
      <BadgeRow>{badge && <Badge {...badge} />}</BadgeRow>
      <AudioPlayer sound={sound} onPlay={play} confirmRewind={checkRecording} />
      {isFetching && <SlowCheckNotice />}
      {giveTagBack}
      <Card>
        {memo.useBy && (
          <Row
            icon="useBy"
            label={t('share.useBy')}
            value={formatDate(memo.useBy, i18n)}
          />
        )}
        <Row icon="speech" label={t('share.checksEachPlay')} />
      </Card>
    </Page>
  );
}

export default SharedPlayerScreen;
