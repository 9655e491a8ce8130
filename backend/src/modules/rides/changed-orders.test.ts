import { beforeEach, expect, it } from 'vitest';
import {
  orderQuickRide,
  pay,
  purchase,
  quickRideInput,
  readRide,
} from '../../../../test/harness/orders.ts';
import { addFamily, itemsOf, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let family, unpaid, theOtherWay;

beforeEach(async () => {
  family = await addFamily(server);
  unpaid = await orderQuickRide(family);
  theOtherWay = { id: unpaid.id, placeIds: [family.school.id, family.home.id] };
});

it("an unpaid ride doesn't clash with its own quote", async () => {
  const quote = await family.parent.post('/rides/quote', quickRideInput(family, theOtherWay));

  expect(quote.status).toBe(200);
});

it('other details replace an unpaid ride and its order', async () => {
  const { orderId } = await orderQuickRide(family, theOtherWay);

  expect(await itemsOf(family.parent.get('/payments'))).toMatchObject([{ id: orderId }]);
  expect(await itemsOf(family.parent.get('/rides'))).toMatchObject([
    { stops: [{ placeId: family.school.id }, { placeId: family.home.id }] },
  ]);
});

it('details that are refused leave the unpaid ride as it was', async () => {
  const nowhere = { id: unpaid.id, placeIds: [family.home.id, family.home.id] };

  await family.parent.post('/rides', quickRideInput(family, nowhere));

  expect(await readRide(family.parent, unpaid)).toEqual(unpaid);
});

it('a paid ride is never replaced', async () => {
  await pay(family.parent, unpaid.orderId);

  const ride = await orderQuickRide(family, theOtherWay);

  expect(ride).toMatchObject({ status: 'searching', stops: unpaid.stops });
});

it('a purchase of the replaced order is refunded', async () => {
  const bought = await purchase(family.parent, unpaid.orderId);
  await orderQuickRide(family, theOtherWay);

  const refusal = await refusalOf(family.parent.post('/payments/confirm', bought));

  expect(refusal.code).toBe('orderExpired');
});

it('a ride whose order ran out can be ordered again', async () => {
  await server.moveClockBy({ minutes: 16 });

  expect((await orderQuickRide(family, { id: unpaid.id })).status).toBe('pendingPayment');
});

it("a parent can't replace another family's ride", async () => {
  const others = await addFamily(server);

  const reply = await others.parent.post('/rides', quickRideInput(others, { id: unpaid.id }));

  expect(reply.status).toBe(404);
});
