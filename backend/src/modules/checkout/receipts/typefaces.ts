import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

/** A stretch of text, and the font file that can draw all of it. */
interface Run {
  text: string;
  file: Buffer;
}

const NOTO_SANS_SC = 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';

/** In order of preference. */
const FONT_STACKS: Record<Weight, string[]> = {
  regular: [
    'nunito/400Regular/Nunito_400Regular.ttf',
    'noto-sans/400Regular/NotoSans_400Regular.ttf',
    NOTO_SANS_SC,
  ],
  bold: [
    'nunito/700Bold/Nunito_700Bold.ttf',
    'noto-sans/700Bold/NotoSans_700Bold.ttf',
    NOTO_SANS_SC,
  ],
};

/** Stands for a character that no font has. */
const BOX = { text: '□', path: NOTO_SANS_SC };

const words = new Intl.Segmenter('en', { granularity: 'word' });
const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });
const opened = new Map<string, { file: Buffer; font: Font }>();

/** On first use, since the Chinese font is 10 MB and few receipts need it. */
function open(path: string) {
  let typeface = opened.get(path);
  if (!typeface) {
    const file = readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}`));
    typeface = { file, font: create(file) as Font };
    opened.set(path, typeface);
  }
  return typeface;
}

const canDraw = (path: string, text: string) =>
  [...text].every((part) => open(path).font.hasGlyphForCodePoint(part.codePointAt(0) ?? 0));

/** One line of visible characters, with accents joined to their letters as fonts expect. */
const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ');

/** A word keeps to one font if it can, and is otherwise taken a character at a time. */
function piecesOf(word: string, weight: Weight): { text: string; path: string }[] {
  const path = FONT_STACKS[weight].find((each) => canDraw(each, word));
  if (path) return [{ text: word, path }];
  const parts = [...characters.segment(word)];
  return parts.length > 1 ? parts.flatMap(({ segment }) => piecesOf(segment, weight)) : [BOX];
}

/** A PDF has no font fallback of its own. */
export function splitByFont(text: string, weight: Weight): Run[] {
  const pieces = [...words.segment(tidy(text))].flatMap(({ segment }) => piecesOf(segment, weight));
  const runs: Run[] = [];
  for (const piece of pieces) {
    const { file } = open(piece.path);
    const last = runs.at(-1);
    if (last?.file === file) last.text += piece.text;
    else runs.push({ text: piece.text, file });
  }
  return runs;
}
