import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import IconCircle from '@app/components/IconCircle';
import KeepInView from '@app/components/KeepInView';
import { formatClock, formatDuration } from '@app/i18n/formats';

import type { DraftEditor } from '../hooks/useDraftEditor';
import RecordingCard from './RecordingCard';
import TypedText from './TypedText';

type Props = { editor: DraftEditor; recordingHint?: string };

/** The recorder at each stage, or the text field that takes its place. */
function TakeCard({ editor, recordingHint }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { draft, stage } = editor;

  switch (stage) {
    case 'typing':
      return <TypedText editor={editor} />;

    case 'denied':
      return (
        <Card padded fill>
          <IconCircle icon="microphoneOff" />
          <KeepInView style={styles.reason}>
            <AppText variant="strong" centered>
              {t('record.denied')}
            </AppText>
          </KeepInView>
          <AppText variant="detail" color="secondary" centered>
            {t('record.deniedHelp')}
          </AppText>
        </Card>
      );

    case 'ready':
      return (
        <Card padded fill>
          <AppText aria-hidden variant="clock" centered>
            {formatClock(0)}
          </AppText>
          <AppText variant="detail" color="secondary" centered>
            {t('record.limit')}
          </AppText>
        </Card>
      );

    case 'starting':
    case 'recording':
      return (
        <RecordingCard
          isMicrophoneOpen={stage === 'recording'}
          hint={recordingHint ?? t('record.limit')}
        />
      );

    case 'recorded':
      return (
        <Card padded>
          <AppText aria-hidden variant="clock" centered>
            {formatClock(Math.max(draft.durationMs, 1000))}
          </AppText>
          <AppText
            variant="detail"
            color="secondary"
            centered
            accessibilityLabel={t('record.unsavedSpoken', {
              length: formatDuration(draft.durationMs, i18n),
            })}
          >
            {t('record.unsaved')}
          </AppText>
        </Card>
      );
  }
}

const styles = StyleSheet.create({ reason: { marginTop: 8 } });

export default TakeCard;
