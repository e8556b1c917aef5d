import { useColorScheme } from 'react-native';

import { statusColors, themeColors } from '@/styles/tokens';

const colorsByScheme = {
  light: { ...themeColors.light, status: statusColors.light, isDark: false },
  dark: { ...themeColors.dark, status: statusColors.dark, isDark: true },
};

/** Returns the active scheme's hex colors, for props that cannot take a class name. */
export function useThemeColors() {
  return colorsByScheme[useColorScheme()] ?? colorsByScheme.light;
}
