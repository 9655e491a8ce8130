import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type ColorScheme, fonts, type Palette, palettes } from '../tokens.ts';

function themeFrom(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.action.strong,
      onPrimary: palette.onStrong,
      primaryContainer: palette.action.tint,
      onPrimaryContainer: palette.action.strong,
      secondaryContainer: palette.action.tint,
      onSecondaryContainer: palette.action.strong,
      error: palette.danger.strong,
      onError: palette.onStrong,
      background: palette.ground,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.neutral.tint,
      onSurfaceVariant: palette.quietText,
      inverseSurface: palette.text,
      inverseOnSurface: palette.onStrong,
      outline: palette.outline,
      outlineVariant: palette.border,
    },
  };
}

export const paperThemes: Record<ColorScheme, MD3Theme> = {
  light: themeFrom(MD3LightTheme, palettes.light),
  dark: themeFrom(MD3DarkTheme, palettes.dark),
};
