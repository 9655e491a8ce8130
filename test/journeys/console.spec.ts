import { driveTo } from '../harness/driving.ts';
import { bookQuickRide } from '../harness/orders.ts';
import { buyPackage } from '../harness/packages.ts';
import { addAgent, addDriver, addFamily, addParent, itemsOf } from '../harness/people.ts';
import { rideWithSupport } from '../harness/support.ts';
import { seriousFindings } from './harness/axe.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

async function search(desk, text) {
  await desk.getByRole('searchbox').fill(text);
  await desk.keyboard.press('Enter');
}

test('an agent signs in with a texted code, and out again', async ({ server, openPage }) => {
  await addAgent(server, { phone: '+447400123456' });
  const desk = await openPage('/console');

  await desk.getByLabel('Phone number').fill('07400 123456');
  await tap(desk, 'Send code');
  await expect(desk.getByLabel('Code')).toBeFocused();
  expect(await seriousFindings(desk)).toEqual([]);
  const [{ text }] = await itemsOf(server.stranger.get('/dev/sms'));
  await desk.getByLabel('Code').fill(text.match(/\d{6}/)[0]);
  await tap(desk, 'Sign in');
  await expect(desk.getByRole('navigation', { name: 'Queues' })).toBeVisible();

  await tap(desk, 'Sign out');
  await expect(desk.getByLabel('Phone number')).toBeVisible();
});

test('an agent completes a ride whose driver has gone silent', async ({ server, openConsole }) => {
  const { agent } = await rideWithSupport(server, 'onboard');
  const desk = await openConsole(agent, { path: '/console/alerts', colorScheme: 'dark' });

  await server.moveClockBy({ minutes: 2 });
  await expect(desk.getByRole('heading', { name: 'Signal lost' })).toBeVisible();
  await expect(desk.getByRole('img', { name: 'The car' })).toBeVisible();
  expect(await seriousFindings(desk)).toEqual([]);

  await tap(desk, 'Complete ride');
  await desk.getByLabel('Why?').fill('The school confirms that Ari is there');
  await tap(desk, 'Complete this ride');
  await expect(desk.getByText('Jo Price completed the ride')).toBeVisible();
  await expect(desk.getByText('There are no alerts here.')).toBeVisible();
});

test("an agent finds a caller's school ride and cancels it", async ({ server, openConsole }) => {
  await buyPackage(await addFamily(server), { startDate: server.day(0) });
  const desk = await openConsole(await addAgent(server), { path: '/console/people' });
  const rideHome = desk.getByRole('link', { name: "Ari's ride home Today at 15:00" });

  await search(desk, 'evans');
  await expect(rideHome).toContainText('Booked');
  expect(await seriousFindings(desk)).toEqual([]);
  await rideHome.click();
  await tap(desk, 'Cancel ride');
  await desk.getByLabel('Why?').fill('Ari is ill today');
  await tap(desk, 'Cancel this ride');
  await expect(desk.getByText('Jo Price cancelled the ride')).toBeVisible();

  await tap(desk, 'Back');
  await expect(desk.getByRole('region', { name: 'Past' })).toContainText("Ari's ride home");
});

test('cancelling warns of a child who left for school after the page was opened', async ({
  server,
  openConsole,
}) => {
  const { rides } = await buyPackage(await addFamily(server), { startDate: server.day(0) });
  const [toSchool, home] = rides;
  const desk = await openConsole(await addAgent(server), { path: `/console/rides/${home.id}` });
  await desk.getByRole('button', { name: 'Cancel ride' }).waitFor();
  await server.moveClockTo(server.at('07:05'));
  await driveTo(server, toSchool, 'onboard');

  await tap(desk, 'Cancel ride');

  await expect(desk.getByRole('dialog')).toContainText("This is today's ride home");
});

test('an agent approves a driver only after looking at what has changed', async ({
  server,
  openConsole,
}) => {
  const driver = await addDriver(server, { verificationStatus: 'pending' });
  const desk = await openConsole(await addAgent(server), { path: '/console/drivers' });
  await expect(desk.getByRole('heading', { name: 'Sam Okafor' })).toBeVisible();
  expect(await seriousFindings(desk)).toEqual([]);
  const approve = async () => {
    await tap(desk, 'Approve');
    await desk.getByLabel('Date of the background check').fill(server.day(-3));
    await tap(desk, 'Approve driver');
  };

  await driver.patch('/me', { name: 'Samuel Okafor' });
  await approve();
  await expect(desk.getByRole('dialog')).toContainText('has changed their documents');
  expect(await seriousFindings(desk)).toEqual([]);

  await tap(desk, 'Go back');
  await tap(desk, 'I have checked them again');
  await approve();
  await expect(desk.getByText('Jo Price approved the driver')).toBeVisible();
});

test('an agent finds a payment by its receipt number and refunds part of it', async ({
  server,
  openConsole,
}) => {
  await bookQuickRide(await addFamily(server));
  await bookQuickRide(await addFamily(server));
  const desk = await openConsole(await addAgent(server), { path: '/console/payments' });

  await search(desk, 'hb 1');
  await expect(desk.getByRole('heading', { name: 'HB-0000001' })).toBeVisible();
  expect(await seriousFindings(desk)).toEqual([]);
  await tap(desk, 'Refund');
  await desk.getByLabel('Amount').fill('2,5');
  await desk.getByLabel('Why?').fill('A long wait');
  await tap(desk, 'Refund £2.50');

  await expect(desk.getByText('£2.50, by Jo Price')).toBeVisible();
});

test('an agent records money from a parent who has bought nothing yet', async ({
  server,
  openConsole,
}) => {
  await addParent(server, { phone: '+447400123456' });
  const desk = await openConsole(await addAgent(server), { path: '/console/payments' });

  await search(desk, '07400 123456');
  await tap(desk, 'Money received');
  await desk.getByLabel('Amount').fill('50');
  await tap(desk, 'Record £50.00');

  await expect(desk.getByRole('region', { name: "Maya Evans's balance" })).toContainText('£50.00');
});
