import { decodePolyline, metresBetween, RouteLine } from '@homebell/domain';
import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import {
  addAgent,
  addDriver,
  addParent,
  bodyOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { TravelTimes } from '../travel-times/travel-times.ts';
import { Roads } from './roads.ts';

const server = useTestServer();

const [home, school] = [LANDMARKS.home, LANDMARKS.school].map(({ lat, lng }) => ({ lat, lng }));
const SCHOOL_RUN = { points: [home, school] };

it.each([
  ['a parent', addParent],
  ['a driver', addDriver],
  ['an agent', addAgent],
])('%s can ask for a route', async (_, addUser) => {
  const user = await addUser(server);

  await user.post('/route', SCHOOL_RUN).expect(200);
});

it("a stranger can't ask for a route", async () => {
  await server.stranger.post('/route', SCHOOL_RUN).expect(401);
});

it("a route's polyline, read at precision 5, ends at the last point", async () => {
  const parent = await addParent(server);

  const { polyline } = await bodyOf(parent.post('/route', SCHOOL_RUN));

  expect(metresBetween(decodePolyline(polyline, 5).at(-1), school)).toBeLessThan(100);
});

it("a route's turns come with their instructions", async () => {
  const driver = await addDriver(server);

  const { turns } = await bodyOf(driver.post('/route', SCHOOL_RUN));

  expect(turns[0].instruction).toMatch(/^Drive \w+ on .+\.$/);
});

it("a route's seconds are the typical time for leaving now", async () => {
  const parent = await addParent(server);
  const route = await server.app.get(Roads).route(SCHOOL_RUN.points);

  const { seconds } = await bodyOf(parent.post('/route', SCHOOL_RUN));

  expect(seconds).toBe(server.app.get(TravelTimes).typicalSeconds(route, server.clock.now()));
});

it('a driver who faces away from the school has further to go', async () => {
  const driver = await addDriver(server);
  const line = new RouteLine((await bodyOf(driver.post('/route', SCHOOL_RUN))).polyline);
  const request = {
    points: [line.pointAt(1200), school],
    heading: (line.headingAt(1200) + 180) % 360,
  };

  const { km } = await bodyOf(driver.post('/route', request));

  expect(km * 1000).toBeGreaterThan(line.metres - 1200 + 20);
});

it('a route to a point outside the area is refused', async () => {
  const parent = await addParent(server);
  const points = [home, { ...home, lat: home.lat + 0.2 }];

  const refusal = await refusalOf(parent.post('/route', { points }));

  expect(refusal).toMatchObject({ status: 409, code: 'outsideArea' });
});

it.each([
  ['one point', [home]],
  ['seven points', Array(7).fill(home)],
  ['a latitude of 91', [home, { lat: 91, lng: 0 }]],
  ['a point that is null', [home, null]],
])('a route through %s is bad input', async (_, points) => {
  const parent = await addParent(server);

  await parent.post('/route', { points }).expect(400);
});
