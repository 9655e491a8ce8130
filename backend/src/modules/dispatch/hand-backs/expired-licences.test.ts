import { expect, it } from 'vitest';
import { sendStep } from '../../../../../test/harness/driving.ts';
import { addDriver, bodyOf, noticesOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { driveRide, offerRide, statusOf } from '../dispatch.fixtures.ts';

const server = useTestServer();

async function expireLicencesOn(date) {
  await server.db.query('UPDATE drivers SET licence_expiry = $1', [date]);
  await server.runDueWork();
}

it.each([
  ['2027-06-30T22:59:59Z', 'approved'],
  ['2027-06-30T23:00:00Z', 'suspended'],
])('at %s, a driver in Britain whose licence expires on 1 July is %s', async (now, status) => {
  const driver = await addDriver(server);
  server.clock.jumpTo(now);

  await expireLicencesOn('2027-07-01');

  expect((await bodyOf(driver.get('/driver'))).verificationStatus).toBe(status);
});

it('a suspended driver is offline', async () => {
  const { driver } = await offerRide(server);

  await expireLicencesOn('2027-03-08');

  expect((await bodyOf(driver.get('/driver'))).online).toBe(false);
});

it('a suspended driver is told why', async () => {
  const driver = await addDriver(server);

  await expireLicencesOn('2027-03-08');

  expect(await noticesOf(driver, 'verification')).toMatchObject([
    { body: 'Your licence has expired. Send us your new one to drive again.' },
  ]);
});

it('suspension hands back a ride whose child is not yet aboard', async () => {
  const { ride } = await driveRide(server, 'arrived');

  await expireLicencesOn('2027-03-08');

  expect(await statusOf(ride)).toBe('searching');
});

it('a suspended driver can still drop off the child who is aboard', async () => {
  const { ride, driver } = await driveRide(server, 'onboard');
  await expireLicencesOn('2027-03-08');

  await sendStep(driver, ride, 'drop-off', ride.destination);

  expect(await statusOf(ride)).toBe('completed');
});
