import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { DARK, LIGHT, type Palette } from './palettes';

type Theme = MD3Theme & { palette: Palette };

function themeFrom(base: MD3Theme, palette: Palette): Theme {
  return {
    ...base,
    palette,
    colors: {
      ...base.colors,
      primary: palette.tint,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      outlineVariant: palette.separator,
    },
  };
}

export const LIGHT_THEME = themeFrom(MD3LightTheme, LIGHT);
export const DARK_THEME = themeFrom(MD3DarkTheme, DARK);

export function usePalette(): Palette {
  return useTheme<Theme>().palette;
}
