import { expect, it } from 'vitest';
import { readRide } from '../../../../../test/harness/orders.ts';
import { bodyOf } from '../../../../../test/harness/people.ts';
import { openRideSocket } from '../../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { AlertEntity } from '../../alerts/alert.entity.ts';
import { rideUnderWay } from '../tracking.fixtures.ts';

const server = useTestServer();

const signalAlerts = () => server.db.manager.findBy(AlertEntity, { kind: 'signalLost' });
const isSignalLost = async (parent, ride) => (await readRide(parent, ride)).signalLost;

it.each([
  [59, false],
  [60, true],
])('%i seconds after the last ping, signalLost is %s', async (seconds, signalLost) => {
  const { parent, ride, road, car } = await rideUnderWay(server);
  await car.moveTo(road.pointAt(50));

  await server.moveClockBy({ seconds });

  expect(await isSignalLost(parent, ride)).toBe(signalLost);
});

it("a driver who hasn't set off has no signal to lose", async () => {
  const { parent, ride } = await rideUnderWay(server, 'assigned');

  await server.moveClockBy({ minutes: 2 });

  expect(await isSignalLost(parent, ride)).toBe(false);
});

it('a long silence alerts support once', async () => {
  await rideUnderWay(server);

  await server.moveClockBy({ minutes: 1 });
  await server.moveClockBy({ minutes: 2 });

  expect(await signalAlerts()).toMatchObject([{ closedAt: null }]);
});

it('the next good ping closes the alert', async () => {
  const { road, car } = await rideUnderWay(server);
  await server.moveClockBy({ minutes: 1 });

  const { at } = await car.moveTo(road.pointAt(500));

  expect(await signalAlerts()).toMatchObject([{ closedAt: new Date(at) }]);
});

it("a wrong fix doesn't bring the signal back", async () => {
  const { parent, ride, car } = await rideUnderWay(server);
  await server.moveClockBy({ minutes: 1 });

  await car.moveTo({ lat: 0, lng: 0 });

  expect(await isSignalLost(parent, ride)).toBe(true);
});

it('a phone that is catching up on old pings raises no second alert', async () => {
  const { road, car } = await rideUnderWay(server);
  const old = car.fixAt(road.pointAt(50));
  await server.moveClockBy({ minutes: 3 });

  await bodyOf(car.post(old));
  await server.moveClockBy({ seconds: 5 });

  expect(await signalAlerts()).toHaveLength(1);
});

it('a watching parent hears the signal go and come back', async () => {
  const { parent, ride, road, car } = await rideUnderWay(server);
  const socket = await openRideSocket(server, parent, ride);

  await server.moveClockBy({ minutes: 1 });
  const gone = await socket.next('status');
  await car.moveTo(road.pointAt(500));
  const back = await socket.next('status');

  expect([gone.signalLost, back.signalLost]).toEqual([true, false]);
});
