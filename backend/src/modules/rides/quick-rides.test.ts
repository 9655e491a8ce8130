import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { bookQuickRide, orderQuickRide, quickRideInput } from '../../../../test/harness/orders.ts';
import {
  addFamily,
  addPlace,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const at = (time) => ({ when: { date: '2027-03-08', time } });
const tryToOrder = (family, details) =>
  refusalOf(family.parent.post('/rides', quickRideInput(family, details)));

it('a ride waits for its payment', async () => {
  const ride = await orderQuickRide(await addFamily(server));

  expect(ride.status).toBe('pendingPayment');
});

it('a paid ride looks for a driver', async () => {
  const ride = await bookQuickRide(await addFamily(server));

  expect(ride.timeline.map(({ status }) => status)).toEqual(['pendingPayment', 'searching']);
});

it('the fare is the base, the road distance and each extra stop', async () => {
  const family = await addFamily(server);
  const club = await addPlace(family.parent, LANDMARKS.club);
  const placeIds = [family.home.id, club.id, family.school.id];

  const ride = await orderQuickRide(family, { placeIds });

  expect(ride.fareMinor).toBe(300 + Math.round(150 * ride.km) + 100);
});

it('an order costs what was quoted', async () => {
  const family = await addFamily(server);
  const quote = await bodyOf(family.parent.post('/rides/quote', quickRideInput(family)));

  expect((await orderQuickRide(family)).fareMinor).toBe(quote.fareMinor);
});

it('a retry makes no second order', async () => {
  const family = await addFamily(server);
  const id = randomUUID();

  await Promise.all([orderQuickRide(family, { id }), orderQuickRide(family, { id })]);

  expect(await itemsOf(family.parent.get('/payments'))).toHaveLength(1);
});

it('a pickup exactly 30 minutes away is allowed', async () => {
  const ride = await orderQuickRide(await addFamily(server), at('06:30'));

  expect(ride.scheduledAt).toBe('2027-03-08T06:30:00.000Z');
});

it('a pickup 29 minutes away is refused', async () => {
  const refusal = await tryToOrder(await addFamily(server), at('06:29'));

  expect(refusal).toMatchObject({ status: 409, code: 'tooSoon' });
});

it('"now" is refused after 21:00', async () => {
  await server.moveClockTo('2027-03-08T21:01:00Z');

  expect(await tryToOrder(await addFamily(server))).toMatchObject({ code: 'outsideHours' });
});

it('a fourth extra stop is refused', async () => {
  const family = await addFamily(server);
  const thereAndBack = [family.home.id, family.school.id];
  const placeIds = [...thereAndBack, ...thereAndBack, ...thereAndBack];

  expect(await tryToOrder(family, { placeIds })).toMatchObject({ status: 400 });
});

it('a ride from a place to itself is refused', async () => {
  const family = await addFamily(server);

  const refusal = await tryToOrder(family, { placeIds: [family.home.id, family.home.id] });

  expect(refusal).toMatchObject({ status: 409, code: 'samePlace' });
});

it("a ride that overlaps the child's other ride is refused, naming it", async () => {
  const family = await addFamily(server);
  await bookQuickRide(family, at('08:00'));

  const { message } = await tryToOrder(family, at('08:02'));

  expect(message).toContain(
    `Ari already has a ride to ${family.school.label} on Mon 8 Mar at 08:00`,
  );
});

it('an unpaid ride is gone after 15 minutes', async () => {
  const family = await addFamily(server);
  await orderQuickRide(family);

  await server.moveClockBy({ minutes: 15, seconds: 1 });

  expect(await itemsOf(family.parent.get('/rides'))).toEqual([]);
});
