import { freeChangeDeadline } from '@homebell/domain';
import { readRide } from '../harness/orders.ts';
import { buyPackage, readPackage, ridesOf } from '../harness/packages.ts';
import { addFamily } from '../harness/people.ts';
import { calendarDay, pick } from './harness/booking.ts';
import { expect, test } from './harness/journey.ts';
import { answerPicker, tap } from './harness/phone.ts';

/** A parent on Schedule, whose child rides on Monday, Wednesday and Friday of this week. */
async function parentWithPackage({ server, openApp }, details) {
  const family = await addFamily(server);
  const bought = await buyPackage(family, { startDate: server.day(0), ...details });
  const phone = await openApp(family.parent, { path: '/schedule' });
  return { parent: family.parent, bought, phone };
}

const rideAt = (phone, time) => phone.getByRole('button', { name: new RegExp(`^${time}, Ari`) });

test('check 4: a ride cancelled two hours ahead is free, and is not counted as used', async ({
  server,
  openApp,
}) => {
  const { parent, bought, phone } = await parentWithPackage(
    { server, openApp },
    { amTime: '08:00' },
  );

  await rideAt(phone, '08:00').click();
  await tap(phone, 'Cancel ride');
  await expect(phone.getByText('Free, and you get 1 credit back')).toBeVisible();
  await tap(phone, 'Cancel the ride');

  await expect(phone.getByText('It was cancelled free of charge')).toBeVisible();
  expect(await readRide(parent, bought.rides[0])).toMatchObject({
    status: 'cancelled',
    cancelFeeMinor: 0,
  });
  expect(await readPackage(parent, bought)).toMatchObject({ ridesUsed: 0, credits: 1 });
});

test("a ride moved from a phone in Tokyo takes that time in the area's zone", async ({
  server,
  openApp,
}) => {
  const { parent, bought, phone } = await parentWithPackage({ server, openApp });
  await calendarDay(phone, server.day(2)).click();

  await rideAt(phone, '07:30').click();
  await tap(phone, 'Reschedule');
  await pick(phone, 'Date:', server.day(3));
  await pick(phone, 'Time: pick up at', '10:15');
  await phone.getByRole('button', { name: /^Move to Thu .* at 10:15$/ }).click();

  await expect(phone.getByText(/^Free to change until 09:15 on Thu/)).toBeVisible();
  expect(await readRide(parent, bought.rides[2])).toMatchObject({
    scheduledAt: server.at('10:15', 3).toISOString(),
  });
});

test('new times set from a phone in Tokyo move the rest of the series', async ({
  server,
  openApp,
}) => {
  const { parent, bought, phone } = await parentWithPackage({ server, openApp });

  await tap(phone, 'Change times for Ari');
  await phone.getByRole('radio', { name: 'Another date' }).click();
  await answerPicker(phone, server.day(1));
  await pick(phone, 'To school: pick up at', '07:45');
  await expect(phone.getByRole('group', { name: 'From 07:30 to 07:45' })).toHaveCount(2);
  await tap(phone, 'Save the new times');

  await expect(rideAt(phone, '07:45')).toBeVisible();
  const times = (await ridesOf(parent, bought)).map((ride) => server.timeOf(ride.scheduledAt));
  expect(times).toEqual(['07:30', '15:00', '07:45', '15:00', '07:45', '15:00']);
});

test('two phones that move one ride at once end up showing the same time', async ({
  server,
  openApp,
}) => {
  const family = await addFamily(server);
  const { rides } = await buyPackage(family, { startDate: server.day(0) });
  const phones = [];
  for (const shortcut of ['15 minutes later', '30 minutes later']) {
    const phone = await openApp(family.parent, { path: `/rides/${rides[1].id}` });
    await tap(phone, 'Reschedule');
    await phone.getByRole('button', { name: shortcut }).click();
    phones.push(phone);
  }

  await Promise.all(phones.map((phone) => phone.getByRole('button', { name: 'Move to' }).click()));

  for (const phone of phones) await expect(phone.getByText('Moved from')).toBeVisible();
  const { scheduledAt } = await readRide(family.parent, rides[1]);
  const deadline = server.timeOf(freeChangeDeadline(scheduledAt));
  for (const phone of phones) {
    await expect(phone.getByText(`Free to change until ${deadline}`)).toBeVisible();
  }
});
