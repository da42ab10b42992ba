import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { IconName } from '@app/theme/icons';
import { usePalette } from '@app/theme/themes';
import { TILE_COLORS, type TileColor } from '@app/theme/tileColors';

import Icon from '../Icon';

type Props = {
  icon: IconName;
  /** A solid fill, in place of the tonal one. */
  color?: TileColor;
};

const SIZE = 132;

/** A large decorative icon. With large text it is left out, to make room. */
function IconCircle({ icon, color }: Props): ReactElement | null {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) return null;

  const backgroundColor = color ? TILE_COLORS[color] : palette.tonal;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon name={icon} size={72} color={color ? 'onTile' : 'tint'} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconCircle;
