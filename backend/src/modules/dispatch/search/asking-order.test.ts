import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { addOnlineDriver, driveTo, goOnline } from '../../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { addFamily } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  addFamilyWithDriver,
  answer,
  at,
  offeredTo,
  offerRide,
  scheduleRide,
} from '../dispatch.fixtures.ts';

const server = useTestServer();

const RIVERSIDE_HOME = { ...LANDMARKS.home, lat: 52.504982, lng: -4.603365 };
/** 550 m from that home, but 2.3 km by road. */
const OVER_THE_RIVER = { lat: 52.5042, lng: -4.59529 };
/** 620 m, and 1 km by road. */
const ON_THE_SAME_BANK = { lat: 52.507514, lng: -4.611533 };

it("the child's previous driver is asked before a nearer one", async () => {
  const { family, driver: previous } = await addFamilyWithDriver(server);
  const ride = await scheduleRide(server, { family });
  await goOnline(previous, LANDMARKS.club);
  await addOnlineDriver(server, ride.pickup);

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(previous)).toEqual([ride.id]);
});

it("an earlier ride in the same round doesn't take another child's previous driver", async () => {
  const { family, driver } = await addFamilyWithDriver(server, { home: LANDMARKS.otherHome });
  const earlier = await scheduleRide(server, { time: '07:29' });
  const regular = await scheduleRide(server, { family });
  await goOnline(driver, earlier.pickup);

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(driver)).toEqual([regular.id]);
});

async function scheduleTwoWithOnePreviousDriver(times) {
  const { family, driver } = await addFamilyWithDriver(server);
  const otherFamily = await addFamily(server);
  await goOnline(driver, family.home);
  await driveTo(server, await bookQuickRide(otherFamily), 'completed', { driver });
  await goOnline(driver, family.home);
  const first = await scheduleRide(server, { family, time: times[0] });
  const second = await scheduleRide(server, { family: otherFamily, time: times[1] });
  return { driver, first, second };
}

it('of two clashing rides with one previous driver, the later goes to the nearest', async () => {
  const { second } = await scheduleTwoWithOnePreviousDriver(['07:29', '07:30']);
  const nearest = await addOnlineDriver(server, LANDMARKS.club);

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(nearest)).toEqual([second.id]);
});

it('a previous driver with time for both children is offered both', async () => {
  const { driver, first, second } = await scheduleTwoWithOnePreviousDriver(['07:30', '07:49']);
  await server.db.query("UPDATE rides SET planned_end_at = scheduled_at + interval '1 minute'");
  await addOnlineDriver(server, second.pickup);

  await server.moveClockTo(at('07:19'));

  expect(await offeredTo(driver)).toEqual([first.id, second.id]);
});

it('the nearest is asked when the previous driver is offline', async () => {
  const { family } = await addFamilyWithDriver(server);
  const ride = await scheduleRide(server, { family });
  await addOnlineDriver(server, LANDMARKS.farHome);
  const nearest = await addOnlineDriver(server, LANDMARKS.otherHome);

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(nearest)).toEqual([ride.id]);
});

it('nearest means by road, not as the crow flies', async () => {
  const family = await addFamily(server, { home: RIVERSIDE_HOME });
  const ride = await scheduleRide(server, { family });
  await addOnlineDriver(server, OVER_THE_RIVER);
  const nearest = await addOnlineDriver(server, ON_THE_SAME_BANK);

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(nearest)).toEqual([ride.id]);
});

it('a ride is offered to one driver at a time', async () => {
  const { ride } = await offerRide(server);
  const other = await addOnlineDriver(server, ride.pickup);

  await server.moveClockBy({ seconds: 59 });

  expect(await offeredTo(other)).toEqual([]);
});

it('a declined ride goes to the next driver', async () => {
  const { ride, driver } = await offerRide(server);
  const next = await addOnlineDriver(server, LANDMARKS.club);

  await answer(driver, ride, 'decline').expect(204);
  await server.runDueWork();

  expect(await offeredTo(next)).toEqual([ride.id]);
});

it('a driver who declined is not asked again, even with nobody else left', async () => {
  const { ride, driver } = await offerRide(server);
  await answer(driver, ride, 'decline');

  await server.moveClockBy({ minutes: 5 });

  expect(await offeredTo(driver)).toEqual([]);
});

it('a driver who let it lapse and then declined is not asked again', async () => {
  const { ride, driver } = await offerRide(server);
  await server.moveClockBy({ seconds: 60 });
  await answer(driver, ride, 'decline');

  await server.runDueWork();

  expect(await offeredTo(driver)).toEqual([]);
});

it('a lapsed offer goes to someone further away before it comes back', async () => {
  const { ride } = await offerRide(server);
  const further = await addOnlineDriver(server, LANDMARKS.club);

  await server.moveClockBy({ seconds: 60 });

  expect(await offeredTo(further)).toEqual([ride.id]);
});

it('once everyone has let it lapse, the first is asked again', async () => {
  const { ride, driver } = await offerRide(server);
  await addOnlineDriver(server, LANDMARKS.club);
  await server.moveClockBy({ seconds: 60 });

  await server.moveClockBy({ seconds: 60 });

  expect(await offeredTo(driver)).toEqual([ride.id]);
});
