import { driveOn } from '../harness/driving.ts';
import { bodyOf } from '../harness/people.ts';
import { rideWithSupport } from '../harness/support.ts';
import { seriousFindings } from './harness/axe.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

const viewport = { width: 360, height: 640 };

async function shareLiveRide(server) {
  const { parent, ride } = await rideWithSupport(server, 'onboard');
  return bodyOf(parent.post(`/rides/${ride.id}/shares`));
}

test('check 9: a shared link shows the ride live, and ends 10 minutes after it', async ({
  server,
  openApp,
  openPage,
}) => {
  const { parent, driver, ride } = await rideWithSupport(server, 'onboard');
  const phone = await openApp(parent, { path: `/rides/${ride.id}/live` });
  await tap(phone, 'Share');
  await tap(phone, 'Share a link');
  const url = await phone.getByTestId('shared-item').getAttribute('href');
  await phone.close();

  const page = await openPage(url, { viewport });

  await expect(page.getByRole('heading', { name: 'Ari is on the way' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'The car' })).toBeInViewport();
  await expect(page.getByText(/^\d+ min$/)).toBeVisible();
  await expect(page.getByText(ride.stops[0].addressText)).toBeHidden();
  expect(await seriousFindings(page)).toEqual([]);

  await driveOn(driver, ride, 'completed');
  await expect(page.getByRole('heading', { name: 'Ari has been dropped off' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'The car' })).toBeHidden();

  await server.moveClockBy({ minutes: 10 });
  await expect(page.getByRole('heading', { name: 'This ride has ended' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This ride has ended' })).toBeVisible();
});

test('the share page draws its map from our server alone, within its security policy', async ({
  server,
  openPage,
}) => {
  const { url } = await shareLiveRide(server);
  const page = await openPage('about:blank', { viewport });
  const origins = new Set();
  const errors = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  // Glyphs are asked for last, once the worker has read the tiles' street names.
  await Promise.all([page.waitForResponse(/glyphs/), page.goto(url)]);

  expect({ origins: [...origins], errors }).toEqual({ origins: [server.url], errors: [] });
});

test('a browser without WebGL follows a shared ride in words', async ({ server, openPage }) => {
  const { url } = await shareLiveRide(server);
  const page = await openPage('about:blank');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));

  await page.goto(url);

  await expect(page.getByText("The map can't be shown")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ari is on the way' })).toBeVisible();
});
