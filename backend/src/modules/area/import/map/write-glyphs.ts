import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

const GLYPHS_PER_FILE = 256;

/** The map style names these. Noto Sans fills in the letters that Nunito lacks, such as Greek. */
const FONT_STACKS = {
  'Nunito-SemiBold': [
    '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
    '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf',
  ],
  'Nunito-Bold': [
    '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
    '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  ],
};

const drawRange = promisify(fontnik.range);
const combine = promisify(fontnik.composite);

const readFont = (file: string) => readFile(createRequire(import.meta.url).resolve(file));

/** The first code of each file that a map may ask for. The style writes some names in capitals. */
function rangeStarts(names: string[]): Set<number> {
  const text = names.join('');
  const codes = [...new Set(text + text.toUpperCase())].map((letter) => letter.charCodeAt(0));
  return new Set([0, ...codes.map((code) => code - (code % GLYPHS_PER_FILE))]);
}

/** Draws the letters that the given names need, as MapLibre's `{fontstack}/{range}.pbf` files. */
export async function writeGlyphs(names: string[], glyphsDir: string): Promise<void> {
  const starts = rangeStarts(names);
  for (const [stack, files] of Object.entries(FONT_STACKS)) {
    const fonts = await Promise.all(files.map(readFont));
    await mkdir(join(glyphsDir, stack), { recursive: true });
    for (const start of starts) {
      const end = start + GLYPHS_PER_FILE - 1;
      const drawn = await Promise.all(fonts.map((font) => drawRange({ font, start, end })));
      await writeFile(join(glyphsDir, stack, `${start}-${end}.pbf`), await combine(drawn));
    }
  }
}
