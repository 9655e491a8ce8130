import { type ColorScheme, fonts, palettes, useScheme } from '@homebell/ui';
import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' }) as const;

function themeFor(scheme: ColorScheme): Theme {
  const { action, ground, text, border } = palettes[scheme];
  const primary = action.strong;
  return {
    dark: scheme === 'dark',
    colors: { primary, notification: primary, background: ground, card: ground, text, border },
    fonts: {
      regular: face(fonts.regular),
      medium: face(fonts.bold),
      bold: face(fonts.bold),
      heavy: face(fonts.extraBold),
    },
  };
}

const themes = { light: themeFor('light'), dark: themeFor('dark') };

export const useNavigationTheme = () => themes[useScheme()];

export const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: fonts.extraBold, fontSize: 20 },
};
