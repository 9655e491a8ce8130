import { expect, it } from 'vitest';
import { areSameDetails, checkLicenceExpiry, checkPlate, tidyDetails } from './driver-details.ts';

const details = (changes) => ({
  licenceNo: 'OKAFO 807156 SM9IJ',
  licenceExpiry: '2031-07-14',
  make: 'Toyota',
  model: 'Corolla',
  plate: 'AB12 CDE',
  seats: 4,
  ...changes,
});

it.each([
  [' ab12   cde ', 'AB12 CDE'],
  ['mü-ab 123', 'MÜ-AB 123'],
  ['品川 ３００ あ １２-３４', '品川 300 あ 12-34'],
])('the plate "%s" is kept as "%s"', (typed, kept) => {
  expect(tidyDetails(details({ plate: typed })).plate).toBe(kept);
});

it.each([{ plate: 'ab12cde' }, { licenceNo: 'okafo-807156-sm9ij' }, { make: 'TOYOTA ' }])(
  'typing %o is no change',
  (retyped) => {
    expect(areSameDetails(details(), details(retyped))).toBe(true);
  },
);

it.each([
  { licenceNo: 'OKAFO 807156 SM9IK' },
  { licenceExpiry: '2031-07-15' },
  { make: 'Honda' },
  { model: 'Prius' },
  { plate: 'AB12 CDF' },
  { seats: 6 },
])('typing %o is a change', (changed) => {
  expect(areSameDetails(details(), details(changed))).toBe(false);
});

it('a plate needs a letter or a digit', () => {
  expect(checkPlate('- -')?.code).toBe('notAPlate');
});

it('a licence that expires tomorrow can be sent', () => {
  expect(checkLicenceExpiry('2027-03-16', '2027-03-15')).toBeNull();
});
