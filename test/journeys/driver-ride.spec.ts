import { formatMoney, percentOf } from '@homebell/domain';
import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { driveTo, northOf } from '../harness/driving.ts';
import { bookQuickRide, readRide } from '../harness/orders.ts';
import { buyPackage } from '../harness/packages.ts';
import { addDriver, addFamily, addPlace, noticesOf } from '../harness/people.ts';
import {
  dropOffAt,
  expectRide,
  openRide,
  pickUpAri,
  reach,
  switchOnline,
} from './harness/driver.ts';
import { expect, test } from './harness/journey.ts';
import { moveTo, tap } from './harness/phone.ts';

const DRIVER_SHARE_PERCENT = 80;

/** Opens Driver Ride on a quick ride that has got this far, so many metres from its pickup. */
async function joinRide({ server, openApp }, status, metresAway) {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  const driver = await driveTo(server, ride, status);
  const phone = await openApp(driver, { position: northOf(family.home, metresAway) });
  await openRide(phone);
  return { ...family, ride, phone };
}

async function pickUpOffline({ server, openApp }) {
  const joined = await joinRide({ server, openApp }, 'driverArriving', 0);
  const { phone, home } = joined;
  await phone.getByRole('img', { name: 'The car' }).waitFor();
  await phone.context().setOffline(true);
  await pickUpAri(phone, home);
  return joined;
}

test('check 7: a pickup is refused at 400 m, and taken within 150 m', async ({
  server,
  openApp,
}) => {
  const { parent, home, ride, phone } = await joinRide({ server, openApp }, 'arrived', 400);

  await expect(phone.getByText("You're 400 m from the pickup. Get within 150 m.")).toBeVisible();
  await phone.getByRole('button', { name: 'Child picked up' }).click({ force: true });
  await expect(phone.getByText('Is this Ari?')).toBeHidden();
  await expectRide(parent, ride, { status: 'arrived' });

  await moveTo(phone, northOf(home, 140));
  await tap(phone, 'Child picked up');
  await tap(phone, 'This is Ari');

  await expectRide(parent, ride, { status: 'onboard' });
  expect(await noticesOf(parent, 'pickedUp')).toHaveLength(1);
});

test('a driver takes a school ride from its offer to the drop-off', async ({ server, openApp }) => {
  const family = await addFamily(server);
  const { parent, home, school } = family;
  const {
    rides: [ride],
  } = await buyPackage(family, { startDate: server.day(0) });
  const pay = formatMoney(percentOf(ride.fareMinor, DRIVER_SHARE_PERCENT), 'GBP');
  const phone = await openApp(await addDriver(server), { position: LANDMARKS.club });
  await switchOnline(phone);

  await server.moveClockTo(server.at('07:00'));
  await expect(phone.getByText(pay)).toBeVisible();
  await tap(phone, 'Accept');
  await openRide(phone);
  await tap(phone, 'Start');
  await expect(phone.getByText(/ (left|right) onto /)).toBeVisible();

  const downTheRoad = northOf(LANDMARKS.club, 30);
  await moveTo(phone, downTheRoad);
  await expectRide(parent, ride, { position: downTheRoad });
  await parent.post(`/rides/${ride.id}/running-late`);
  await expect(phone.getByText('Ari is running a couple of minutes late.')).toBeVisible();

  await pickUpAri(phone, home);
  await dropOffAt(phone, school);
  await expectRide(parent, ride, { status: 'completed' });

  await tap(phone, 'Back to Today');
  await phone.getByRole('tab', { name: 'Earnings' }).click();
  await expect(phone.getByRole('radio', { name: `Monday, ${pay}` })).toBeChecked();
});

test('a driver confirms the stop of a quick ride on the way', async ({ server, openApp }) => {
  const family = await addFamily(server);
  const { parent, home, school } = family;
  const club = await addPlace(parent, LANDMARKS.club);
  const phone = await openApp(await addDriver(server), { position: home });
  await switchOnline(phone);

  const ride = await bookQuickRide(family, { placeIds: [home.id, club.id, school.id] });
  await expect(phone.getByText('1 stop on the way')).toBeVisible();
  await tap(phone, 'Accept');
  await tap(phone, 'Start');
  await pickUpAri(phone, home);
  await reach(phone, club);
  await tap(phone, 'Stop done');
  await expectRide(parent, ride, { stops: [{}, { doneAt: expect.any(String) }, { doneAt: null }] });
  await dropOffAt(phone, school);

  await expectRide(parent, ride, { status: 'completed' });
});

test('a pickup in a dead spot counts when the signal returns 600 m on', async ({
  server,
  openApp,
}) => {
  const { parent, home, ride, phone } = await pickUpOffline({ server, openApp });

  await moveTo(phone, northOf(home, 600));
  await expect(phone.getByText('Head for Bellford Primary School')).toBeVisible();
  await expect(phone.getByText(/^2 steps are saved/).filter({ visible: true })).toBeVisible();
  const signalBackAt = await server.now();
  await phone.context().setOffline(false);

  await expectRide(parent, ride, { status: 'onboard' });
  const [pickup] = (await readRide(parent, ride)).stops;
  expect(Date.parse(pickup.doneAt)).toBeLessThan(signalBackAt.getTime());
  expect(await noticesOf(parent, 'pickedUp')).toHaveLength(1);
});

test('an app that was killed sends its saved pickup, and streams again', async ({
  server,
  openApp,
}) => {
  const { parent, home, ride, phone } = await pickUpOffline({ server, openApp });

  await phone.goto('about:blank');
  await phone.context().setOffline(false);
  await moveTo(phone, northOf(home, 30));
  await phone.goto('/');

  await expectRide(parent, ride, { status: 'onboard', position: northOf(home, 30) });
});
