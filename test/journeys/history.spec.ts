import { bodyOf, refusalOf } from '../harness/people.ts';
import { rideWithSupport } from '../harness/support.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

async function openPastRide({ server, openApp }) {
  const people = await rideWithSupport(server, 'completed');
  const phone = await openApp(people.parent, { path: '/history' });
  await phone.getByRole('button', { name: 'Dropped off' }).click();
  return { ...people, phone };
}

test("check 11: 4 stars update the driver's average, and a second rating is refused", async ({
  server,
  openApp,
}) => {
  const { phone, parent, driver, ride } = await openPastRide({ server, openApp });

  await phone.getByRole('radio', { name: '4 stars' }).click();
  await tap(phone, 'Send rating');

  await expect(phone.getByText('You gave 4 stars')).toBeVisible();
  await expect(phone.getByText('4.0 (1)')).toBeVisible();
  expect((await bodyOf(driver.get('/driver'))).ratingAvg).toBe(4);
  const second = parent.post(`/rides/${ride.id}/rating`, { stars: 5 });
  expect(await refusalOf(second)).toMatchObject({ status: 409, code: 'alreadyRated' });
});

test("a past ride's receipt is shared as a PDF", async ({ server, openApp }) => {
  const { phone } = await openPastRide({ server, openApp });

  await tap(phone, 'Receipt');
  await tap(phone, 'Share PDF');

  const file = phone.getByTestId('shared-item');
  await expect(file).toHaveText('HB-0000001.pdf');
  expect(await file.evaluate(async ({ href }) => (await fetch(href)).text())).toMatch(/^%PDF-/);
});
