import { readPayment } from '../harness/orders.ts';
import { orderPackage, ridesOf } from '../harness/packages.ts';
import { addFamily, itemsOf } from '../harness/people.ts';
import { calendarDay, openSchedule, payOnPhone, setUpPackage } from './harness/booking.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

async function reachPayment(openApp, family) {
  const phone = await openApp(family.parent, { path: '/schedule' });
  await tap(phone, 'Set up a package');
  await setUpPackage(phone, family);
  return phone;
}

test('check 2: a weekly package for three days puts six rides in Schedule', async ({
  server,
  openApp,
}) => {
  const family = await addFamily(server);
  const phone = await reachPayment(openApp, family);

  await payOnPhone(phone);
  await expect(phone.getByText(/^HB-\d+$/)).toBeVisible();
  await tap(phone, 'Go to Schedule');

  for (const day of [0, 2, 4]) {
    await calendarDay(phone, server.day(day)).click();
    await expect(calendarDay(phone, server.day(day))).toHaveAccessibleName(/2 rides$/);
    await expect(phone.getByRole('button', { name: /Scheduled$/ })).toHaveText([/07:30/, /15:00/]);
  }
  await expect(phone.getByText('6 of 6 rides left')).toBeVisible();
  expect(await itemsOf(family.parent.get('/packages'))).toMatchObject([
    { status: 'active', ridesTotal: 6, amTime: '07:30' },
  ]);
});

test('check 3: a declined card shows an error, and leaves the package unpaid with no rides', async ({
  server,
  openApp,
}) => {
  const family = await addFamily(server);
  const phone = await reachPayment(openApp, family);

  await payOnPhone(phone, 'Decline');

  await expect(phone.getByRole('alert')).toContainText('Your card was declined.');
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(await itemsOf(family.parent.get('/packages'))).toMatchObject([
    { status: 'pendingPayment' },
  ]);
  expect(await itemsOf(family.parent.get('/rides'))).toEqual([]);
});

test('a purchase is confirmed at the next launch if the app was killed first', async ({
  server,
  openApp,
}) => {
  const family = await addFamily(server);
  const ordered = await orderPackage(family, { startDate: server.day(0) });
  const phone = await openApp(family.parent, { path: '/schedule' });
  await tap(phone, 'Pay now');
  // The confirmation never leaves the phone.
  await phone.route('**/payments/confirm', () => {});
  await Promise.all([phone.waitForRequest('**/payments/confirm'), payOnPhone(phone)]);
  await phone.close();
  expect(await readPayment(family.parent, ordered.orderId)).toMatchObject({ status: 'created' });

  const relaunched = await phone.context().newPage();
  await relaunched.goto('/');
  await openSchedule(relaunched);

  await expect(relaunched.getByText('6 of 6 rides left')).toBeVisible();
  expect(await ridesOf(family.parent, ordered)).toHaveLength(6);
});
