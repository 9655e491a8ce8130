import { expect, it } from 'vitest';
import { formatMoney } from './format-money.ts';
import { readAmount } from './read-amount.ts';

it.each([
  ['7', 700],
  [' £7.2 ', 720],
  ['7,20', 720],
  ['.5', 50],
  ['19.99', 1999],
  ['1,200', 120_000],
  ['1 200.50', 120_050],
])('"%s" is %i pence', (typed, minor) => {
  expect(readAmount(typed, 'GBP')).toBe(minor);
});

it.each(['', '0', '-5', '7.205', '0,125', '1e3', 'ten', '1.2.3'])('"%s" is no amount', (typed) => {
  expect(readAmount(typed, 'GBP')).toBeNull();
});

it('an amount as we show it reads back the same, in every currency', () => {
  const misread = Intl.supportedValuesOf('currency').filter(
    (currency) => readAmount(formatMoney(1_234_567, currency), currency) !== 1_234_567,
  );

  expect(misread).toEqual([]);
});
