import { expect, it } from 'vitest';
import { driveOn } from '../../../../test/harness/driving.ts';
import { orderQuickRide } from '../../../../test/harness/orders.ts';
import { addAgent, addFamily, noticesOf } from '../../../../test/harness/people.ts';
import { openAccountSocket } from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { rideUnderWay } from '../tracking/tracking.fixtures.ts';

const server = useTestServer();

it('a parent gets a notice as it is sent', async () => {
  const { parent, driver, ride } = await rideUnderWay(server, 'arrived');
  const socket = await openAccountSocket(server, parent);

  await driveOn(driver, ride, 'onboard');

  expect([await socket.next('notification')]).toEqual(await noticesOf(parent, 'pickedUp'));
});

it("a parent hears of their own rides' changes, and of no other family's", async () => {
  const family = await addFamily(server);
  const socket = await openAccountSocket(server, family.parent);
  await rideUnderWay(server);
  await server.moveClockBy({ minutes: 1 });

  const own = await orderQuickRide(family);

  await socket.next('ride.changed');
  expect(socket.frames).toEqual([{ event: 'ride.changed', data: { rideId: own.id } }]);
});

it('an agent hears that a queue has changed', async () => {
  await rideUnderWay(server);
  const socket = await openAccountSocket(server, await addAgent(server));

  await server.moveClockBy({ minutes: 1 });

  expect(await socket.next('queue.changed')).toEqual({ queue: 'alerts' });
});
