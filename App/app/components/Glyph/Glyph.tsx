import type { ReactElement } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { type IconName, ICONS } from '@app/theme/icons';
import type { Ink } from '@app/theme/palettes';
import { usePalette } from '@app/theme/themes';

type Props = { icon: IconName; size?: number; ink?: Ink };

const SCALE_AMONG_LARGE_TEXT = 4 / 3;

/** An icon. Screen readers skip it, so the words beside it must say it all. */
function Glyph({ icon, size = 24, ink = 'tint' }: Props): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  return (
    <MaterialDesignIcons
      aria-hidden
      accessible={false}
      name={ICONS[icon]}
      size={isTextLarge ? size * SCALE_AMONG_LARGE_TEXT : size}
      color={palette[ink]}
    />
  );
}

export default Glyph;
