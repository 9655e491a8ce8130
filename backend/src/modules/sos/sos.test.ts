import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { driveOn } from '../../../../test/harness/driving.ts';
import {
  addAgent,
  addParent,
  itemsOf,
  noticesOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
import { openAccountSocket, openRideSocket } from '../../../../test/harness/sockets.ts';
import { pressSos, rideWithSupport } from '../../../../test/harness/support.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const NOW = '2027-03-08T06:00:00.000Z';
const PHONE = { lat: 52.51, lng: -4.61 };

const server = useTestServer({ now: NOW });

const queue = async () => itemsOf((await addAgent(server)).get('/support/sos'));

it('an SOS needs no ride and no position', async () => {
  const parent = await addParent(server);

  await pressSos(parent);

  expect(await queue()).toMatchObject([
    { raisedBy: parent.id, rideId: null, lat: null, lng: null, status: 'open' },
  ]);
});

it('every open console hears of it', async () => {
  const socket = await openAccountSocket(server, await addAgent(server));

  await pressSos(await addParent(server));

  expect(await socket.next('queue.changed')).toEqual({ queue: 'sos' });
});

it("agents get the phone's position and the car's", async () => {
  const { parent, ride } = await rideWithSupport(server);
  const { lat, lng } = ride.stops[0];

  await pressSos(parent, { rideId: ride.id, ...PHONE });

  expect(await queue()).toMatchObject([
    { ...PHONE, phonePosition: PHONE, carPosition: { lat, lng } },
  ]);
});

it.each([{}, { lat: 0, lng: 0 }])(
  'a phone that sends %j is placed at the car',
  async (position) => {
    const { parent, ride } = await rideWithSupport(server);
    const { lat, lng } = ride.stops[0];

    expect(await pressSos(parent, { rideId: ride.id, ...position })).toMatchObject({ lat, lng });
  },
);

it('sent three times at once, it is one SOS and one notice', async () => {
  const { parent, driver, ride } = await rideWithSupport(server);
  const sos = { id: randomUUID(), rideId: ride.id };

  await Promise.all([1, 2, 3].map(() => pressSos(driver, sos)));

  expect(await queue()).toHaveLength(1);
  expect(await noticesOf(parent, 'sos')).toMatchObject([{ title: "Ari's driver pressed SOS" }]);
});

it('a resend supplies the position that was missing', async () => {
  const parent = await addParent(server);
  const { id } = await pressSos(parent);

  expect(await pressSos(parent, { id, ...PHONE })).toMatchObject(PHONE);
});

it("someone else's id reveals nothing", async () => {
  const { id } = await pressSos(await addParent(server), PHONE);
  const other = await addParent(server);

  expect(await refusalOf(other.post('/sos', { id }))).toMatchObject({ status: 404 });
});

it.each(['1970-01-01T00:00:09Z', '2031-01-01T00:00:00Z', 'Invalid Date'])(
  "a phone whose clock says %s is heard, at the server's time",
  async (at) => {
    expect(await pressSos(await addParent(server), { at })).toMatchObject({ at: NOW });
  },
);

it('one that waited offline keeps its time, and still goes to the top of the queue', async () => {
  const parent = await addParent(server);
  await pressSos(parent);
  await server.moveClockBy({ seconds: 1 });

  await pressSos(parent, { at: '2027-03-08T05:20:00.000Z' });

  expect(await queue()).toMatchObject([{ at: '2027-03-08T05:20:00.000Z' }, { at: NOW }]);
});

it("another family's ride is left out of it", async () => {
  const { ride } = await rideWithSupport(server);

  const sos = await pressSos(await addParent(server), { rideId: ride.id });

  expect(sos).toMatchObject({ rideId: null, lat: null, status: 'open' });
});

it.each([undefined, 'nonsense', '00000000-0000-4000-8000-000000000000'])(
  'with the ride id %s, it is about the ride that is under way',
  async (rideId) => {
    const { driver, ride } = await rideWithSupport(server);

    expect(await pressSos(driver, { rideId })).toMatchObject({ rideId: ride.id });
  },
);

it("a driver never hears of the parent's SOS", async () => {
  const { parent, driver, ride } = await rideWithSupport(server);
  const socket = await openRideSocket(server, driver, ride);

  await pressSos(parent, { rideId: ride.id });
  const own = await pressSos(driver, { rideId: ride.id });

  expect(await socket.next('sos')).toMatchObject({ id: own.id });
  expect(await noticesOf(driver, 'sos')).toEqual([]);
});

it("a parent watching the ride hears of the driver's", async () => {
  const { parent, driver, ride } = await rideWithSupport(server);
  const socket = await openRideSocket(server, parent, ride);

  await pressSos(driver, { rideId: ride.id });

  expect(await socket.next('sos')).toMatchObject({ raisedBy: driver.id, status: 'open' });
});

it.each([
  { pressed: 'before', at: '2027-03-08T06:04:00Z', outcome: 'tells', notices: 1 },
  { pressed: 'after', at: '2027-03-08T06:06:00Z', outcome: 'spares', notices: 0 },
])(
  "a driver's late SOS, pressed $pressed the drop-off, $outcome the parent",
  async ({ at, notices }) => {
    const { parent, driver, ride } = await rideWithSupport(server);
    await server.moveClockBy({ minutes: 5 });
    await driveOn(driver, ride, 'completed');
    await server.moveClockBy({ minutes: 5 });

    await pressSos(driver, { rideId: ride.id, at });

    expect(await noticesOf(parent, 'sos')).toHaveLength(notices);
  },
);

it('its positions are forgotten after 30 days', async () => {
  await pressSos(await addParent(server), PHONE);

  await server.moveClockBy({ days: 30, seconds: 1 });

  expect(await queue()).toMatchObject([{ lat: null, lng: null, phonePosition: null }]);
});
