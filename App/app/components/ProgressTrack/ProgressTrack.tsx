import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/theme/themes';

type Props = { label: string; fraction: number };

function ProgressTrack({ label, fraction }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.min(100, fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: palette.separator }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: palette.tint },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%' },
});

export default ProgressTrack;
