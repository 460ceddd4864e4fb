import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  // Each Inter weight is its own font family, so `fontWeight` stays at 400.
  fonts: configureFonts({
    config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.background,
    primaryContainer: colors.accentContainer,
    onPrimaryContainer: colors.accent,
    secondary: colors.textSecondary,
    secondaryContainer: colors.surfaceVariant,
    onSecondaryContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.textDisabled,
    inverseSurface: colors.outline,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.outline,
    outlineVariant: colors.outline,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surfaceVariant,
      level3: colors.surface,
      level4: colors.surfaceVariant,
      level5: colors.surfaceVariant,
    },
  },
};
