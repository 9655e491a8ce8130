import { describe, expect, it } from 'vitest';
import { AREA, path, routeOf } from '../roads/roads.fixtures.ts';
import { lessonOf, talliesAfter } from './lesson.ts';
import { driveOf, EASTWARD, NOON } from './travel-times.fixtures.ts';
import { TravelTimes } from './travel-times.ts';

const MONDAY_RUSH = new Date('2027-03-08T08:10:00Z');

const drives = (count, seconds, at) => Array(count).fill(driveOf(seconds, at));

function timesAfter(...rides) {
  const tallies = new Map();
  for (const ride of rides) {
    for (const tally of talliesAfter(lessonOf(ride, AREA), tallies)) tallies.set(tally.key, tally);
  }
  const times = new TravelTimes(AREA);
  times.setTallies(tallies);
  return times;
}

const minutesAt = (times, at) => Math.round(times.typicalSeconds(EASTWARD, at) / 60);

describe('before any ride', () => {
  const times = timesAfter();

  it('a route takes half as long again as on empty roads, and 20 s to pull up', () => {
    expect(times.typicalSeconds(EASTWARD, NOON)).toBe(320);
  });

  it('the cautious time adds 30% and 165 s', () => {
    expect(times.cautiousSeconds(EASTWARD, NOON)).toBe(581);
  });

  it('a stop on the way adds a minute', () => {
    const withStop = routeOf(path([0, 0], [900, 0]), path([900, 0], [2000, 0]));

    expect(times.typicalSeconds(withStop, NOON)).toBe(380);
  });

  it("the rush hour is by the area's clocks", () => {
    const tenPastEightInSummer = new Date('2027-06-07T07:10:00Z');

    expect(times.typicalSeconds(EASTWARD, tenPastEightInSummer)).toBe(350);
  });

  it('a car that is already there needs under a minute, even cautiously', () => {
    expect(times.cautiousSeconds(routeOf(path([0, 0])), NOON)).toBe(46);
  });
});

describe('after many rides of 10 min at noon', () => {
  const noonRides = drives(200, 580);

  it('the road takes 10 min', () => {
    expect(minutesAt(timesAfter(...noonRides), NOON)).toBe(10);
  });

  it.each([
    ['the other direction', path([2000, 0], [0, 0])],
    ['a road 500 m away', path([0, 500], [2000, 500])],
  ])('%s keeps the default', (_, corners) => {
    expect(timesAfter(...noonRides).typicalSeconds(routeOf(corners), NOON)).toBe(320);
  });

  it('one ride that took all day changes little', () => {
    expect(minutesAt(timesAfter(...noonRides, driveOf(86_400)), NOON)).toBe(10);
  });

  it('as many rides of 5 min three years later take their place', () => {
    const later = new Date('2030-03-11T12:00:00Z');

    expect(minutesAt(timesAfter(...noonRides, ...drives(200, 290, later)), later)).toBe(5);
  });
});

describe('after a few slower rides on Monday at eight', () => {
  const times = timesAfter(...drives(2000, 580), ...drives(60, 920, MONDAY_RUSH));

  it.each([
    ['Tuesday at eight is as slow', '2027-03-09T08:40:00Z', 15],
    ['Monday at noon is no slower', '2027-03-08T12:00:00Z', 10],
    ['Saturday at eight is no slower', '2027-03-13T08:10:00Z', 10],
  ])('%s', (_, at, minutes) => {
    expect(minutesAt(times, new Date(at))).toBe(minutes);
  });
});

it('a ride outside the area teaches nothing', () => {
  expect(lessonOf(driveOf(600), { ...AREA, bounds: [9, 45, 9.3, 45.6] })).toBeNull();
});
