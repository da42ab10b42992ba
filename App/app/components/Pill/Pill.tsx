import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { IconName } from '@app/theme/icons';
import { GAP, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import Glyph from '../Glyph';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Red, and tall enough to hit without looking. */
  recording?: boolean;
};

const HEIGHT = 104;

/** A screen's one primary action. */
function Pill({ icon, label, onPress, recording }: Props): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const { height } = useWindowDimensions();

  return (
    <Control
      label={label}
      onPress={onPress}
      style={[
        styles.pill,
        isTextLarge && styles.squarer,
        { backgroundColor: palette.pill, borderColor: palette.outline },
        recording && {
          backgroundColor: palette.recordingPill,
          minHeight: Math.max(HEIGHT, height / 4.25),
        },
      ]}
    >
      {!isTextLarge && <Glyph icon={icon} size={40} ink="onPill" />}
      <AppText variant="pill" ink="onPill" centered style={styles.label}>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: MARGIN,
    paddingVertical: GAP,
    borderRadius: HEIGHT / 2,
    borderWidth: 2,
    boxShadow: '0 3px 0 #00000038',
  },
  /** Round ends would cut into the corners of several long lines. */
  squarer: { borderRadius: 32, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});

export default Pill;
