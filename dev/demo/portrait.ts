import sharp from 'sharp';

const SIDE_PIXELS = 480;
const INK = '#2B2118';

const FRINGE = 'M29 48C25 15 75 15 71 48C68 40 63 35 59 32C52 38 38 39 33 39Z';
const PARTING = 'M28 52C22 14 78 14 72 52C66 44 55 39 50 30C45 39 34 44 28 52Z';
const CROP = 'M30 46C24 13 76 13 70 46C68 38 66 34 63 31C55 33 45 33 37 31C34 34 32 38 30 46Z';

const dot = (x: number, y: number, radius: number) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
const pair = (apart: number, y: number, radius: number) =>
  dot(50 - apart, y, radius) + dot(50 + apart, y, radius);
const shape = (outline: string) => `<path d="${outline}"/>`;
const filled = (colour: string, shapes: string) => `<g fill="${colour}">${shapes}</g>`;
const stroked = (colour: string, shapes: string) =>
  `<g fill="none" stroke="${colour}" stroke-width="1.4" stroke-linecap="round">${shapes}</g>`;

const HAIRSTYLES = {
  crop: { behind: '', above: shape(CROP) },
  fringe: { behind: '', above: shape(FRINGE) },
  curls: { behind: pair(19, 39, 7), above: pair(15, 30, 8) + pair(6, 25, 9) },
  long: { behind: shape('M26 48C24 14 76 14 74 48L77 82H23Z'), above: shape(PARTING) },
  bun: { behind: dot(50, 18, 9), above: shape(PARTING) },
  bunches: { behind: pair(23, 28, 10), above: shape(PARTING) },
};

export interface Looks {
  hairstyle: keyof typeof HAIRSTYLES;
  hair: string;
  skin: string;
  clothes: string;
  backdrop: string;
  beard?: boolean;
  glasses?: boolean;
}

/** A friendly head and shoulders, as a JPEG. */
export function drawPortrait({
  hairstyle,
  hair,
  skin,
  clothes,
  backdrop,
  beard,
  glasses,
}: Looks): Promise<Buffer> {
  const neck = shape('M42 62H58V78Q50 87 42 78Z');
  const layers = [
    filled(backdrop, shape('M0 0H100V100H0Z')),
    filled(hair, HAIRSTYLES[hairstyle].behind),
    filled(clothes, shape('M12 100C12 82 30 77 50 76C70 77 88 82 88 100Z')),
    filled('#FFFFFF', shape('M41 74L35 79L43 89L50 83L57 89L65 79L59 74Z')),
    filled(skin, neck),
    filled('#00000022', neck),
    filled(skin, `<ellipse cx="50" cy="48" rx="20" ry="23"/>${pair(20, 51, 4)}`),
    beard && filled(hair, shape('M30 50C29 81 71 81 70 50C66 62 60 56 50 56C40 56 34 62 30 50Z')),
    filled(hair, HAIRSTYLES[hairstyle].above),
    filled('#F0606030', pair(12, 55, 3.2)),
    filled(INK, pair(8, 48.5, 2)),
    stroked(hair, shape('M39 43.5Q42 42 45 43M55 43Q58 42 61 43.5')),
    stroked('#00000030', shape('M48 54.5Q50 56 52 54.5')),
    filled('#FFFFFF', shape('M43.5 59.5Q50 61 56.5 59.5C55 66 45 66 43.5 59.5Z')),
    glasses && stroked(INK, pair(8.5, 49, 6) + shape('M47.5 48H52.5')),
  ];
  const size = `width="${SIDE_PIXELS}" height="${SIDE_PIXELS}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="6 6 88 88" ${size}>${layers.filter(Boolean).join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
