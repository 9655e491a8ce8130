import { aRide } from '../../../../../test/phone/samples.ts';
import { at } from '../live-ride/live-ride.fixtures.ts';
import { groupRides, offersDayOff, rideForSos } from './group-rides.ts';

const missed = aRide({ status: 'noDriver', endedAt: at('07:20') });
const rideHome = aRide({ id: 'ride-2', type: 'schoolPm', scheduledAt: at('15:00') });
const quickRide = (changes?) =>
  aRide({
    id: 'ride-3',
    type: 'quick',
    packageId: null,
    status: 'searching',
    scheduledAt: at('07:22'),
    ...changes,
  });

const troubledAt = (time, rides) => groupRides(rides, new Date(at(time))).troubled;

it('a ride with no driver needs attention', () => {
  expect(troubledAt('07:25', [missed, rideHome])).toEqual([missed]);
});

it('a ride with no driver needs none once the child has another', () => {
  expect(troubledAt('07:25', [quickRide(), missed])).toEqual([]);
});

it.each([
  ["a sibling's ride", { childId: 'child-2' }],
  ['an unpaid ride', { status: 'pendingPayment' }],
])('%s is no replacement', (_, changes) => {
  expect(troubledAt('07:25', [quickRide(changes), missed])).toEqual([missed]);
});

it('a ride with no driver needs no attention 90 minutes after its pickup', () => {
  expect(troubledAt('09:00', [missed])).toEqual([]);
});

it("a day off is offered on the child's next school ride only", () => {
  const rides = [quickRide(), aRide(), rideHome];

  expect(rides.map((ride) => offersDayOff(ride, rides))).toEqual([false, true, false]);
});

it('a child who has been taken to school is offered no day off', () => {
  expect(offersDayOff(rideHome, [aRide({ status: 'completed' }), rideHome])).toBe(false);
});

it('an SOS is about the child who is in a car, not a sibling whose driver is still coming', () => {
  const inCar = quickRide({ childId: 'child-2', status: 'onboard' });

  expect(rideForSos([aRide({ status: 'driverArriving' }), inCar])).toBe(inCar);
});
