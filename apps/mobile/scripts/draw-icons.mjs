// Draws the app's icons and splash image into assets/. The shapes match the kit's BellMark.
import { Buffer } from 'node:buffer';
import path from 'node:path';
import sharp from 'sharp';

const INDIGO = '#4F46E5';
const YELLOW = '#FBBF24';

/** A bell under a roof, in a square of 96. */
const mark = (bellColor) => `
  <path d="M18 43 48 18l30 25" fill="none" stroke="white" stroke-width="7"
    stroke-linecap="round" stroke-linejoin="round"/>
  <path fill="${bellColor}" d="M48 35c-9 0-15 6.8-15 15.5V58l-3.8 5.8c-1 1.5.1 3.2 1.8 3.2h34
    c1.7 0 2.8-1.7 1.8-3.2L63 58v-7.5C63 41.8 57 35 48 35zM41.5 70.5a6.5 6.5 0 0 0 13 0z"/>`;

const tile = (corner) => `<rect width="96" height="96" rx="${corner}" fill="${INDIGO}"/>`;

function draw(shapes, { pixels = 1024, margin = 0 } = {}) {
  const side = 96 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${-margin} ${-margin} ${side} ${side}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': draw(tile(0) + mark(YELLOW)).removeAlpha(),
  // Android's launchers keep only the middle two thirds.
  'icon-foreground.png': draw(mark(YELLOW), { margin: 26 }),
  'splash.png': draw(tile(26) + mark(YELLOW), { pixels: 512 }),
  'notification.png': draw(mark('white'), { pixels: 96, margin: -10 }),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.toFile(path.join(import.meta.dirname, '../assets', name));
}
