import { encodePolyline } from '@homebell/domain';
import { describe, expect, it, vi } from 'vitest';
import { driveOn, northOf } from '../../../../test/harness/driving.ts';
import { addAgent, addParent, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { TravelHistory } from '../area/travel-times/travel-history.ts';
import { TrackRouteEntity } from './track.entity.ts';
import { countPings, rideUnderWay } from './tracking.fixtures.ts';

const server = useTestServer();

const trailOf = (user, ride) => user.get(`/rides/${ride.id}/trail`);

/** A ride that crawls 2 km at 9 km/h with the child aboard. */
async function crawlToSchool() {
  const { road, car, ...rest } = await rideUnderWay(server, 'onboard');
  const pings = Array.from({ length: 80 }, (_, index) =>
    car.fixAt(road.pointAt(index * 25), { seconds: 10 }),
  );
  await bodyOf(car.post(...pings));
  return { ...rest, car, pings };
}

describe('the trail', () => {
  it('is the way that the car went with the child, without its wrong fixes', async () => {
    const { parent, driver, ride, car, pings } = await crawlToSchool();
    await car.moveTo({ lat: 0, lng: 0 });
    await driveOn(driver, ride, 'completed');

    expect(await bodyOf(trailOf(parent, ride))).toEqual({
      toPickup: null,
      withChild: encodePolyline(pings),
    });
  });

  it('leaves out a wrong first fix', async () => {
    const { ride, road, car } = await rideUnderWay(server);
    const wrong = car.fixAt(northOf(road.pointAt(0), 5000));
    const pings = [50, 100, 150, 200].map((metres) => car.fixAt(road.pointAt(metres)));
    await bodyOf(car.post(wrong, ...pings));

    const { toPickup } = await bodyOf(trailOf(await addAgent(server), ride));

    expect(toPickup).toBe(encodePolyline(pings.slice(2)));
  });

  it('is closed to another parent', async () => {
    const { ride } = await rideUnderWay(server, 'completed');

    expect((await refusalOf(trailOf(await addParent(server), ride))).status).toBe(404);
  });

  it("is closed to the driver, since it leads to the child's door", async () => {
    const { driver, ride } = await rideUnderWay(server, 'completed');

    expect((await refusalOf(trailOf(driver, ride))).status).toBe(403);
  });
});

describe('ten minutes after the end', () => {
  it("a slow ride has lengthened its route's travel time", async () => {
    const { driver, ride } = await crawlToSchool();
    await driveOn(driver, ride, 'completed');
    const readRoute = () => bodyOf(driver.post('/route', { points: ride.stops }));
    const before = await readRoute();

    await server.moveClockBy({ minutes: 10 });

    expect((await readRoute()).seconds).toBeGreaterThan(before.seconds * 1.1);
  });

  it('a cancelled ride has taught nothing', async () => {
    const { parent, ride } = await rideUnderWay(server);
    await bodyOf(parent.post(`/rides/${ride.id}/cancel`));
    const learn = vi.spyOn(server.app.get(TravelHistory), 'learn');

    await server.moveClockBy({ minutes: 10 });

    expect(learn).not.toHaveBeenCalled();
  });

  it('the stored route is gone', async () => {
    await rideUnderWay(server, 'completed');

    await server.moveClockBy({ minutes: 10 });

    expect(await server.db.manager.count(TrackRouteEntity)).toBe(0);
  });
});

it.each([
  ['kept for 30 days', { days: 30 }, 1],
  ['deleted after 30 days', { days: 30, seconds: 1 }, 0],
])('a position is %s', async (_, age, count) => {
  const { driver, ride, road, car } = await rideUnderWay(server, 'onboard');
  await car.moveTo(road.pointAt(50));
  await driveOn(driver, ride, 'completed');

  await server.moveClockBy(age);

  expect(await countPings(server)).toBe(count);
});
