import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { BUTTON_GAP } from '@app/theme/metrics';

type Props = { children: ReactNode };

/** One or two buttons of equal width. With large text they are stacked. */
function ButtonRow({ children }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={isTextLarge ? styles.stack : styles.row}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BUTTON_GAP },
  stack: { gap: BUTTON_GAP },
});

export default ButtonRow;
