import { expect, it } from 'vitest';
import { driveTo } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import {
  addFamily,
  addParent,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { blankImage, openLink } from '../../../../../test/harness/photos.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const remove = ({ parent, child }) => parent.delete(`/children/${child.id}`);

it('a child with no rides is deleted', async () => {
  const family = await addFamily(server);

  await bodyOf(remove(family));

  expect(await itemsOf(family.parent.get('/children'))).toEqual([]);
});

it("a child with rides to come can't be deleted", async () => {
  const family = await addFamily(server);
  await buyPackage(family);

  expect(await refusalOf(remove(family))).toMatchObject({ status: 409, code: 'childHasRides' });
});

it("deleting a child ends the child's package and refunds its credits", async () => {
  const family = await addFamily(server);
  const bought = await buyPackage(family, { weekdays: [3] });
  for (const { id } of bought.rides) await bodyOf(family.parent.post(`/rides/${id}/cancel`));

  await bodyOf(remove(family));

  expect(await readPackage(family.parent, bought)).toMatchObject({
    childId: null,
    status: 'cancelled',
    renews: false,
    refundedMinor: bought.priceMinor,
  });
});

it('deleting a child deletes the photo', async () => {
  const family = await addFamily(server);
  const photo = await blankImage().toBuffer();
  const upload = family.parent.put(`/children/${family.child.id}/photo`);
  const { photoUrl } = await bodyOf(upload.attach('photo', photo, 'ari.jpg'));

  await bodyOf(remove(family));

  expect((await openLink(server, photoUrl)).status).toBe(404);
});

it("a deleted child's past ride stays, without the child", async () => {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  await driveTo(server, ride, 'completed');

  await bodyOf(remove(family));

  expect(await readRide(family.parent, ride)).toMatchObject({ status: 'completed', child: null });
});

it("a parent can't delete another family's child", async () => {
  const { child } = await addFamily(server);

  expect((await remove({ parent: await addParent(server), child })).status).toBe(404);
});
