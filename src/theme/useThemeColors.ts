import { useColorScheme } from 'nativewind';

import { COLORS, type ThemeColors } from './tokens';

/** Returns the color values for props that cannot take a class name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme().colorScheme === 'dark' ? COLORS.dark : COLORS.light;
}
