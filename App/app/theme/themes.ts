import { DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { DARK, LIGHT, type Palette } from './palettes';

type Theme = MD3Theme & { palette: Palette };

/** Importing Paper's light and dark themes would bundle all its components. */
function themeFrom(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === DARK,
    palette,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.tint,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.plain,
      onSurface: palette.text,
      outlineVariant: palette.separator,
    },
  };
}

export const LIGHT_THEME = themeFrom(LIGHT);
export const DARK_THEME = themeFrom(DARK);

export function usePalette(): Palette {
  return useTheme<Theme>().palette;
}
