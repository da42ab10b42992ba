import type { ReactElement } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { type IconName, ICONS } from '@app/theme/icons';
import type { IconColor } from '@app/theme/palettes';
import { usePalette } from '@app/theme/themes';

type Props = { name: IconName; size?: number; color?: IconColor };

const LARGE_TEXT_SCALE = 4 / 3;

/** Screen readers skip icons, so the words beside one must say it all. */
function Icon({ name, size = 24, color = 'tint' }: Props): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();

  return (
    <MaterialDesignIcons
      aria-hidden
      accessible={false}
      name={ICONS[name].glyph}
      size={isTextLarge ? size * LARGE_TEXT_SCALE : size}
      color={palette[color]}
    />
  );
}

export default Icon;
