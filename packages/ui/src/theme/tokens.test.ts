import { describe, expect, it } from 'vitest';
import { palettes } from './tokens.ts';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([first, second]) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const tooFaint = (pairs) => pairs.filter((pair) => contrast(pair) < 4.5);

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  const { neutral, action, live, done, attention, danger, children, ground, card } = palette;
  const tones = [neutral, action, live, done, attention, danger, ...children];

  it('keeps plain and quiet text readable on every surface', () => {
    const surfaces = [ground, card, ...tones.map((tone) => tone.tint)];
    const pairs = surfaces.flatMap((surface) =>
      [palette.text, palette.quietText].map((ink) => [ink, surface]),
    );

    expect(tooFaint(pairs)).toEqual([]);
  });

  it('keeps each strong tone readable on its tint, a card and the ground', () => {
    const pairs = tones.flatMap(({ strong, tint }) =>
      [tint, card, ground].map((surface) => [strong, surface]),
    );

    expect(tooFaint(pairs)).toEqual([]);
  });

  it("keeps a filled button's label readable", () => {
    expect(tooFaint(tones.map(({ strong }) => [palette.onStrong, strong]))).toEqual([]);
  });
});
