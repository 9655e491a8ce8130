import { expect, it } from 'vitest';
import { toWords } from './words.ts';

it.each([
  ['St Mary’s R.C. School', 'st marys rc school'],
  ["Piazza Sant'Ambrogio", 'piazza sant ambrogio'],
  ['Rua de São João, 12-14', 'rua de sao joao 12 14'],
  ['Große Straße', 'grosse strasse'],
  ['ŁÓDŹ', 'lodz'],
  ['Fox & Hounds', 'fox and hounds'],
  ['Οδός Ερμού', 'οδοσ ερμου'],
])('"%s" is searched as "%s"', (text, words) => {
  expect(toWords(text).join(' ')).toBe(words);
});
