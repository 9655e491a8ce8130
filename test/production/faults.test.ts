import { beforeEach, expect, it, vi } from 'vitest';
import { driveOn, northOf } from '../harness/driving.ts';
import { readRide } from '../harness/orders.ts';
import { bodyOf, itemsOf } from '../harness/people.ts';
import { openRideSocket } from '../harness/sockets.ts';
import { pressSos } from '../harness/support.ts';
import { startDatabaseRelay } from './database-relay.ts';
import { prepareDeployment } from './deployment.ts';
import { startProductionServer } from './production-server.ts';
import { arrangeRide, PATIENCE, payFromBalance } from './real-people.ts';

let database, first, second, balancer, agent, driver, parent, ride;

/** Two servers, a child in a car, and a push gateway that never answers. */
beforeEach(async () => {
  const deployment = await prepareDeployment();
  deployment.gateway.answerPush = () => {};
  database = await startDatabaseRelay(deployment.settings.DATABASE_URL);
  const start = () => startProductionServer({ ...deployment.settings, DATABASE_URL: database.url });
  [first, second] = await Promise.all([start(), start()]);

  balancer = { ...first };
  ({ agent, driver, parent, ride } = await arrangeRide(balancer, deployment));
  await driveOn(driver, ride, 'onboard');
});

async function killFirstServerAndRestartDatabase() {
  await first.stop('SIGKILL');
  balancer.url = second.url;
  await database.restart();
  await vi.waitFor(() => bodyOf(second.stranger.get('/health')), PATIENCE);
}

const pingNow = () => ({ ...northOf(ride.stops[0], 5), at: new Date().toISOString() });

it('everything that was acknowledged outlives the faults, and is paid for once', async () => {
  const socket = await openRideSocket(first, driver, ride);
  const ping = pingNow();
  socket.send('ping', ping);
  socket.send('chat.send', { text: 'On our way' });
  await Promise.all([socket.next('ping.ack'), socket.next('chat.message')]);
  const sos = await pressSos(parent, { rideId: ride.id, at: ping.at });

  await killFirstServerAndRestartDatabase();

  expect({
    ride: await readRide(parent, ride),
    chat: await itemsOf(parent.get(`/messages?rideId=${ride.id}`)),
    sos: await itemsOf(agent.get('/support/sos')),
    repeatedPayment: await payFromBalance(parent, ride.orderId),
    balance: await bodyOf(agent.get(`/support/balances/${parent.id}`)),
  }).toMatchObject({
    ride: { status: 'onboard', position: ping },
    chat: [{ text: 'On our way' }],
    sos: [{ id: sos.id }],
    repeatedPayment: { status: 'paid' },
    balance: { balanceMinor: 5000 - ride.fareMinor },
  });
});

it("a parent's open socket on the other server catches up by itself", async () => {
  const socket = await openRideSocket(second, parent, ride);

  await killFirstServerAndRestartDatabase();
  const ping = pingNow();
  await bodyOf(driver.post(`/rides/${ride.id}/pings`, { pings: [ping] }));

  expect(await socket.next('ping', ({ at }) => at === ping.at)).toMatchObject(ping);
});
