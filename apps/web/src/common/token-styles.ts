import { corners, type Palette, palettes, shadows, type Tone } from '@homebell/ui/tokens';

const TONES: Tone[] = ['neutral', 'action', 'live', 'done', 'attention', 'danger'];

const colorsOf = (palette: Palette) => `
  --ground: ${palette.ground};
  --card: ${palette.card};
  --border: ${palette.border};
  --outline: ${palette.outline};
  --text: ${palette.text};
  --quiet: ${palette.quietText};
  --on-strong: ${palette.onStrong};
  --bell: ${palette.bell};
  ${TONES.map((tone) => `--${tone}: ${palette[tone].strong}; --${tone}-tint: ${palette[tone].tint};`).join('')}`;

/** The design tokens as CSS variables. Inside `data-tone`, `--strong` and `--tint` are that tone's. */
export const TOKEN_STYLES = `
  :root {
    --control-corner: ${corners.control}px;
    --card-corner: ${corners.card}px;
    --sheet-corner: ${corners.sheet}px;
    --on-bell: ${palettes.light.text};
    --card-shadow: ${shadows.card};
    --floating-shadow: ${shadows.floating};
    ${colorsOf(palettes.light)}
  }
  @media (prefers-color-scheme: dark) { :root { ${colorsOf(palettes.dark)} } }
  ${TONES.map((tone) => `[data-tone=${tone}] { --strong: var(--${tone}); --tint: var(--${tone}-tint); }`).join('')}`;
