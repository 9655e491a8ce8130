import { expect, it } from 'vitest';
import { driveTo } from '../../../../test/harness/driving.ts';
import { readRide } from '../../../../test/harness/orders.ts';
import { bodyOf, noticesOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { rideUnderWay } from './tracking.fixtures.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const shortOfEnd = (road, metres) => road.pointAt(road.metres - metres);

it("a car that is still far off isn't announced", async () => {
  const { parent, road, car } = await rideUnderWay(server);

  await car.moveTo(road.pointAt(100));

  expect(await noticesOf(parent, 'arriving')).toEqual([]);
});

it('a car that is nearly there is announced with its time', async () => {
  const { parent, ride, road, car } = await rideUnderWay(server);

  await car.moveTo(shortOfEnd(road, 400), { seconds: 55 });

  const time = (await readRide(parent, ride)).etaAt.slice(11, 16);
  expect(await noticesOf(parent, 'arriving')).toMatchObject([
    {
      rideId: ride.id,
      title: "Ari's ride is nearly there",
      body: `The car should reach the pickup at about ${time}.`,
    },
  ]);
});

it('the notice is not repeated, by a newer ping or by an older one', async () => {
  const { parent, road, car } = await rideUnderWay(server);
  const older = car.fixAt(shortOfEnd(road, 450), { seconds: 50 });
  await car.moveTo(shortOfEnd(road, 400));

  await bodyOf(car.post(older));
  await car.moveTo(shortOfEnd(road, 350));

  expect(await noticesOf(parent, 'arriving')).toHaveLength(1);
});

it("a new driver's car is announced afresh", async () => {
  const { parent, driver, ride, road, car } = await rideUnderWay(server);
  await car.moveTo(shortOfEnd(road, 400), { seconds: 55 });
  await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));

  await driveTo(server, ride, 'driverArriving');

  expect(await noticesOf(parent, 'arriving')).toHaveLength(2);
});

it('a car that is held up for 7 minutes brings one late notice', async () => {
  const { parent, road, car } = await rideUnderWay(server);

  await car.moveTo(road.pointAt(10), { seconds: 420 });
  await car.moveTo(road.pointAt(10));
  await server.moveClockBy({ minutes: 4 });

  expect(await noticesOf(parent, 'late')).toMatchObject([
    { title: "Ari's ride is running late", body: expect.stringContaining('at about 06:1') },
  ]);
});

it('a late car that sends no pings brings the notice too', async () => {
  const { parent, ride } = await rideUnderWay(server);
  await server.moveClockTo(ride.promisedAt);

  await server.moveClockBy({ minutes: 5, seconds: 1 });

  expect(await noticesOf(parent, 'late')).toMatchObject([
    { body: "The car hasn't reached the pickup yet." },
  ]);
});
