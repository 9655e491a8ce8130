import { expect, it } from 'vitest';
import { itemsOf } from '../../../../test/harness/people.ts';
import { pressSos, rideWithSupport } from '../../../../test/harness/support.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00.000Z' });

it("a parent can read the driver's SOS, without its position", async () => {
  const { parent, driver, ride } = await rideWithSupport(server);

  const { id, at } = await pressSos(driver, { rideId: ride.id });

  expect(await itemsOf(parent.get(`/rides/${ride.id}/sos`))).toEqual([
    { id, at, rideId: ride.id, raisedBy: driver.id, status: 'open' },
  ]);
});

it('a resolved SOS is left out', async () => {
  const { agent, parent, driver, ride } = await rideWithSupport(server);
  const { id } = await pressSos(driver, { rideId: ride.id });

  await agent.post(`/support/sos/${id}/resolve`, { note: 'A flat tyre.' });

  expect(await itemsOf(parent.get(`/rides/${ride.id}/sos`))).toEqual([]);
});
