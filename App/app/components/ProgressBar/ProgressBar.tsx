import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

type Props = {
  /** What screen readers call the bar. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

const HEIGHT = 12;

function ProgressBar({ label, fraction }: Props): ReactElement {
  const progress = Math.min(1, fraction);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      {/* Paper's bar is hidden from screen readers, as it always says "busy". */}
      <View aria-hidden style={styles.bar}>
        <PaperProgressBar
          progress={progress}
          style={styles.bar}
          fillStyle={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, borderRadius: HEIGHT / 2 },
});

export default ProgressBar;
