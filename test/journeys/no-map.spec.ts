import { bodyOf } from '../harness/people.ts';
import { rideWithSupport } from '../harness/support.ts';
import { expect, test } from './harness/journey.ts';

test('a browser without WebGL follows a shared ride in words', async ({ server, openPage }) => {
  const { parent, ride } = await rideWithSupport(server, 'onboard');
  const { url } = await bodyOf(parent.post(`/rides/${ride.id}/shares`));
  const page = await openPage('about:blank');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));

  await page.goto(url);

  await expect(page.getByText("The map can't be shown")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ari is on the way' })).toBeVisible();
});
