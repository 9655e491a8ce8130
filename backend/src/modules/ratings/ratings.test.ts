import { expect, it } from 'vitest';
import { addOnlineDriver, driveTo, goOnline } from '../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../test/harness/orders.ts';
import { addFamily, addParent, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { rideWithSupport } from '../../../../test/harness/support.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const rate = (user, ride, rating) => user.post(`/rides/${ride.id}/rating`, rating);
const completedRide = () => rideWithSupport(server, 'completed');

/** Completed rides of different families, all with one driver. */
async function ridesOfOneDriver(count) {
  const families = await Promise.all(Array.from({ length: count }, () => addFamily(server)));
  const driver = await addOnlineDriver(server, families[0].home);
  const rides = [];
  for (const family of families) {
    const ride = await bookQuickRide(family);
    await driveTo(server, ride, 'completed', { driver: await goOnline(driver, family.home) });
    rides.push({ ...ride, parent: family.parent });
  }
  return { driver, rides };
}

it("4 stars become the driver's average", async () => {
  const { parent, driver, ride } = await completedRide();

  await bodyOf(rate(parent, ride, { stars: 4 }));

  expect(await bodyOf(driver.get('/driver'))).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

it('a second rating of a ride is refused', async () => {
  const { parent, ride } = await completedRide();
  await bodyOf(rate(parent, ride, { stars: 4 }));

  const refusal = await refusalOf(rate(parent, ride, { stars: 4 }));

  expect(refusal).toMatchObject({ status: 409, code: 'alreadyRated' });
});

it('a rating that is sent twice at once counts once', async () => {
  const { parent, driver, ride } = await completedRide();

  const replies = await Promise.all([1, 2].map(() => rate(parent, ride, { stars: 5 })));

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await bodyOf(driver.get('/driver'))).ratingCount).toBe(1);
});

it('ratings that families give at once all count, to one decimal', async () => {
  const { driver, rides } = await ridesOfOneDriver(3);
  const stars = [5, 5, 4];

  await Promise.all(rides.map((ride, n) => rate(ride.parent, ride, { stars: stars[n] })));

  expect(await bodyOf(driver.get('/driver'))).toMatchObject({ ratingAvg: 4.7, ratingCount: 3 });
});

it("a ride can't be rated before it is completed", async () => {
  const { parent, ride } = await rideWithSupport(server, 'onboard');

  const refusal = await refusalOf(rate(parent, ride, { stars: 4 }));

  expect(refusal).toMatchObject({ status: 409, code: 'notCompleted' });
});

it.each([0, 6, 4.5, '4', null])('%j stars are bad input', async (stars) => {
  const { parent, ride } = await completedRide();

  expect((await rate(parent, ride, { stars })).status).toBe(400);
});

it("a parent can't rate another family's ride", async () => {
  const { ride } = await completedRide();

  expect((await rate(await addParent(server), ride, { stars: 1 })).status).toBe(404);
});

it('support reads the comment', async () => {
  const { parent, agent, ride } = await completedRide();
  await bodyOf(rate(parent, ride, { stars: 2, comment: ' Drove too fast ' }));

  const { rating } = await bodyOf(agent.get(`/rides/${ride.id}/rating`));

  expect(rating).toMatchObject({ stars: 2, comment: 'Drove too fast' });
});

it("a driver can't read a family's rating", async () => {
  const { driver, ride } = await completedRide();

  expect((await driver.get(`/rides/${ride.id}/rating`)).status).toBe(403);
});
