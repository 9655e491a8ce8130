import { use } from 'react';
import { StyleSheet } from 'react-native';
import { SchemeContext } from './internal/scheme-context.ts';
import { type ColorScheme, type Palette, palettes, type Tone } from './tokens.ts';

export const useScheme = (): ColorScheme => use(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];

/** Builds a style sheet for each scheme, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** The colours that text and icons come in. */
export type Ink = Tone | 'plain' | 'quiet' | 'onStrong';

export function useInk(ink: Ink): string {
  const palette = usePalette();
  if (ink === 'plain') return palette.text;
  if (ink === 'quiet') return palette.quietText;
  return ink === 'onStrong' ? palette.onStrong : palette[ink].strong;
}
