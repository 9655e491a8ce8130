import { chooseStartDate } from './start-date.ts';

const TIMES = { amTime: '07:30', pmTime: '15:00' };

const choose = (now, startDate = null) =>
  chooseStartDate({ weekdays: [1, 3, 5], period: 'weekly', startDate }, TIMES, {
    now: new Date(now),
    timeZone: 'Europe/London',
  });

it('a package can start today while its first ride is exactly 30 minutes away', () => {
  expect(choose('2027-03-15T07:00:00Z').startDate).toBe('2027-03-15');
});

it('a second later it starts on the next school day, and may start tomorrow', () => {
  expect(choose('2027-03-15T07:00:01Z')).toEqual({
    earliest: '2027-03-16',
    startDate: '2027-03-17',
  });
});

it("the parent's date stands, school day or not", () => {
  expect(choose('2027-03-15T06:00:00Z', '2027-03-20').startDate).toBe('2027-03-20');
});

it("an old draft's date gives way to the first school day ahead", () => {
  expect(choose('2027-03-16T22:00:00Z', '2027-03-08').startDate).toBe('2027-03-17');
});
