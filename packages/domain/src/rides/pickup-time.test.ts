import { expect, it } from 'vitest';
import { checkPickupTime } from './pickup-time.ts';

const limits = { now: new Date('2027-03-01T12:00Z'), timeZone: 'Europe/London', noticeMinutes: 30 };

it.each(['05:00', '21:00'])('a pickup at %s is allowed', (time) => {
  expect(checkPickupTime(new Date(`2027-03-02T${time}Z`), limits)).toBeNull();
});

it.each([
  ['04:59', '05:00'],
  ['21:01', '21:00'],
])('a pickup at %s is refused in favour of %s', (time, nearest) => {
  expect(checkPickupTime(new Date(`2027-03-02T${time}Z`), limits)).toMatchObject({
    code: 'outsideHours',
    nearest: { date: '2027-03-02', time: nearest },
  });
});

it('exactly the notice asked for is enough', () => {
  expect(checkPickupTime(new Date('2027-03-01T12:30Z'), limits)).toBeNull();
});

it('too little notice names the rule and the nearest time', () => {
  expect(checkPickupTime(new Date('2027-03-01T12:29Z'), limits)?.message).toBe(
    'A pickup must be at least 30 minutes away. The nearest time that works is Mon 1 Mar at 12:30.',
  );
});

it('late at night the nearest time is the next morning', () => {
  const now = new Date('2027-03-01T22:00Z');

  expect(checkPickupTime(now, { ...limits, now, noticeMinutes: 0 })?.nearest).toEqual({
    date: '2027-03-02',
    time: '05:00',
  });
});

it.each([
  ['12:00:00.999', undefined],
  ['12:00:01.000', 'tooSoon'],
])('at %s, the refusal of a 12:30 pickup is %s', (time, code) => {
  const now = new Date(`2027-03-01T${time}Z`);

  expect(checkPickupTime(new Date('2027-03-01T12:30Z'), { ...limits, now })?.code).toBe(code);
});
