import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { driveOn, driveTo, northOf, sendStep } from '../../../../test/harness/driving.ts';
import { readRide } from '../../../../test/harness/orders.ts';
import { addDriver, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { carOn, countPings, rideUnderWay } from './tracking.fixtures.ts';

const server = useTestServer({ now: '2027-03-08T07:30:00Z' });

const positionOf = async (parent, ride) => (await readRide(parent, ride)).position;

it("a good ping becomes the ride's position", async () => {
  const { parent, ride, road, car } = await rideUnderWay(server);

  const ping = await car.moveTo(road.pointAt(50), { heading: 270, speedKph: 36, accuracyM: 8 });

  expect(await positionOf(parent, ride)).toEqual(ping);
});

it('the first ping counts, however far it is from where Start was tapped', async () => {
  const { parent, driver, ride, road, car } = await rideUnderWay(server, 'assigned');
  await bodyOf(sendStep(driver, ride, 'start', northOf(road.pointAt(0), 5000)));

  const first = await car.moveTo(road.pointAt(50));

  expect(await positionOf(parent, ride)).toEqual(first);
});

it('a ping stamped a second before a tap counts', async () => {
  const { parent, ride, road, car } = await rideUnderWay(server);
  const ping = { ...road.pointAt(20), at: '2027-03-08T07:29:59.000Z' };

  await bodyOf(car.post(ping));

  expect(await positionOf(parent, ride)).toEqual(ping);
});

describe('a wrong fix', () => {
  it.each([
    ['at 0,0', () => ({ lat: 0, lng: 0 }), {}],
    ['5 km away after 5 s', (road) => northOf(road.pointAt(50), 5000), {}],
    ['accurate to only 2 km', (road) => road.pointAt(100), { accuracyM: 2000 }],
  ])('%s leaves the car where it was', async (_, pointOn, readings) => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    const good = await car.moveTo(road.pointAt(50));

    await car.moveTo(pointOn(road), readings);

    expect(await positionOf(parent, ride)).toEqual(good);
  });

  it('that came first loses to the third true one', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    await car.moveTo(northOf(road.pointAt(0), 5000));
    await car.moveTo(road.pointAt(50));
    await car.moveTo(road.pointAt(100));

    const third = await car.moveTo(road.pointAt(150));

    expect(await readRide(parent, ride)).toMatchObject({
      position: third,
      etaAt: expect.any(String),
    });
  });
});

describe("a ping's time", () => {
  it('an older ping that arrives after a newer one is stored, and the newer shows', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    const older = car.fixAt(road.pointAt(300), { seconds: 40 });
    const newer = await car.moveTo(road.pointAt(600), { seconds: 30 });

    await bodyOf(car.post(older));

    expect(await countPings(server)).toBe(2);
    expect(await positionOf(parent, ride)).toEqual(newer);
  });

  it('a batch is taken oldest first, whatever its order', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    const pings = [50, 100, 150].map((metres) => car.fixAt(road.pointAt(metres)));

    await bodyOf(car.post(...pings.toReversed()));

    expect(await positionOf(parent, ride)).toEqual(pings[2]);
  });

  it('a resent batch stores nothing twice', async () => {
    const { road, car } = await rideUnderWay(server);
    const pings = [50, 100, 150].map((metres) => car.fixAt(road.pointAt(metres)));
    await bodyOf(car.post(...pings));

    await bodyOf(car.post(...pings));

    expect(await countPings(server)).toBe(3);
  });

  it.each(['2001-01-01T00:00:00Z', '2027-03-08T08:30:00Z', '2099-01-01T00:00:00Z'])(
    'a ping stamped %s is dropped, and the true one beside it counts',
    async (at) => {
      const { parent, ride, road, car } = await rideUnderWay(server);
      const good = car.fixAt(road.pointAt(50));

      await bodyOf(car.post({ ...road.pointAt(100), at }, good));

      expect(await countPings(server)).toBe(1);
      expect(await positionOf(parent, ride)).toEqual(good);
    },
  );
});

describe("a ping's readings", () => {
  it('a speed and heading of −1 are left out, and the position counts', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);

    const { at } = await car.moveTo(road.pointAt(50), { speedKph: -1, heading: -1 });

    const { position, etaAt } = await readRide(parent, ride);
    expect(position).toEqual({ ...road.pointAt(50), at });
    expect(Date.parse(etaAt)).toBeGreaterThan(Date.parse(at));
  });

  it.each([1e-60, Number.MIN_VALUE, Number.MAX_VALUE])('a reading of %s is stored', async (odd) => {
    const { road, car } = await rideUnderWay(server);

    await car.moveTo(road.pointAt(50), { heading: odd, speedKph: odd, accuracyM: odd });

    expect(await countPings(server)).toBe(1);
  });
});

describe('who may ping', () => {
  it("another driver's ping is refused", async () => {
    const { ride, road } = await rideUnderWay(server);
    const other = carOn(server, await addDriver(server), ride);

    const refusal = await refusalOf(other.post(other.fixAt(road.pointAt(50))));

    expect(refusal.status).toBe(404);
    expect(await countPings(server)).toBe(0);
  });

  it("a replaced driver's ping is refused", async () => {
    const { driver, ride, road, car } = await rideUnderWay(server);
    await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));
    await driveTo(server, ride, 'driverArriving');

    const refusal = await refusalOf(car.post(car.fixAt(road.pointAt(50))));

    expect(refusal.status).toBe(404);
  });

  it("a parent's ping is refused", async () => {
    const { parent, ride, road } = await rideUnderWay(server);
    const phone = carOn(server, parent, ride);

    const refusal = await refusalOf(phone.post(phone.fixAt(road.pointAt(50))));

    expect(refusal.status).toBe(403);
  });

  it("a ping for a ride that doesn't exist is refused", async () => {
    const car = carOn(server, await addDriver(server), { id: randomUUID() });

    const refusal = await refusalOf(car.post(car.fixAt({ lat: 52.5, lng: -4.6 })));

    expect(refusal.status).toBe(404);
  });
});

describe('when a driver may ping', () => {
  it('a ping before Start is refused', async () => {
    const { road, car } = await rideUnderWay(server, 'assigned');

    const refusal = await refusalOf(car.post(car.fixAt(road.pointAt(50))));

    expect(refusal).toMatchObject({ status: 409, code: 'wrongStatus' });
  });

  it('a ping taken after the drop-off is refused', async () => {
    const { road, car } = await rideUnderWay(server, 'completed');

    const refusal = await refusalOf(car.post(car.fixAt(road.pointAt(50))));

    expect(refusal).toMatchObject({ status: 409, code: 'wrongStatus' });
    expect(await countPings(server)).toBe(0);
  });

  it('a ping that the drop-off overtook is stored, but not shown', async () => {
    const { parent, driver, ride, road, car } = await rideUnderWay(server, 'onboard');
    const overtaken = car.fixAt(road.pointAt(50));
    await server.moveClockBy({ seconds: 1 });
    await driveOn(driver, ride, 'completed');

    await bodyOf(car.post(overtaken));

    expect(await countPings(server)).toBe(1);
    expect(await positionOf(parent, ride)).toBeNull();
  });

  it('of a batch that spans the drop-off, only the part before it is stored', async () => {
    const { driver, ride, road, car } = await rideUnderWay(server, 'onboard');
    const before = car.fixAt(road.pointAt(50));
    await server.moveClockBy({ seconds: 1 });
    await driveOn(driver, ride, 'completed');

    await car.post(before, car.fixAt(road.pointAt(100)));

    expect(await countPings(server)).toBe(1);
  });
});
