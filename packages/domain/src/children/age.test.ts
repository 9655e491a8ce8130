import { expect, it } from 'vitest';
import { ageInYears, checkBirthDate } from './age.ts';

it.each([
  ['2027-05-03', 8],
  ['2027-05-04', 9],
])('on %s a child born on 4 May 2018 is %i', (today, age) => {
  expect(ageInYears('2018-05-04', today)).toBe(age);
});

it('nobody is born tomorrow', () => {
  expect(checkBirthDate('2027-03-02', '2027-03-01')?.code).toBe('bornInFuture');
});

it("a parent's own year of birth is caught", () => {
  expect(checkBirthDate('1988-05-04', '2027-03-01')?.code).toBe('tooOld');
});
