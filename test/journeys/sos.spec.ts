import { addAgent, addFamily } from '../harness/people.ts';
import { pressSos, rideWithSupport } from '../harness/support.ts';
import { seriousFindings } from './harness/axe.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

const position = { lat: 52.50123, lng: -4.60456 };

async function holdSosUntilItCalls(phone) {
  await phone.getByRole('button', { name: 'SOS', exact: true }).hover();
  await phone.mouse.down();
  await expect(phone.getByText('Calling +44 1632 960999')).toBeVisible();
  await phone.mouse.up();
}

/** Shows on the page's body whether a sound is playing. */
function listenTo(desk) {
  return desk.evaluate(() => {
    AudioBufferSourceNode.prototype.start = () => (document.body.dataset.sound = 'on');
    AudioBufferSourceNode.prototype.stop = () => (document.body.dataset.sound = 'off');
  });
}

test('check 10: holding SOS opens a call, and puts the parent and their position in the queue', async ({
  server,
  openApp,
  openConsole,
}) => {
  const phone = await openApp((await addFamily(server)).parent, { position });
  const desk = await openConsole(await addAgent(server));
  await expect(desk.getByText('No SOS is unanswered.')).toBeVisible();

  await holdSosUntilItCalls(phone);

  await expect(desk.getByRole('heading', { name: 'SOS from Maya Evans' })).toBeVisible();
  await expect(desk.getByText('52.50123, -4.60456')).toBeVisible();

  await tap(phone, 'End call');
  await tap(desk, 'Acknowledge');
  await expect(phone.getByText('An agent is on it')).toBeVisible();
});

test('an SOS pressed offline still calls, and reaches support after a restart', async ({
  server,
  openApp,
  openConsole,
}) => {
  const phone = await openApp((await addFamily(server)).parent, { position });
  await expect(phone.getByText('No rides today')).toBeVisible();
  await phone.route(`${server.url}/**`, (request) => request.abort());

  await holdSosUntilItCalls(phone);
  await phone.goto('about:blank');
  await phone.unrouteAll();
  await server.moveClockBy({ minutes: 5 });
  await phone.goto('/');

  const desk = await openConsole(await addAgent(server));
  await expect(desk.getByText('but only reached us just now')).toBeVisible();
  await expect(desk.getByRole('link', { name: '1 Unanswered' })).toBeVisible();
});

test("an agent takes a driver's SOS from the alarm to its resolution", async ({
  server,
  openConsole,
}) => {
  const { agent, driver, ride } = await rideWithSupport(server);
  const desk = await openConsole(agent, { path: '/console/payments' });
  await listenTo(desk);

  await pressSos(driver, { rideId: ride.id, ...position });
  await expect(desk.locator('body')).toHaveAttribute('data-sound', 'on');
  await desk.getByRole('link', { name: 'An SOS needs an answer' }).click();

  await expect(desk.getByRole('link', { name: 'Call Maya Evans' })).toBeVisible();
  await expect(desk.getByRole('img', { name: 'The car' })).toBeVisible();
  expect(await seriousFindings(desk)).toEqual([]);

  await tap(desk, 'Resolve');
  await desk.getByLabel('What happened?').fill('A flat tyre. Nobody is hurt.');
  await tap(desk, 'Resolve SOS');
  await expect(desk.getByText('Jo Price resolved it')).toBeVisible();
  await expect(desk.locator('body')).toHaveAttribute('data-sound', 'off');
});
