import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, ICONS } from '@app/theme/icons';
import { TILE_SIZE } from '@app/theme/metrics';
import { TILE_COLORS, type TileColor } from '@app/theme/tileColors';

import Icon from '../Icon';

type Props = { icon: IconName; color?: TileColor };

function IconTile({ icon, color = ICONS[icon].tile }: Props): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: TILE_COLORS[color] }]}>
      <Icon name={icon} color="onTile" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;
