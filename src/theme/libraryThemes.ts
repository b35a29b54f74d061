import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { BACKDROP_COLOR, COLORS, FONT_FAMILIES, type ThemeColors } from './tokens';

export function createNavigationTheme(colors: ThemeColors): Theme {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    dark: colors === COLORS.dark,
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

/** Sets the roles that Paper's Modal, Snackbar and FAB read. */
export function createPaperTheme(colors: ThemeColors): MD3Theme {
  const { fonts } = MD3LightTheme;
  return {
    ...MD3LightTheme,
    dark: colors === COLORS.dark,
    colors: {
      ...MD3LightTheme.colors,
      backdrop: BACKDROP_COLOR,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryTint,
    },
    fonts: {
      ...fonts,
      bodyMedium: { ...fonts.bodyMedium, fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      labelLarge: { ...fonts.labelLarge, fontFamily: FONT_FAMILIES.strong, fontWeight: 'normal' },
    },
  };
}
