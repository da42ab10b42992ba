import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import useReducedMotion from '@app/hooks/useReducedMotion';
import { usePalette } from '@app/theme/themes';

/** `level` is null while the microphone is closed. */
type Props = { level: number | null };

const REST = 10;
const TALLEST = 68;
const FULL_HEIGHTS = [
  14,
  26,
  44,
  30,
  56,
  TALLEST,
  40,
  22,
  48,
  62,
  34,
  18,
  38,
  52,
  28,
  16,
];

function LevelBars({ level }: Props): ReactElement {
  const palette = usePalette();
  const isStill = useReducedMotion();
  const backgroundColor =
    level === null ? palette.outline : palette.destructive;
  const scale = isStill ? 1 : (level ?? 0);

  return (
    <View aria-hidden style={styles.bars}>
      {FULL_HEIGHTS.map(full => (
        <View
          key={full}
          style={[
            styles.bar,
            { backgroundColor, height: REST + (full - REST) * scale },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: TALLEST, flexDirection: 'row', alignItems: 'center', gap: 7 },
  bar: { width: 9, borderRadius: 5 },
});

export default LevelBars;
