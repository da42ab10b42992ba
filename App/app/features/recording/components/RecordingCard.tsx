import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Badge from '@app/components/Badge';
import Card from '@app/components/Card';
import KeepInView from '@app/components/KeepInView';
import { formatClock } from '@app/i18n/formats';
import { MARGIN } from '@app/theme/metrics';
import { useServices } from '@app/services/context';

import LevelBars from './LevelBars';

type Props = { isMicrophoneOpen: boolean; hint: string };

/** The running time and level. Only this is drawn again on each tick. */
function RecordingCard({ isMicrophoneOpen, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const [tick, setTick] = useState({ elapsedMs: 0, level: 0 });

  useEffect(() => recorder.onTick(setTick), [recorder]);

  return (
    <Card padded fill>
      <View style={styles.content}>
        {isMicrophoneOpen ? (
          <Badge icon="recording" tone="past" label={t('record.recording')} />
        ) : (
          <Badge icon="clock" label={t('record.getReady')} />
        )}
        <KeepInView>
          {/* Hidden, so that the screen reader never reads the time into the take. */}
          <AppText aria-hidden variant="clock" style={styles.clock}>
            {formatClock(tick.elapsedMs)}
          </AppText>
        </KeepInView>
        <LevelBars level={tick.level} />
        <AppText variant="detail" color="secondary" centered>
          {hint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: MARGIN },
  clock: { fontSize: 88, lineHeight: 100 },
});

export default RecordingCard;
