import fc from 'fast-check';
import { expect, it } from 'vitest';
import { printReceipt } from './print-receipt.ts';
import { splitByFont } from './typefaces.ts';

const LINE = { label: 'Quick ride, 2.5 km', detail: '8 Mar 2027 at 06:00', amountMinor: 720 };

const print = (changes) =>
  printReceipt(
    {
      receiptNo: 'HB-0000001',
      currency: 'INR',
      facts: [],
      lines: [LINE],
      totalMinor: 720,
      lateFees: [],
      ...changes,
    },
    '+442079460000',
  );

const pagesIn = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\n/g).length;

const drawn = (typed, weight = 'regular') =>
  splitByFont(typed, weight)
    .map(({ text }) => text)
    .join('');

it.each([
  "Zoë O'Brien-Łukasz",
  '李明',
  'Наталья Їжак',
  'Σοφία',
  'Nguyễn Thị Ánh',
  'さくら',
  'प्रिया शर्मा',
  '₹7.20',
  '<b>Ari</b>',
])('%s is drawn as typed', (typed) => {
  expect([drawn(typed), drawn(typed, 'bold')]).toEqual([typed, typed]);
});

it('an accent that was typed apart joins its letter', () => {
  expect(drawn('Zoe\u0308')).toBe('Zoë');
});

it('a character that no font has becomes a box, and the rest stays', () => {
  expect(drawn('Ari 🦄 Evans')).toBe('Ari □ Evans');
});

it('a name of any 80 characters fits on one page', async () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
  );
  const examples = [['محمد علي'], ['נועה'], ['김민준'], ['สมชาย'], ['👨‍👩‍👧 ❤️'], ['W'.repeat(80)]];

  await fc.assert(
    fc.asyncProperty(names, async (value) => {
      expect(pagesIn(await print({ facts: [{ label: 'Child', value }] }))).toBe(1);
    }),
    { seed: 1, numRuns: 20, examples },
  );
});

it('a long list of fees runs on to more pages', async () => {
  expect(pagesIn(await print({ lateFees: Array(20).fill(LINE) }))).toBe(2);
});
