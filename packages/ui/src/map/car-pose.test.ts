import { encodePolyline, metresBetween, RouteLine } from '@homebell/domain';
import { expect, it } from 'vitest';
import { poseBetween, poseFor } from './car-pose.ts';

const START = { lat: 0, lng: 0 };
const CORNER = { lat: 0.002, lng: 0 };
const END = { lat: 0.002, lng: 0.002 };
const line = new RouteLine(encodePolyline([START, CORNER, END]));

function halfway() {
  const from = poseFor(START, line, null);
  return poseBetween(from, poseFor(END, line, from), 0.5);
}

it('a fix beside the road is drawn on the road', () => {
  expect(poseFor({ lat: 0.001, lng: 0.0002 }, line, null).lng).toBe(0);
});

it('a car that has left its route is drawn where it is', () => {
  const car = { lat: 0.001, lng: -0.001 };

  expect(poseFor(car, line, null)).toMatchObject(car);
});

it('a car glides round a corner, not across it', () => {
  expect(metresBetween(halfway(), CORNER)).toBeCloseTo(0, 1);
});

it('a car is half turned in the middle of a corner', () => {
  expect(halfway().heading).toBeCloseTo(45, 1);
});

it('a car turns the short way through north', () => {
  const facing = (heading) => poseFor({ ...START, heading }, null, null);

  expect(poseBetween(facing(350), facing(30), 0.5).heading).toBe(10);
});

it('a car with no known heading faces the way it did', () => {
  const last = poseFor({ ...START, heading: 120 }, null, null);

  expect(poseFor({ ...START, heading: -1 }, null, last).heading).toBe(120);
});
