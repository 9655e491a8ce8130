import { beforeEach, expect, it } from 'vitest';
import { driveTo } from '../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../test/harness/packages.ts';
import { addFamily, bodyOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T07:00:00Z' });

let family;

beforeEach(async () => {
  family = await addFamily(server);
});

const warnsOfCancelling = async ({ id }) =>
  (await bodyOf(family.parent.get(`/rides/${id}/cancellation`))).strandsChild;

const takeQuickRideThere = async () => driveTo(server, await bookQuickRide(family), 'completed');

const bookQuickRideBack = () =>
  bookQuickRide(family, {
    placeIds: [family.school.id, family.home.id],
    when: { date: '2027-03-08', time: '17:00' },
  });

it('cancelling the ride home has no warning while the child is still at home', async () => {
  const [, rideHome] = (await buyPackage(family)).rides;

  expect(await warnsOfCancelling(rideHome)).toBe(false);
});

it("cancelling a package's ride home warns after a quick ride to school", async () => {
  const [, rideHome] = (await buyPackage(family)).rides;
  await server.moveClockTo('2027-03-08T07:25:00Z');

  await takeQuickRideThere();

  expect(await warnsOfCancelling(rideHome)).toBe(true);
});

it("cancelling a quick ride home warns after a package's ride to school", async () => {
  const [rideToSchool] = (await buyPackage(family)).rides;

  await driveTo(server, rideToSchool, 'completed');

  expect(await warnsOfCancelling(await bookQuickRideBack())).toBe(true);
});

it("cancelling a quick ride back warns after a quick ride to the child's school", async () => {
  const { parent, child, school } = family;
  await bodyOf(parent.patch(`/children/${child.id}`, { schoolPlaceId: school.id }));

  await takeQuickRideThere();

  expect(await warnsOfCancelling(await bookQuickRideBack())).toBe(true);
});

it("cancelling a quick ride back has no warning if the place isn't the child's school", async () => {
  await takeQuickRideThere();

  expect(await warnsOfCancelling(await bookQuickRideBack())).toBe(false);
});
