import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@app/theme/metrics';

type Props = { children: ReactNode };

/** Buttons in a line, which go below each other when their words need the room. */
function SideBySide({ children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default SideBySide;
