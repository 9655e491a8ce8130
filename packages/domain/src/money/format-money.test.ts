import { expect, it } from 'vitest';
import { formatMoney } from './format-money.ts';

it.each([
  ['GBP', '£7.20'],
  ['JPY', '¥720'],
])('720 minor units of %s read %s', (currency, text) => {
  expect(formatMoney(720, currency)).toBe(text);
});
