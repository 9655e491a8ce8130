import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { addParent, itemsOf } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

test('a parent finds an address and saves it as Home', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const phone = await openApp(parent, { path: '/account' });
  await tap(phone, 'Places');
  await tap(phone, 'Add a place');

  await phone.getByLabel('Search for an address').fill('14 willow cres');
  await phone.getByRole('button', { name: /^14 Willow Crescent/ }).click();
  await tap(phone, 'Home');
  await tap(phone, 'Save');

  await expect(phone.getByRole('button', { name: 'Home 14 Willow Crescent' })).toBeVisible();
  expect(await itemsOf(parent.get('/places'))).toMatchObject([near(LANDMARKS.home)]);
});

test('a parent pins a place where they stand', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const phone = await openApp(parent, { path: '/account', position: LANDMARKS.club });
  await tap(phone, 'Places');
  await tap(phone, 'Add a place');

  await phone.getByRole('button', { name: 'Use my location' }).click();
  await tap(phone, 'Use this spot');
  await phone.getByLabel('Name', { exact: true }).fill('Swimming');
  await phone.getByLabel('Address', { exact: true }).fill('Side door, Mill Lane');
  await tap(phone, 'Save');

  await expect(phone.getByRole('button', { name: 'Swimming Side door' })).toBeVisible();
  expect(await itemsOf(parent.get('/places'))).toMatchObject([near(LANDMARKS.club)]);
});
