import { expect, it } from 'vitest';
import { driveTo, sendStep } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, readPayment } from '../../../../../test/harness/orders.ts';
import { addFamily, noticesOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { at, driveRide, openAlerts, reread, SCHOOL_FARE_MINOR } from '../dispatch.fixtures.ts';

const server = useTestServer();

async function reportAbsence() {
  const { ride, driver } = await driveRide(server, 'arrived');
  await server.moveClockTo(at('07:40'));
  await sendStep(driver, ride, 'child-absent', ride.pickup).expect(200);
  return ride;
}

it("a child who didn't come counts as a late cancellation", async () => {
  const ride = await reportAbsence();

  expect(await reread(ride)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'driver',
    cancelReason: 'childAbsent',
    cancelFeeMinor: SCHOOL_FARE_MINOR / 5,
  });
});

it("the parent is told that the child didn't come", async () => {
  const { parent } = await reportAbsence();

  expect(await noticesOf(parent, 'childAbsent')).toMatchObject([
    { title: "Ari didn't come to the car" },
  ]);
});

it("support is alerted to a child who didn't come", async () => {
  await reportAbsence();

  expect(await openAlerts(server)).toEqual(['childAbsent']);
});

it("a phone whose clock is ahead can't cut the wait short", async () => {
  const { ride, driver } = await driveRide(server, 'arrived');
  await server.moveClockTo(at('07:39:59'));

  const request = sendStep(driver, ride, 'child-absent', ride.pickup, { at: at('07:45') });

  expect(await refusalOf(request)).toMatchObject({ status: 409, code: 'keepWaiting' });
});

it('an absence that is reported twice refunds 80% of a quick ride once', async () => {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  const driver = await driveTo(server, ride, 'arrived');
  await server.moveClockBy({ minutes: 10 });
  await sendStep(driver, ride, 'child-absent', family.home);

  await sendStep(driver, ride, 'child-absent', family.home).expect(200);

  const { refundedMinor } = await readPayment(family.parent, ride.orderId);
  expect(refundedMinor).toBe(ride.fareMinor - Math.round(ride.fareMinor / 5));
});
