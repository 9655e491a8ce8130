import { expect, it } from 'vitest';
import { wrapText } from './wrap-text.ts';

it.each([
  ['a line breaks between words', 'Ari Noa Evans', ['Ari Noa', 'Evans']],
  ['a word that is longer than a line is cut', 'Llanfairpwll', ['Llanfair', 'pwll']],
  ['a cut never parts a letter from its accent', 'Anne-Zoe\u0308', ['Anne-Zo', 'e\u0308']],
  ['a typed line break is a space', 'Ari\n\tNoa', ['Ari Noa']],
])('%s', (_, text, lines) => {
  expect(wrapText(text, 8, ({ length }) => length)).toEqual(lines);
});
