import { expect, it } from 'vitest';
import { checkSlot, pickupBounds } from './move.ts';

const date = '2027-03-10';
const week = { startDate: '2027-03-08', endDate: '2027-03-14', rides: [] };

const limitsAt = (now) => ({ now: new Date(now), timeZone: 'UTC', noticeMinutes: 60 });

const busy = (from, until) => ({
  type: 'schoolAm',
  status: 'scheduled',
  scheduledAt: `${date}T${from}Z`,
  plannedEndAt: `${date}T${until}Z`,
  stops: [{ label: 'School' }],
});

const rulesWith = (details) => ({
  ...limitsAt('2027-03-08T06:00Z'),
  type: 'schoolPm',
  childName: 'Ari',
  travelSeconds: () => 10 * 60,
  openRides: [],
  period: week,
  ...details,
});

const check = (time, details) => checkSlot({ date, time }, rulesWith(details));

it('a ride may start at the moment that another ends', () => {
  expect(check('08:10', { openRides: [busy('08:00', '08:10')] })).toBeNull();
});

it.each([
  ['07:55', '07:50'],
  ['08:05', '08:11'],
])('the nearest time to %s, beside a ride from 08:00 to 08:10:20, is %s', (time, nearest) => {
  expect(check(time, { openRides: [busy('08:00', '08:10:20')] }).nearest.time).toBe(nearest);
});

it('the nearest time skips a gap that is too short', () => {
  const openRides = [busy('07:00', '08:10'), busy('08:15', '08:25')];

  expect(check('08:10', { openRides }).nearest.time).toBe('08:25');
});

it('the nearest time for a ride home is after the ride to school', () => {
  const rides = [busy('08:00', '08:10')];

  expect(check('07:55', { openRides: rides, period: { ...week, rides } }).nearest.time).toBe(
    '08:10',
  );
});

it('a refusal names no time when the package has none left', () => {
  expect(check('08:00', limitsAt('2027-03-14T20:30Z'))).toEqual({
    code: 'tooSoon',
    message: 'A pickup must be at least 60 minutes away.',
  });
});

it("a picker offers a package's own days, within the hours", () => {
  expect(pickupBounds(limitsAt('2027-03-01T12:00Z'), week)).toEqual({
    earliest: { date: '2027-03-08', time: '05:00' },
    latest: { date: '2027-03-14', time: '21:00' },
  });
});

it('a picker offers a quick ride any time with enough notice', () => {
  expect(pickupBounds(limitsAt('2027-03-10T12:00:01Z'), null)).toEqual({
    earliest: { date, time: '13:01' },
    latest: null,
  });
});
