import { addAgent, addFamily } from '../harness/people.ts';
import { rideWithSupport } from '../harness/support.ts';
import { seriousFindings } from './harness/axe.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

async function send(phone, text) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await tap(phone, 'Send');
}

test("a driver follows a notice to the parent's message, and answers it", async ({
  server,
  openApp,
}) => {
  const { parent, driver, ride } = await rideWithSupport(server, 'driverArriving');
  const parents = await openApp(parent, { path: `/rides/${ride.id}/live` });
  await tap(parents, 'Chat');
  await send(parents, 'Please use the side gate');

  const drivers = await openApp(driver, { path: '/notifications' });
  await drivers.getByText('New message from the parent').click();
  await expect(drivers.getByText('Please use the side gate')).toBeVisible();
  await send(drivers, 'Will do');

  await expect(parents.getByText('Will do')).toBeVisible();
});

test('a question from the app becomes a ticket that an agent answers and closes', async ({
  server,
  openApp,
  openConsole,
}) => {
  const phone = await openApp((await addFamily(server)).parent, { path: '/support' });
  const desk = await openConsole(await addAgent(server), { path: '/console/tickets' });

  await send(phone, 'Ari left a <b>coat</b> in the car');
  await expect(desk.getByRole('log')).toContainText('Ari left a <b>coat</b> in the car');

  await desk.getByLabel('Your reply').fill('Sam will bring it tomorrow');
  await tap(desk, 'Send');
  await expect(phone.getByText('Sam will bring it tomorrow')).toBeVisible();
  await expect(desk.getByRole('log')).toContainText('Sam will bring it tomorrow');

  await tap(desk, 'Close ticket');
  await expect(desk.getByText('Jo Price closed the ticket')).toBeVisible();
  expect(await seriousFindings(desk)).toEqual([]);
});
