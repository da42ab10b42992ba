import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import OutlineButton from '@app/components/OutlineButton';
import Pill from '@app/components/Pill';
import SideBySide from '@app/components/SideBySide';
import { formatNumber } from '@app/i18n/formats';
import { useServices } from '@app/services/context';
import type { Sound } from '@app/services/speaker';

import useAudioControls from '../hooks/useAudioControls';
import PlaybackProgress from './PlaybackProgress';

type Props = { sound: Sound | null; onPlay: () => void };

function AudioPlayer({ sound, onPlay }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { speaker } = useServices();
  const isLoaded = sound !== null && sound.isAudio && sound.status !== 'failed';
  const controls = useAudioControls(isLoaded);
  const speed = formatNumber(controls.speed, i18n);

  return (
    <>
      <PlaybackProgress isLoaded={isLoaded} />
      {sound?.status === 'playing' ? (
        <Pill icon="pause" label={t('player.pause')} onPress={speaker.pause} />
      ) : (
        <Pill
          icon="play"
          label={t('player.play')}
          onPress={sound?.status === 'paused' ? speaker.resume : onPlay}
        />
      )}
      <SideBySide>
        <OutlineButton
          icon="rewind"
          label={t('player.rewind')}
          spokenLabel={t('player.rewindSpoken')}
          onPress={isLoaded ? controls.rewind : onPlay}
        />
        <OutlineButton
          icon="speed"
          label={t('player.speed', { speed })}
          onPress={controls.nextSpeed}
        />
      </SideBySide>
    </>
  );
}

export default AudioPlayer;
