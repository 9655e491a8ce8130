import { expect, it, onTestFinished } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { addOnlineDriver, driveOn, driveTo, sendStep } from '../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../test/harness/packages.ts';
import { addDriver, addFamily, bodyOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

// Every ride costs 10.00, of which the driver gets 80%.
const server = useTestServer({ settings: { FARE_BASE_MINOR: '1000', FARE_PER_KM_MINOR: '0' } });

const weekOf = (driver, date) => bodyOf(driver.get('/driver/earnings').query({ date }));
const dayTotals = ({ days }) => days.map(({ totalMinor }) => totalMinor);

async function driveQuickRide(status, options) {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  return { ...family, ride, driver: await driveTo(server, ride, status, options) };
}

function changeShareTo(percent) {
  const before = server.config.driverSharePercent;
  server.config.driverSharePercent = percent;
  onTestFinished(() => void (server.config.driverSharePercent = before));
}

it("a completed ride earns the driver's share of its fare", async () => {
  const { driver, ride } = await driveQuickRide('completed');

  const { days } = await weekOf(driver);

  const { id: rideId, scheduledAt, km } = ride;
  expect(days[0]).toEqual({
    date: '2027-03-08',
    totalMinor: 800,
    earnings: [{ rideId, source: 'fare', type: 'quick', scheduledAt, km, amountMinor: 800 }],
  });
});

it('a package ride earns as soon as it is completed', async () => {
  const { rides } = await buyPackage(await addFamily(server));
  await server.moveClockTo('2027-03-08T07:00:00Z');

  const driver = await driveTo(server, rides[0], 'completed');

  expect((await weekOf(driver)).totalMinor).toBe(800);
});

it("a late cancellation earns the driver's share of the fee", async () => {
  const { driver, parent, ride } = await driveQuickRide('driverArriving');

  await bodyOf(parent.post(`/rides/${ride.id}/cancel`));

  const { days } = await weekOf(driver);
  expect(days[0].earnings).toMatchObject([{ source: 'lateFee', amountMinor: 160 }]);
});

it("a child who didn't come earns the driver's share of the fee", async () => {
  const { driver, home, ride } = await driveQuickRide('arrived');
  await server.moveClockBy({ minutes: 10 });

  await bodyOf(sendStep(driver, ride, 'child-absent', home));

  expect((await weekOf(driver)).totalMinor).toBe(160);
});

it('a ride cancelled free because its driver was late earns nothing', async () => {
  const { driver, parent, ride } = await driveQuickRide('driverArriving');
  await server.moveClockBy({ minutes: 15 });

  await bodyOf(parent.post(`/rides/${ride.id}/cancel`));

  expect((await weekOf(driver)).days[0].earnings).toEqual([]);
});

it('a ride that is under way has earned nothing yet', async () => {
  const { driver } = await driveQuickRide('onboard');

  expect((await weekOf(driver)).totalMinor).toBe(0);
});

it('a driver who handed a ride back gets none of its late fee', async () => {
  const { driver, parent, ride } = await driveQuickRide('assigned');
  await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));

  await bodyOf(parent.post(`/rides/${ride.id}/cancel`));

  expect((await weekOf(driver)).totalMinor).toBe(0);
});

it("a driver doesn't see another's earnings", async () => {
  await driveQuickRide('completed');

  expect((await weekOf(await addDriver(server))).totalMinor).toBe(0);
});

it('a week runs from Monday to Sunday', async () => {
  const driver = await addOnlineDriver(server, LANDMARKS.home);
  for (const at of ['08T06:00', '08T09:00', '14T21:00', '15T05:00']) {
    await server.moveClockTo(`2027-03-${at}:00Z`);
    await driveQuickRide('completed', { driver });
  }

  const week = await weekOf(driver, '2027-03-10');

  expect([week.totalMinor, dayTotals(week)]).toEqual([2400, [1600, 0, 0, 0, 0, 0, 800]]);
});

it('a change of the share leaves past earnings as they were', async () => {
  const { driver } = await driveQuickRide('completed');

  changeShareTo(50);

  expect((await weekOf(driver)).totalMinor).toBe(800);
});

it('a ride pays the share that held when it was accepted', async () => {
  changeShareTo(70);
  const { driver, ride } = await driveQuickRide('assigned');
  server.config.driverSharePercent = 50;

  await driveOn(driver, ride, 'completed');

  expect((await weekOf(driver)).totalMinor).toBe(700);
});

it('a week that is no date is refused', async () => {
  const driver = await addDriver(server);

  await driver.get('/driver/earnings?date=2027-02-30').expect(400);
});
