import { expect, it } from 'vitest';
import { driveTo } from '../../../../../test/harness/driving.ts';
import { readPayment, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import {
  addAgent,
  addFamily,
  bodyOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { rideWithSupport } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const note = "The driver's phone died";
const apply = (agent, ride, remedy) => agent.post(`/support/rides/${ride.id}/${remedy}`, { note });

const REMEDIES = [
  { remedy: 'complete', status: 'completed', kinds: ['droppedOff', 'droppedOff'] },
  { remedy: 'cancel', status: 'cancelled', kinds: ['cancelled', 'cancelled'] },
  { remedy: 'hand-back', status: 'searching', kinds: ['driverChanged', 'handedBack'] },
];

it.each(REMEDIES)("$remedy puts the note in the parent's timeline", async ({ remedy, status }) => {
  const { agent, parent, ride } = await rideWithSupport(server, 'arrived');

  await apply(agent, ride, remedy);

  const { timeline } = await readRide(parent, ride);
  expect(timeline.at(-1)).toMatchObject({ status, by: 'agent', note });
});

it.each(REMEDIES)('$remedy tells the parent and the driver', async ({ remedy, kinds }) => {
  const { agent, parent, driver, ride } = await rideWithSupport(server, 'arrived');

  await apply(agent, ride, remedy);

  expect(await noticesOf(parent, kinds[0])).toHaveLength(1);
  expect(await noticesOf(driver, kinds[1])).toHaveLength(1);
});

it('a remedy records its agent', async () => {
  const { agent, ride } = await rideWithSupport(server);

  const { actions } = await bodyOf(apply(agent, ride, 'complete'));

  expect(actions).toMatchObject([{ kind: 'rideCompleted', agentName: 'Jo Price', note }]);
});

it('a ride that support cancels is refunded in full, even with the child aboard', async () => {
  const { agent, parent, ride } = await rideWithSupport(server, 'onboard');

  await apply(agent, ride, 'cancel');

  expect(await readPayment(parent, ride.orderId)).toMatchObject({ refundedMinor: ride.fareMinor });
});

it("a ride with the child aboard can't be handed back", async () => {
  const { agent, ride } = await rideWithSupport(server, 'onboard');

  expect(await refusalOf(apply(agent, ride, 'hand-back'))).toMatchObject({
    status: 409,
    code: 'wrongStatus',
  });
});

it('the people to call are the parent, the driver, then any driver before', async () => {
  const { agent, parent, driver, ride } = await rideWithSupport(server, 'arrived');
  await apply(agent, ride, 'hand-back');
  const next = await driveTo(server, ride, 'assigned');

  const { contacts } = await bodyOf(agent.get(`/support/rides/${ride.id}`));

  expect(contacts.map(({ phone }) => phone)).toEqual([parent.phone, next.phone, driver.phone]);
});

it('the ride home of a child who was taken to school carries a warning', async () => {
  const [toSchool, home] = (await buyPackage(await addFamily(server))).rides;
  await server.moveClockTo('2027-03-08T07:00:00Z');
  await driveTo(server, toSchool, 'completed');
  const agent = await addAgent(server);

  expect(await bodyOf(agent.get(`/support/rides/${home.id}`))).toMatchObject({
    strandsChild: true,
  });
});
