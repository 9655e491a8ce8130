import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

export type Weight = 'normal' | 'bold';

/** Each character is drawn in the first of these that has it. */
const FAMILIES = [
  'Nunito',
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Armenian',
  'Noto Sans Bengali',
  'Noto Sans Ethiopic',
  'Noto Sans Georgian',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Hebrew',
  'Noto Sans Kannada',
  'Noto Sans Khmer',
  'Noto Sans Lao',
  'Noto Sans Malayalam',
  'Noto Sans Myanmar',
  'Noto Sans Oriya',
  'Noto Sans Sinhala',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
  'Noto Sans Thaana',
  'Noto Sans Thai',
  'Noto Serif Tibetan',
  'Noto Sans SC',
  'Noto Sans KR',
  'Noto Emoji',
];

function addTypeface(family: string, weight: Weight): void {
  const folder = family.toLowerCase().replaceAll(' ', '-');
  const face = weight === 'bold' ? '700Bold' : '400Regular';
  const file = `@expo-google-fonts/${folder}/${face}/${family.replaceAll(' ', '')}_${face}.ttf`;
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), family, { weight });
}

for (const family of FAMILIES) addTypeface(family, 'normal');
addTypeface('Nunito', 'bold');

/** A CSS font. Nunito's few Greek letters are mathematical signs, so Greek goes without it. */
export function fontFor(text: string, size: number, weight: Weight): string {
  const isGreek = /\p{Script=Greek}/u.test(text);
  const families = isGreek ? FAMILIES.filter((family) => family !== 'Nunito') : FAMILIES;
  return `${weight} ${size}px ${families.join(', ')}`;
}
