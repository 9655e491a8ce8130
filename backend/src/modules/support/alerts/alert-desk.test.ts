import { expect, it } from 'vitest';
import { driveOn } from '../../../../../test/harness/driving.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import {
  addAgent,
  addFamily,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { rideWithSupport } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const openAlerts = (agent) => itemsOf(agent.get('/support/alerts'));

const close = (agent, alert, reachedParent) =>
  agent.post(`/support/alerts/${alert.id}/close`, { note: 'Gran is collecting', reachedParent });

async function childLeftAtSchool() {
  await buyPackage(await addFamily(server));
  await server.moveClockTo('2027-03-08T14:55:00Z');
  const agent = await addAgent(server);
  const [alert] = await openAlerts(agent);
  return { agent, alert };
}

async function silentCar() {
  const scene = await rideWithSupport(server);
  await server.moveClockBy({ seconds: 61 });
  const [alert] = await openAlerts(scene.agent);
  return { ...scene, alert };
}

it('a ride home with no driver is in the queue, with its child', async () => {
  const { alert } = await childLeftAtSchool();

  expect(alert).toMatchObject({
    kind: 'noDriver',
    status: 'childWaiting',
    ride: { type: 'schoolPm', child: { name: 'Ari Evans' } },
  });
});

it("it can't be closed until the parent has been reached", async () => {
  const { agent, alert } = await childLeftAtSchool();

  expect(await refusalOf(close(agent, alert, false))).toMatchObject({
    status: 409,
    code: 'parentNotReached',
  });
});

it("the ride's record shows who reached the parent", async () => {
  const { agent, alert } = await childLeftAtSchool();

  await close(agent, alert, true);

  const { actions } = await bodyOf(agent.get(`/support/rides/${alert.rideId}`));
  expect(actions).toMatchObject([
    { kind: 'parentReached', agentName: 'Jo Price', note: 'Gran is collecting' },
  ]);
});

it('a lost signal is counted as the lesser kind', async () => {
  const { agent } = await silentCar();

  expect((await bodyOf(agent.get('/support/counts'))).alerts).toEqual({
    childWaiting: 0,
    rideTrouble: 1,
  });
});

it('a lost signal can be closed without calling the parent', async () => {
  const { agent, alert } = await silentCar();

  await close(agent, alert, false);

  expect(await openAlerts(agent)).toEqual([]);
});

it('an alert whose cause has passed is closed by no agent', async () => {
  const { agent, driver, ride } = await silentCar();

  await driveOn(driver, ride, 'completed');

  expect(await itemsOf(agent.get('/support/alerts?status=closed'))).toMatchObject([
    { kind: 'signalLost', agentId: null },
  ]);
});

it("a late driver's alert clears when they arrive", async () => {
  const { agent, driver, ride } = await rideWithSupport(server, 'driverArriving');
  await server.moveClockBy({ minutes: 15 });
  const { id } = (await openAlerts(agent)).find(({ kind }) => kind === 'driverLate');

  await driveOn(driver, ride, 'arrived');

  expect(await bodyOf(agent.get(`/support/alerts/${id}`))).toMatchObject({ status: 'closed' });
});
