import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { IconName } from '@app/theme/icons';
import { usePalette } from '@app/theme/themes';

import Glyph from '../Glyph';

type Props = { icon: IconName; size?: number };

/** A large icon in a circle. It gives way to large text. */
function Emblem({ icon, size = 120 }: Props): ReactElement | null {
  const palette = usePalette();
  if (useIsTextLarge()) return null;

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: palette.halo },
      ]}
    >
      <Glyph icon={icon} size={size * 0.56} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
  },
});

export default Emblem;
