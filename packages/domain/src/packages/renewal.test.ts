import { expect, it } from 'vitest';
import { findDuePeriod, findNextPeriod, findSkippedPeriod, nextRenewalTry } from './renewal.ts';

const timeZone = 'Europe/London';

const seriesAt = (nextStartDate) => ({
  period: 'weekly',
  weekdays: [1, 5],
  timetable: [{ fromDate: '2027-03-01', amTime: '07:30', pmTime: '15:00' }],
  firstStartDate: '2027-03-01',
  nextStartDate,
});

const calendarAt = (now, ...daysOff) => ({ now: new Date(now), timeZone, daysOff });

const THREE_WEEKS_OFF = { fromDate: '2027-03-08', toDate: '2027-03-26' };

it.each([
  ['2027-03-27T11:59:59Z', '2027-03-27T12:00:00Z'],
  ['2027-03-27T12:00:00Z', '2027-03-28T11:00:00Z'],
])("the area's next noon after %s is %s", (now, noon) => {
  expect(nextRenewalTry(new Date(now), timeZone)).toEqual(new Date(noon));
});

it('the next period worth buying lies beyond a long holiday', () => {
  const calendar = calendarAt('2027-03-05T12:00Z', THREE_WEEKS_OFF);

  expect(findNextPeriod(seriesAt('2027-03-08'), calendar)).toBe('2027-03-29');
});

it('a long holiday is passed over one period at a time', () => {
  const calendar = calendarAt('2027-03-05T12:00Z', THREE_WEEKS_OFF);

  expect(findDuePeriod(seriesAt('2027-03-08'), calendar)).toBe('2027-03-15');
});

it('a period with one school day left is worth buying', () => {
  const daysOff = { fromDate: '2027-03-08', toDate: '2027-03-11' };
  const calendar = calendarAt('2027-03-05T12:00Z', daysOff);

  expect(findNextPeriod(seriesAt('2027-03-08'), calendar)).toBe('2027-03-08');
});

it('a skipped period is on offer even when the one after it is bought', () => {
  const calendar = calendarAt('2027-03-12T14:30Z');

  expect(findSkippedPeriod(seriesAt('2027-03-22'), ['2027-03-15'], calendar)).toBe('2027-03-08');
});

it('a skipped period is withdrawn once its last ride is under 30 minutes away', () => {
  const calendar = calendarAt('2027-03-12T14:30:01Z');

  expect(findSkippedPeriod(seriesAt('2027-03-22'), ['2027-03-15'], calendar)).toBeUndefined();
});
