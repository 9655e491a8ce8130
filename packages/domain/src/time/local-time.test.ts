import { expect, it } from 'vitest';
import {
  addLocalDays,
  formatWallTime,
  fromWallTime,
  isLocalDate,
  toWallTime,
  weekdayOf,
} from './local-time.ts';

it.each([
  ['2027-03-12', '2027-03-12T12:30:00.000Z'],
  ['2027-03-15', '2027-03-15T11:30:00.000Z'],
])('07:30 in New York on %s is %s', (date, instant) => {
  expect(fromWallTime({ date, time: '07:30' }, 'America/New_York').toISOString()).toBe(instant);
});

it("an instant is read on the area's calendar and clock", () => {
  expect(toWallTime('2027-03-14T22:30:00Z', 'Asia/Tokyo')).toEqual({
    date: '2027-03-15',
    time: '07:30',
  });
});

it('adding days crosses the end of a month', () => {
  expect(addLocalDays('2027-02-22', 7)).toBe('2027-03-01');
});

it('Sunday is weekday 7', () => {
  expect(weekdayOf('2027-03-14')).toBe(7);
});

it.each(['2027-02-30', '0000-01-01', '15/03/2027'])('%s is not a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

it('a wall time is worded for people', () => {
  expect(formatWallTime({ date: '2027-03-15', time: '07:30' })).toBe('Mon 15 Mar at 07:30');
});
