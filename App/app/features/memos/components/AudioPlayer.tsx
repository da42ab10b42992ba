import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import ButtonRow from '@app/components/ButtonRow';
import Card from '@app/components/Card';
import { formatNumber } from '@app/i18n/formats';
import type { Sound } from '@app/services/speaker';

import useAudioControls from '../hooks/useAudioControls';
import PlaybackProgress from './PlaybackProgress';

type Props = {
  sound: Sound | null;
  durationMs?: number;
  onPlay: () => void;
  /** Asked before each rewind, because a shared recording may have changed. */
  confirmRewind?: () => Promise<boolean>;
};

function AudioPlayer({
  sound,
  durationMs,
  onPlay,
  confirmRewind,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();

  const isLoaded = sound !== null && sound.isAudio && sound.status !== 'failed';
  const controls = useAudioControls(isLoaded);
  const speed = formatNumber(controls.speed, i18n);

  async function rewind(): Promise<void> {
    if (!confirmRewind || (await confirmRewind())) controls.rewind();
  }

  return (
    <Card padded>
      <PlaybackProgress isLoaded={isLoaded} durationMs={durationMs} />
      <ButtonRow>
        <Button
          repeatable
          icon="rewind"
          label={t('player.rewind')}
          spokenLabel={t('player.rewindSpoken')}
          onPress={isLoaded ? rewind : onPlay}
        />
        <Button
          icon="speed"
          label={t('player.speed', { speed })}
          onPress={controls.nextSpeed}
        />
      </ButtonRow>
    </Card>
  );
}

export default AudioPlayer;
