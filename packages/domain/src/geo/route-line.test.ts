import fc from 'fast-check';
import { expect, it } from 'vitest';
import { metresBetween } from './distance.ts';
import { pointAt, polylineThrough } from './grid.fixtures.ts';
import { metresAlong, ON_ROUTE_METRES, RouteLine } from './route-line.ts';

const lineThrough = (...corners) => new RouteLine(polylineThrough(corners));
const about = (metres) => expect.closeTo(metres, -1);

const CORNER = lineThrough([0, 0], [500, 0], [500, 500]);
const THERE_AND_BACK = lineThrough([0, 0], [1000, 0], [0, 0]);
/** It ends 20 m from where it passed after 200 m. */
const LOOP = lineThrough([0, 0], [600, 0], [600, 400], [200, 400], [200, 20]);

it('a car beside the line is matched to the point abreast of it', () => {
  expect(CORNER.locate(pointAt(300, 20), 250)).toEqual({
    alongMetres: about(300),
    offMetres: about(20),
  });
});

it('a car is found round the corner after a long silence', () => {
  expect(CORNER.locate(pointAt(500, 400), 50).alongMetres).toEqual(about(900));
});

it('a car that drives back the way it came has left the line', () => {
  expect(CORNER.locate(pointAt(200), 300)).toEqual({ alongMetres: 300, offMetres: about(100) });
});

it("a fix that strays onto the line's end as the car passes it early doesn't jump ahead", () => {
  expect(LOOP.locate(pointAt(200, 20), 150).alongMetres).toEqual(about(200));
});

it("a first fix near both an early pass and the line's end is on the early pass", () => {
  expect(LOOP.locate(pointAt(200, 20), null).alongMetres).toEqual(about(200));
});

it.each([
  ['out', 350, 400],
  ['back', 1550, 1600],
])('on a street used twice, a car on the way %s keeps to that pass', (_, last, expected) => {
  expect(THERE_AND_BACK.locate(pointAt(400), last).alongMetres).toEqual(about(expected));
});

it('on a street used twice, a first fix is on the pass that goes its way', () => {
  const westward = { ...pointAt(400), heading: 270 };

  expect(THERE_AND_BACK.locate(westward, null).alongMetres).toEqual(about(1600));
});

it('a car is not matched beyond the range asked for', () => {
  const range = { fromMetres: 0, toMetres: 300 };

  expect(CORNER.locate(pointAt(400), 250, range).alongMetres).toBe(300);
});

it('a line of one point has a car at its start', () => {
  expect(lineThrough([0, 0]).locate(pointAt(30), null)).toEqual({
    alongMetres: 0,
    offMetres: about(30),
  });
});

it('a slice keeps the corners between its ends', () => {
  expect(metresAlong(CORNER.slice(400, 700))).toEqual([0, about(100), about(300)]);
});

it('a point beyond the end is the end', () => {
  expect(metresBetween(CORNER.pointAt(5000), pointAt(500, 500))).toEqual(about(0));
});

it('the heading at a point is that of the line there', () => {
  expect(CORNER.headingAt(100)).toBeCloseTo(90, 0);
});

it('a car with noisy fixes is followed to within 80 m all the way', () => {
  const noise = fc.integer({ min: -10, max: 10 });
  const noises = fc.array(fc.tuple(noise, noise), { minLength: 35, maxLength: 35 });
  const staysClose = (line, offsets) => {
    let last = null;
    return offsets.every(([east, north], index) => {
      const { lat, lng } = line.pointAt(index * 50);
      const fix = { lat: lat + north / 111_000, lng: lng + east / 68_000 };
      const { alongMetres, offMetres } = line.locate(fix, last);
      last = alongMetres;
      return Math.abs(alongMetres - index * 50) <= 80 && offMetres <= ON_ROUTE_METRES;
    });
  };

  fc.assert(fc.property(fc.constantFrom(LOOP, THERE_AND_BACK), noises, staysClose), { seed: 1 });
});
