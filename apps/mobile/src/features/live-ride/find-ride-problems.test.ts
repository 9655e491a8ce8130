import { findRideProblems } from './find-ride-problems.ts';
import { aLiveRide, at, entry } from './live-ride.fixtures.ts';

const HANDED_BACK = [entry('assigned', '07:01'), entry('searching', '07:05')];
const TAKEN_AGAIN = [...HANDED_BACK, entry('assigned', '07:06')];

const problemsAt = (time, changes, timeline = []) =>
  findRideProblems(aLiveRide(changes), timeline, new Date(at(time)));

it('a driver who is expected exactly 5 minutes late is no problem', () => {
  expect(problemsAt('07:25', { status: 'driverArriving', etaAt: at('07:35') })).toEqual([]);
});

it('a driver who is expected 6 minutes late is late before the pickup is due', () => {
  expect(problemsAt('07:25', { status: 'driverArriving', etaAt: at('07:36') })).toEqual(['late']);
});

it("a driver who hasn't come after 10 minutes is very late, whatever the ETA says", () => {
  const ride = { status: 'driverArriving', etaAt: at('07:30') };

  expect(problemsAt('07:40', ride)).toEqual(['veryLate']);
});

it('a driver who is waiting outside is not late', () => {
  expect(problemsAt('07:45', { status: 'arrived' })).toEqual([]);
});

it('a first search is no problem', () => {
  expect(problemsAt('07:00', { status: 'searching' })).toEqual([]);
});

it('a search after a hand-back is for a replacement', () => {
  expect(problemsAt('07:05', { status: 'searching' }, HANDED_BACK)).toEqual(['replacing']);
});

it('a second driver is a change of driver', () => {
  expect(problemsAt('07:06', { status: 'assigned' }, TAKEN_AGAIN)).toEqual(['replaced']);
});

it('a change of driver stops mattering once the child is in the car', () => {
  expect(problemsAt('07:31', { status: 'onboard' }, TAKEN_AGAIN)).toEqual([]);
});
