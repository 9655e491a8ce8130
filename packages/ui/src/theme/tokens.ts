/** The values behind LOOK.md. Plain data, shared by the phone, the web pages and the map. */

export type Tone = 'neutral' | 'action' | 'live' | 'done' | 'attention' | 'danger';

/** `strong` is for text and icons. It is readable on `tint`, on a card and on the ground. */
export interface ToneColors {
  strong: string;
  tint: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  ground: string;
  card: string;
  border: string;
  /** The edge of a control, which needs more contrast than a divider. */
  outline: string;
  text: string;
  quietText: string;
  /** Text and icons on a tone's `strong`. */
  onStrong: string;
  bell: string;
  scrim: string;
  /** One for each child of a family. */
  children: [ToneColors, ...ToneColors[]];
}

export type ColorScheme = 'light' | 'dark';

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    ground: '#F4F6FA',
    card: '#FFFFFF',
    border: '#E2E8F0',
    outline: '#8290A5',
    text: '#0F172A',
    quietText: '#526076',
    onStrong: '#FFFFFF',
    bell: '#FBBF24',
    scrim: '#0F172A',
    neutral: { strong: '#475569', tint: '#E9EDF4' },
    action: { strong: '#4F46E5', tint: '#EEF0FF' },
    live: { strong: '#0F766E', tint: '#D7F5F0' },
    done: { strong: '#15703A', tint: '#DFF6E6' },
    attention: { strong: '#92400E', tint: '#FEF3C7' },
    danger: { strong: '#C01C1C', tint: '#FEE7E7' },
    children: [
      { strong: '#0369A1', tint: '#DDF0FD' },
      { strong: '#A21CAF', tint: '#FAE5FE' },
      { strong: '#436D0D', tint: '#E8F7CD' },
      { strong: '#9A5B05', tint: '#FFEFD2' },
      { strong: '#6D28D9', tint: '#EDE7FE' },
      { strong: '#0E6F7F', tint: '#D3F4F8' },
    ],
  },
  dark: {
    ground: '#0B1120',
    card: '#182235',
    border: '#2B3850',
    outline: '#667690',
    text: '#F1F5F9',
    quietText: '#A5B2C6',
    onStrong: '#0B1120',
    bell: '#FBBF24',
    scrim: '#000000',
    neutral: { strong: '#CBD5E1', tint: '#26334A' },
    action: { strong: '#A5B0FF', tint: '#262B5C' },
    live: { strong: '#5EEAD4', tint: '#0F3A3A' },
    done: { strong: '#86EFAC', tint: '#143523' },
    attention: { strong: '#FCD34D', tint: '#40300E' },
    danger: { strong: '#FCA5A5', tint: '#4A1A1E' },
    children: [
      { strong: '#7DD3FC', tint: '#0F3550' },
      { strong: '#F0ABFC', tint: '#451A4F' },
      { strong: '#BEF264', tint: '#2A3B12' },
      { strong: '#FDBA74', tint: '#472A10' },
      { strong: '#C4B5FD', tint: '#33235F' },
      { strong: '#67E8F9', tint: '#103B46' },
    ],
  },
};

export function childColors(palette: Palette, colorIndex: number): ToneColors {
  return palette.children[colorIndex] ?? palette.children[0];
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corners = { control: 12, card: 16, sheet: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET_SIZE = 48;

export const MOTION_MS = 200;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.04), 0 4px 14px rgba(15, 23, 42, 0.06)',
  floating: '0 2px 6px rgba(15, 23, 42, 0.12), 0 8px 24px rgba(15, 23, 42, 0.14)',
} as const;

/** On a phone each weight is a font of its own, so styles name a font and never a weight. */
export const fonts = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const;
