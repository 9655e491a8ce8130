import { beforeEach, describe, expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { driveTo } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, addParent, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();
const IN_USE = { status: 409, code: 'placeInUse' };

let family;

beforeEach(async () => {
  family = await addFamily(server);
});

const editHome = (changes) => family.parent.patch(`/places/${family.home.id}`, changes);
const deleteHome = () => family.parent.delete(`/places/${family.home.id}`);

async function cancelEveryRideOfAPackage() {
  const { rides } = await buyPackage(family, { weekdays: [3] });
  for (const { id } of rides) await bodyOf(family.parent.post(`/rides/${id}/cancel`));
}

it('an unused place can be moved', async () => {
  expect(await bodyOf(editHome(LANDMARKS.otherHome))).toMatchObject(LANDMARKS.otherHome);
});

it("a place can't be moved out of the area", async () => {
  const refusal = await refusalOf(editHome({ lat: 48.85, lng: 2.35 }));

  expect(refusal).toMatchObject({ status: 409, code: 'outsideArea' });
});

it('a field that is left out keeps its value', async () => {
  expect(await bodyOf(editHome({ label: 'Home' }))).toEqual({ ...family.home, label: 'Home' });
});

describe.each([
  ['an upcoming ride', () => bookQuickRide(family)],
  ['a package that has no ride booked but still renews', cancelEveryRideOfAPackage],
])('a place used by %s', (_user, usePlace) => {
  beforeEach(async () => void (await usePlace()));

  it('can be renamed by a form that sends its position again', async () => {
    expect((await bodyOf(editHome({ ...LANDMARKS.home, label: 'Home' }))).label).toBe('Home');
  });

  it("can't be moved", async () => {
    expect(await refusalOf(editHome(LANDMARKS.otherHome))).toMatchObject(IN_USE);
  });

  it("can't be deleted", async () => {
    expect(await refusalOf(deleteHome())).toMatchObject(IN_USE);
  });
});

it('a past ride keeps the address of a deleted place', async () => {
  const ride = await bookQuickRide(family);
  await driveTo(server, ride, 'completed');

  await bodyOf(deleteHome());

  expect((await readRide(family.parent, ride)).stops[0]).toMatchObject(LANDMARKS.home);
});

it.each(['patch', 'delete'])("a parent can't %s another family's place", async (method) => {
  const stranger = await addParent(server);

  expect((await stranger[method](`/places/${family.home.id}`, {})).status).toBe(404);
});
