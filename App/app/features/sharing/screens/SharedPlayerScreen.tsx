import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unwritableReason } from '@tapeko/data/tags/inspectTag';

import AudioPlayer from '@app/features/memos/components/AudioPlayer';
import PlayPill from '@app/features/memos/components/PlayPill';
import { recordOverTag } from '@app/features/recording/openRecord';
import ScanPill from '@app/features/scan/components/ScanPill';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import WaitingPage from '@app/components/WaitingPage';
import { getErrorCode } from '@app/errors';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import useSharedMemo from '../hooks/useSharedMemo';

function SharedPlayerScreen({
  route,
}: ScreenProps<'SharedPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { build } = useServices();
  const action = useAction();
  const { shareId, scanId, tag } = route.params;
  const { title, error, play } = useSharedMemo(shareId, scanId);
  const sound = useSound(scanId, action.showError);

  function remedy(): ReactElement {
    if (getErrorCode(error) !== 'shareGone')
      return <Pill icon="replay" label={t('common.tryAgain')} onPress={play} />;
    if (!tag || unwritableReason(tag, build.linkOrigin))
      return <ScanPill run={action.run} />;
    return (
      <Pill
        icon="microphone"
        label={t('reader.useForMemo')}
        onPress={() => action.run(recordOverTag(tag, 'overwriteOtherPhone'))}
      />
    );
  }

  if (!title) {
    return (
      <WaitingPage
        title={t('share.sharedMemo')}
        icon={getErrorCode(error) === 'shareOffline' ? 'offline' : 'link'}
        error={error}
        pill={remedy()}
      />
    );
  }

  return (
    <Page
      title={title}
      overline={t('share.sharedWithYou')}
      error={sound?.status === 'failed' ? action.error : null}
      initialFocus="pill"
      pill={<PlayPill sound={sound} onPlay={play} />}
    >
      <AudioPlayer sound={sound} onPlay={play} />
    </Page>
  );
}

export default SharedPlayerScreen;
