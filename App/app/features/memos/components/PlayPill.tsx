import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Pill from '@app/components/Pill';
import { useServices } from '@app/services/context';
import type { Sound } from '@app/services/speaker';

type Props = {
  sound: Sound | null;
  /** Speech cannot be paused, so its pill says Stop. */
  isSpeech?: boolean;
  onPlay: () => void;
};

function PlayPill({ sound, isSpeech, onPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();

  if (sound?.status === 'playing' && isSpeech)
    return <Pill icon="stop" label={t('common.stop')} onPress={speaker.stop} />;
  if (sound?.status === 'playing') {
    return (
      <Pill icon="pause" label={t('player.pause')} onPress={speaker.pause} />
    );
  }
  return (
    <Pill
      icon="play"
      label={t('player.play')}
      onPress={sound?.status === 'paused' ? speaker.resume : onPlay}
    />
  );
}

export default PlayPill;
