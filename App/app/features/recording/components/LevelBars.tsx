import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import useIsCompact from '@app/hooks/useIsCompact';
import useReducedMotion from '@app/hooks/useReducedMotion';
import { usePalette } from '@app/theme/themes';

type Props = { level: number };

const BAR_WIDTH = 9;
/** Each bar's height at full level, as a percentage of the tallest. */
const SHAPE = [
  5, 10, 22, 15, 55, 85, 48, 70, 100, 60, 32, 75, 52, 25, 40, 14, 6,
];

function LevelBars({ level }: Props): ReactElement {
  const palette = usePalette();
  const isStill = useReducedMotion();
  const height = useIsCompact() ? 48 : 120;
  // An unknown level is drawn as a still picture too.
  const scale = isStill || Number.isNaN(level) ? 1 : level;
  const growth = (height - BAR_WIDTH) * scale;

  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {SHAPE.map(percent => (
        <View
          key={percent}
          style={[
            styles.bar,
            {
              backgroundColor: palette.destructive,
              height: BAR_WIDTH + (growth * percent) / 100,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    width: '100%',
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});

export default LevelBars;
