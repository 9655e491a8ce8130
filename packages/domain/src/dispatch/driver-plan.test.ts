import { expect, it } from 'vitest';
import { at, CLUB, rideAt } from './dispatch.fixtures.ts';
import { findGap } from './driver-plan.ts';

const planOf = (...rides) => ({ position: CLUB, rides });

function pickedUpAt(time, details) {
  const ride = rideAt('07:30', { status: 'onboard', ...details });
  ride.stops[0].doneAt = at(time).toISOString();
  return ride;
}

it('a driver with no rides sets off now, from where they are', () => {
  expect(findGap(planOf(), rideAt('07:30'), at('07:00'))).toEqual({
    from: CLUB,
    freeAt: at('07:00'),
  });
});

it('a ride between two others starts from the end of the first', () => {
  const [first, last] = [rideAt('07:05'), rideAt('07:35')];

  expect(findGap(planOf(last, first), rideAt('07:20'), at('07:00'))).toEqual({
    from: first.stops[1],
    freeAt: at('07:15'),
    previous: first,
    next: last,
  });
});

it('there is no gap for a ride that overlaps another by a second', () => {
  expect(findGap(planOf(rideAt('07:30')), rideAt('07:39:59'), at('07:10'))).toBeNull();
});

it('a driver who is late to one pickup is free that much later', () => {
  const late = rideAt('07:30', { status: 'driverArriving', etaAt: at('07:37') });

  expect(findGap(planOf(late), rideAt('08:00'), at('07:31')).freeAt).toEqual(at('07:47'));
});

it('a child who was picked up late holds the driver that much longer', () => {
  const plan = planOf(pickedUpAt('07:36'));

  expect(findGap(plan, rideAt('08:00'), at('07:37')).freeAt).toEqual(at('07:46'));
});

it('there is no gap behind a ride that is stuck in traffic past the pickup', () => {
  const plan = planOf(pickedUpAt('07:30', { etaAt: at('08:01') }));

  expect(findGap(plan, rideAt('08:00'), at('07:37'))).toBeNull();
});

it('nothing is put ahead of a ride that the driver has started', () => {
  const started = rideAt('07:55', { status: 'driverArriving' });

  expect(findGap(planOf(started), rideAt('07:26', { isUrgent: true }), at('07:26'))).toBeNull();
});
