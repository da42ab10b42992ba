import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import ProgressBar from '@app/components/ProgressBar';
import { formatClock, formatDuration } from '@app/i18n/formats';
import { useServices } from '@app/services/context';

type Props = {
  isLoaded: boolean;
  /** A stream's length is not known until it plays. */
  durationMs?: number;
};

/** Follows the player by itself, so that a tick draws nothing else again. */
function PlaybackProgress({ isLoaded, durationMs }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { player } = useServices();
  const [positionMs, setPositionMs] = useState(0);
  const [reportedDurationMs, setReportedDurationMs] = useState(0);
  const lengthMs = durationMs ?? reportedDurationMs;

  useEffect(() => {
    setPositionMs(0);
    if (!isLoaded) return;
    return player.onProgress(progress => {
      setPositionMs(progress.positionMs);
      setReportedDurationMs(progress.durationMs);
    });
  }, [isLoaded, player]);

  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('player.progress')}
        fraction={lengthMs > 0 ? positionMs / lengthMs : 0}
      />
      {lengthMs > 0 && (
        <View
          accessible
          role="group"
          aria-label={t('player.length', {
            length: formatDuration(lengthMs, i18n),
          })}
          accessibilityLanguage={i18n.language}
          style={styles.times}
        >
          <AppText variant="detail" color="secondary">
            {formatClock(positionMs)}
          </AppText>
          <AppText variant="detail" color="secondary">
            {formatClock(Math.max(lengthMs, 1000))}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default PlaybackProgress;
