import { type ReactElement, useContext } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import type { IconName } from '@app/theme/icons';
import { GAP, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import Icon from '../Icon';
import { PageFocusContext } from '../Page/PageFocusContext';

type Props = {
  icon: IconName;
  label: string;
  /** Turns the pill red. */
  recording?: boolean;
  /** Shows a spinner and ignores presses. The label should say what is going on. */
  busy?: boolean;
  onPress: () => void;
};

const HEIGHT = 96;
/** On a narrower screen, or with larger text, the label would break inside its words. */
const MIN_ROOMY_WIDTH = 190;

/** A screen's one main action. It is never a destructive one. */
function Pill({ icon, label, recording, busy, onPress }: Props): ReactElement {
  const palette = usePalette();
  const { pillRef } = useContext(PageFocusContext);
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= MIN_ROOMY_WIDTH;
  const colors = recording
    ? {
        backgroundColor: palette.recordingPill,
        borderColor: palette.recordingPillEdge,
      }
    : { backgroundColor: palette.pill, borderColor: palette.pillEdge };

  return (
    <Control
      ref={pillRef}
      label={label}
      disabled={busy}
      onPress={onPress}
      style={[styles.pill, colors]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette.onPill} />}
      {!busy && hasRoom && <Icon name={icon} size={36} color="onPill" />}
      <AppText
        variant={hasRoom ? 'pill' : 'button'}
        color="onPill"
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: HEIGHT,
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: 8,
    borderRadius: HEIGHT / 2,
    borderBottomWidth: 5,
  },
  label: { flexShrink: 1 },
});

export default Pill;
