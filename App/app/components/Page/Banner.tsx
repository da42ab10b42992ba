import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { GAP, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

type Props = { children: ReactNode };

/** The yellow area across the top of a page. */
function Banner({ children }: Props): ReactElement {
  const palette = usePalette();
  const isFocused = useIsFocused();

  return (
    <View
      testID="banner"
      style={[styles.banner, { backgroundColor: palette.pill }]}
    >
      {isFocused && <StatusBar barStyle="dark-content" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: GAP,
    marginHorizontal: -MARGIN,
    padding: MARGIN,
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
  },
});

export default Banner;
