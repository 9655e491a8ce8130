import { expect, it } from 'vitest';
import { stopsThrough } from '../rides/stops.ts';
import { checkStep, withWaitingSteps } from './check-step.ts';
import { at, CLUB, HOME, north, rideAt, SCHOOL } from './dispatch.fixtures.ts';
import { nextStep } from './steps.ts';

const tap = (kind, time, metres = 0, details = {}) => ({
  kind,
  at: at(time).toISOString(),
  ...north(metres),
  ...details,
});

const onTheWay = rideAt('07:30', { status: 'driverArriving' });
const arrivedAt = (time) => withWaitingSteps(onTheWay, [tap('arrive', time)]);
const onboard = withWaitingSteps(arrivedAt('07:28'), [tap('pickUp', '07:30')]);

it('exactly 150 m is near enough to arrive', () => {
  expect(checkStep(onTheWay, tap('arrive', '07:28', 150))).toBeNull();
});

it('a pickup from 151 m says how far away the driver is', () => {
  expect(checkStep(arrivedAt('07:28'), tap('pickUp', '07:30', 151))).toEqual({
    code: 'tooFar',
    message: "You're 151 m from the pickup. Get within 150 m.",
  });
});

it("a driver can't pick up before arriving", () => {
  expect(checkStep(onTheWay, tap('pickUp', '07:30')).code).toBe('wrongStatus');
});

it('a drop-off exactly 150 m from the destination needs no reason', () => {
  expect(checkStep(onboard, tap('dropOff', '07:40', 1850))).toBeNull();
});

it.each([
  ['07:20', '07:39:59', 'keepWaiting'],
  ['07:20', '07:40:00', undefined],
  ['07:34', '07:43:59', 'keepWaiting'],
  ['07:34', '07:44:00', undefined],
])(
  'arriving at %s for 07:30, reporting an absence at %s is refused as %s',
  (arrival, time, code) => {
    expect(checkStep(arrivedAt(arrival), tap('childAbsent', time))?.code).toBe(code);
  },
);

it("a driver who has left can't report that the child didn't come", () => {
  expect(checkStep(arrivedAt('07:28'), tap('childAbsent', '07:45', 151)).code).toBe('tooFar');
});

it('the steps that wait on a phone move the ride on to its next stop', () => {
  const ride = { ...onTheWay, stops: stopsThrough([HOME, CLUB, SCHOOL]) };
  const waiting = [tap('arrive', '07:28'), tap('pickUp', '07:30')];

  expect(nextStep(withWaitingSteps(ride, waiting))).toMatchObject({
    kind: 'stopDone',
    stop: { label: 'Club' },
  });
});

it('a waiting step that the server already has changes nothing', () => {
  expect(withWaitingSteps(onboard, [tap('pickUp', '07:31')])).toEqual(onboard);
});

it('a completed ride has no next step', () => {
  expect(nextStep(withWaitingSteps(onboard, [tap('dropOff', '07:40', 2000)]))).toBeNull();
});
