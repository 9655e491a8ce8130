import { space } from '@homebell/ui/tokens';
import {
  createTheme,
  type CSSVariablesResolver,
  rem,
  type VariantColorsResolver,
} from '@mantine/core';

/** A component's `color` is one of our tones. */
const toneColors: VariantColorsResolver = ({ color, variant, theme }) => {
  const tone = !color || color === theme.primaryColor ? 'action' : color;
  const [strong, tint] = [`var(--${tone})`, `var(--${tone}-tint)`];
  const edge = `color-mix(in srgb, ${strong} 20%, ${tint})`;
  const none = '1px solid transparent';

  if (variant === 'subtle')
    return { background: 'transparent', hover: tint, color: strong, border: none };
  if (variant === 'light')
    return { background: tint, hover: 'var(--card)', color: strong, border: `1px solid ${edge}` };
  const hover = `color-mix(in srgb, ${strong} 85%, var(--text))`;
  return { background: strong, hover, color: 'var(--on-strong)', border: none };
};

export const theme = createTheme({
  fontFamily: 'var(--font)',
  defaultRadius: 'var(--control-corner)',
  respectReducedMotion: true,
  cursorType: 'pointer',
  spacing: Object.fromEntries(Object.entries(space).map(([name, size]) => [name, rem(size)])),
  variantColorResolver: toneColors,
  headings: {
    sizes: {
      h1: { fontSize: rem(28), fontWeight: '800' },
      h2: { fontSize: rem(20), fontWeight: '800' },
      h3: { fontSize: rem(14), fontWeight: '700' },
    },
  },
  components: {
    Badge: {
      defaultProps: { variant: 'light', tt: 'none', fz: 12, h: 24, lts: 0, bd: 0, flex: 'none' },
    },
    Button: { defaultProps: { variant: 'filled', h: 44, fw: 700 } },
    InputWrapper: {
      styles: { label: { fontWeight: 700, fontSize: rem(14), marginBottom: space.xs } },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'var(--card-corner)',
        padding: 'xl',
        closeButtonProps: { 'aria-label': 'Close', size: 44, iconSize: 20, m: -8 },
      },
      styles: {
        title: { fontSize: rem(20), fontWeight: 800 },
        header: { paddingBottom: space.md },
      },
    },
    Paper: { defaultProps: { radius: 'var(--card-corner)', shadow: 'var(--card-shadow)' } },
    Text: { defaultProps: { fw: 500, lh: 1.4 } },
    Textarea: { defaultProps: { size: 'md', autosize: true } },
    TextInput: { defaultProps: { size: 'md' } },
  },
});

/** The tokens already follow the colour scheme, so both schemes point at the same ones. */
const FROM_TOKENS = {
  '--mantine-color-body': 'var(--card)',
  '--mantine-color-text': 'var(--text)',
  '--mantine-color-dimmed': 'var(--quiet)',
  '--mantine-color-placeholder': 'var(--quiet)',
  '--mantine-color-error': 'var(--danger)',
  '--mantine-color-anchor': 'var(--action)',
  '--mantine-primary-color-filled': 'var(--action)',
  '--mantine-color-disabled': 'var(--neutral-tint)',
  '--mantine-color-disabled-color': 'var(--quiet)',
  // Mantine draws fields with these greys.
  '--mantine-color-gray-4': 'var(--outline)',
  '--mantine-color-dark-4': 'var(--outline)',
  '--mantine-color-dark-6': 'var(--card)',
};

export const tokenVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: FROM_TOKENS,
  dark: FROM_TOKENS,
});
