import { formatMoney } from '@homebell/domain';
import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { driveTo } from '../harness/driving.ts';
import { readPayment } from '../harness/orders.ts';
import { addFamily, addPlace, itemsOf } from '../harness/people.ts';
import { choosePlace, payOnPhone, pick } from './harness/booking.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

const HOLD_MS = 1000;

const pounds = (amountMinor) => formatMoney(amountMinor, 'GBP');
const row = (phone, name) => phone.getByRole('button', { name });

/** A parent on Quick Ride, with a ride from home to school filled in. */
async function planRide({ server, openApp }) {
  const family = await addFamily(server);
  const { parent, home, school } = family;
  const clubs = [
    await addPlace(parent, LANDMARKS.club),
    await addPlace(parent, LANDMARKS.otherClub),
  ];
  const phone = await openApp(parent);
  await tap(phone, 'Quick ride');
  await choosePlace(phone, 'Pickup:', home);
  await choosePlace(phone, 'Destination:', school);
  return { ...family, clubs, phone, rides: () => itemsOf(parent.get('/rides')) };
}

async function orderAndPay(phone) {
  await tap(phone, 'Continue to payment');
  await payOnPhone(phone);
  await expect(phone.getByText('Payment received')).toBeVisible();
}

test('a quick ride with reordered stops goes from booking to Live Ride', async ({
  server,
  openApp,
}) => {
  const { phone, home, school, clubs, rides } = await planRide({ server, openApp });
  for (const club of clubs) await choosePlace(phone, 'Add a stop', club);
  await tap(phone, `Reorder ${clubs[1].label}`);
  await tap(phone, 'Move earlier');
  await orderAndPay(phone);
  await tap(phone, 'Follow this ride');
  await expect(phone.getByText("You'll know by")).toBeVisible();

  const [ride] = await rides();
  await driveTo(server, ride, 'driverArriving');

  await expect(phone.getByRole('group', { name: "Map of Ari's ride" })).toBeVisible();
  const placeIds = [home, clubs[1], clubs[0], school].map(({ id }) => id);
  expect(ride.stops.map(({ placeId }) => placeId)).toEqual(placeIds);
});

test('a stop is dragged past another', async ({ server, openApp }) => {
  const { phone, clubs } = await planRide({ server, openApp });
  for (const club of clubs) await choosePlace(phone, 'Add a stop', club);
  await row(phone, `Reorder ${clubs[0].label}`).hover();
  const { x, y, height } = await row(phone, `Reorder ${clubs[1].label}`).boundingBox();

  await phone.mouse.down();
  await phone.waitForTimeout(HOLD_MS);
  await phone.mouse.move(x, y + height, { steps: 12 });
  await phone.mouse.up();

  await expect(row(phone, `Stop 1: ${clubs[1].label}`)).toBeVisible();
});

test('check 5: cancelling 30 minutes ahead shows and charges 20% of the fare', async ({
  server,
  openApp,
}) => {
  const { phone, parent, rides } = await planRide({ server, openApp });
  await phone.getByRole('radio', { name: 'Later' }).click();
  await pick(phone, 'Time: pick up at', '08:00');
  await orderAndPay(phone);
  const [ride] = await rides();
  const feeMinor = Math.round(ride.fareMinor / 5);
  await server.moveClockTo(server.at('07:30'));

  await tap(phone, 'Go to Schedule');
  await row(phone, /^08:00, Ari/).click();
  await tap(phone, 'Cancel ride');
  await expect(phone.getByText(`A late fee of ${pounds(feeMinor)}`)).toBeVisible();
  await tap(phone, `Cancel for ${pounds(feeMinor)}`);

  await expect(phone.getByText(`cancelled late, for a fee of ${pounds(feeMinor)}`)).toBeVisible();
  const { amountMinor, refundedMinor } = await readPayment(parent, ride.orderId);
  expect(amountMinor - refundedMinor).toBe(feeMinor);
});

test('a ride changed after Payment and a restart is the only one', async ({ server, openApp }) => {
  const { phone, clubs, rides } = await planRide({ server, openApp });
  await tap(phone, 'Continue to payment');
  await expect(row(phone, /^Pay £/)).toBeVisible();

  await phone.goto('/');
  await tap(phone, 'Quick ride');
  await choosePlace(phone, 'Destination:', clubs[0]);
  await orderAndPay(phone);

  expect(await rides()).toMatchObject([
    { status: 'searching', stops: [{}, { placeId: clubs[0].id }] },
  ]);
});

test('a search that finds nobody ends with the refund', async ({ server, openApp }) => {
  const { phone, rides } = await planRide({ server, openApp });
  await orderAndPay(phone);
  await tap(phone, 'Follow this ride');

  await server.moveClockBy({ minutes: 11 });

  const [{ fareMinor }] = await rides();
  await expect(phone.getByText(`Your ${pounds(fareMinor)} is refunded in full`)).toBeVisible();
});
