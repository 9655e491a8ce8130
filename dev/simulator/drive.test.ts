import { encodePolyline } from '@homebell/domain';
import { addSeconds } from 'date-fns';
import { expect, it } from 'vitest';
import { Drive } from './drive.ts';

const [START, CORNER, END] = [
  { lat: 0, lng: 0 },
  { lat: 0.01, lng: 0 },
  { lat: 0.01, lng: 0.01 },
];
const after = (seconds) => addSeconds('2027-03-08T07:30:00Z', seconds);
const drive = new Drive({ polyline: encodePolyline([START, CORNER, END]), seconds: 200 }, after(0));

it('the car waits at the start until it leaves', () => {
  expect(drive.pingAt(after(-60))).toMatchObject({ ...START, speedKph: 0 });
});

it('the car follows the road round a corner', () => {
  expect(drive.pingAt(after(150))).toMatchObject({
    lat: 0.01,
    lng: expect.closeTo(0.005, 4),
    heading: expect.closeTo(90, 0),
    speedKph: expect.closeTo(40, 0),
  });
});

it('the car stays at the end once it arrives', () => {
  expect(drive.pingAt(after(600))).toMatchObject({ ...END, speedKph: 0 });
});

it('pings come every 5 seconds', () => {
  const times = drive.pingsBetween(after(0), after(14)).map(({ at }) => new Date(at));

  expect(times).toEqual([after(5), after(10)]);
});
