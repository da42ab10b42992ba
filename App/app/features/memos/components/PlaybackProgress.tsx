import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ProgressBar from '@app/components/ProgressBar';
import { useServices } from '@app/services/context';

type Props = { isLoaded: boolean };

/** Follows the player by itself, so that a tick draws nothing else again. */
function PlaybackProgress({ isLoaded }: Props): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    setFraction(0);
    if (!isLoaded) return;
    return player.onProgress(({ positionMs, durationMs }) =>
      setFraction(durationMs > 0 ? positionMs / durationMs : 0),
    );
  }, [isLoaded, player]);

  return <ProgressBar label={t('player.progress')} fraction={fraction} />;
}

export default PlaybackProgress;
