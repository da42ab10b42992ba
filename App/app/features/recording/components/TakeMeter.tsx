import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import KeepInView from '@app/components/KeepInView';
import Placeholder from '@app/components/Placeholder';
import { formatClock, formatDuration } from '@app/i18n/formats';
import type { RecorderTick } from '@app/services/audio';
import { useServices } from '@app/services/context';

import type { RecordStage } from '../hooks/useRecorder';
import LevelBars from './LevelBars';

type Props = { stage: RecordStage; durationMs: number };

const SILENCE: RecorderTick = { elapsedMs: 0, level: 0 };

/** The elapsed time and the level. Only this is drawn again on each tick. */
function TakeMeter({ stage, durationMs }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { recorder } = useServices();
  const [tick, setTick] = useState(SILENCE);
  const isRecording = stage === 'starting' || stage === 'recording';

  useEffect(() => {
    setTick(SILENCE);
    return isRecording ? recorder.onTick(setTick) : undefined;
  }, [isRecording, recorder]);

  if (stage === 'denied')
    return (
      <Placeholder icon="microphone" message={t('errors.microphoneDenied')} />
    );

  return (
    <Card padded fill={stage !== 'unsaved'}>
      <View style={styles.meter}>
        <KeepInView enabled={isRecording}>
          {/* Hidden, so that the screen reader never reads the time into the take. */}
          <AppText aria-hidden variant="clock">
            {formatClock(isRecording ? tick.elapsedMs : durationMs)}
          </AppText>
        </KeepInView>
        <AppText variant="detail" color="secondary" centered>
          {stage === 'unsaved'
            ? t('record.unsaved', { length: formatDuration(durationMs, i18n) })
            : t('record.limit')}
        </AppText>
        {stage !== 'unsaved' && (
          <LevelBars level={isRecording ? tick.level : null} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: 8 },
});

export default TakeMeter;
