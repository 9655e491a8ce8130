import { beforeEach, expect, it } from 'vitest';
import { bookQuickRide, pay } from '../../../../../test/harness/orders.ts';
import {
  buyPackage,
  orderPackage,
  packageInput,
  ridesOf,
} from '../../../../../test/harness/packages.ts';
import { addChild, addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { changeBaseFare, takeDaysOff } from '../packages.fixtures.ts';

const server = useTestServer();

let family;

beforeEach(async () => {
  family = await addFamily(server);
});

const askForQuote = (details) =>
  family.parent.post('/packages/quote', packageInput(family, details));
const quote = (details) => bodyOf(askForQuote(details));

it('the quoted price is the price of the order', async () => {
  const { fareMinor, priceMinor, ridesTotal } = await quote();

  expect(await orderPackage(family)).toMatchObject({ fareMinor, priceMinor, ridesTotal });
});

it('the fare is fixed when the order is made', async () => {
  const ordered = await orderPackage(family);
  changeBaseFare(server, 50);

  await pay(family.parent, ordered.orderId);

  expect((await ridesOf(family.parent, ordered))[0].fareMinor).toBe(ordered.fareMinor);
});

it('a quote states when the package renews, and for how much', async () => {
  const { nextRenewal, priceMinor } = await quote();

  expect(nextRenewal).toEqual({
    chargeAt: '2027-03-12T12:00:00.000Z',
    startDate: '2027-03-15',
    endDate: '2027-03-21',
    priceMinor,
  });
});

it('a quote marks the legs that fall on days off', async () => {
  await takeDaysOff(family, '2027-03-10');

  const { legs } = await quote();

  expect(legs.map(({ isDayOff }) => isDayOff)).toEqual([false, false, true, true, false, false]);
});

it('a package with only days off in it is refused', async () => {
  await takeDaysOff(family, '2027-03-08', '2027-03-12');

  expect(await refusalOf(askForQuote())).toMatchObject({ status: 409, code: 'noSchoolDay' });
});

it('a quote marks the leg that clashes', async () => {
  await bookQuickRide(family, { when: { date: '2027-03-10', time: '14:58' } });

  const { legs } = await quote();

  expect(legs.filter(({ clash }) => clash)).toMatchObject([{ date: '2027-03-10', time: '15:00' }]);
});

it.each([
  ['names a sibling who rides at the same time', { amTime: '07:32' }, ['Noa']],
  ['leaves out a sibling who rides at other times', { amTime: '09:00', pmTime: '17:00' }, []],
])('a quote %s', async (_, times, siblings) => {
  await buyPackage({ ...family, child: await addChild(family.parent, { name: 'Noa Evans' }) });

  expect((await quote(times)).siblings).toEqual(siblings);
});
