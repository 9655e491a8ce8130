import { beforeEach, expect, it } from 'vitest';
import { bookQuickRide, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { cancelRide, FRIDAY_NOON, moveRide, packagesOf, pickupsOf } from '../packages.fixtures.ts';

const server = useTestServer();

const TIMES = { fromDate: '2027-03-08', amTime: '07:45', pmTime: '15:00', dayTimes: [] };

let family, parent, bought;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family);
});

const askToChange = (details, { id } = bought) =>
  parent.put(`/packages/${id}/times`, { ...TIMES, ...details });
const change = (...request) => bodyOf(askToChange(...request));
const preview = () => bodyOf(parent.post(`/packages/${bought.id}/times/preview`, TIMES));
const mornings = async () => (await pickupsOf(parent)).filter((at) => at.slice(6) < '12:00');

it('new times apply from the chosen date', async () => {
  await change({ fromDate: '2027-03-10' });

  expect(await mornings()).toEqual(['03-08 07:30', '03-10 07:45', '03-12 07:45']);
});

it('a weekday can get its own time later', async () => {
  await change({ amTime: '07:30', dayTimes: [{ weekday: 3, pmTime: '13:15' }] });

  expect((await readRide(parent, bought.rides[3])).scheduledAt).toBe('2027-03-10T13:15:00.000Z');
});

it('a cancelled Wednesday stays cancelled, with its one credit', async () => {
  await cancelRide(parent, bought.rides[2]);

  expect((await change()).credits).toBe(1);
  expect(await mornings()).toEqual(['03-08 07:45', '03-12 07:45']);
});

it('a ride that is put back gets the "arrive by" of the new times', async () => {
  await bodyOf(moveRide(parent, bought.rides[2], '2027-03-10', '10:00'));
  await change({ amArriveBy: '08:05' });

  const putBack = await bodyOf(moveRide(parent, bought.rides[2], '2027-03-10', '07:45'));

  expect(putBack.arriveBy).toBe('08:05');
});

it('a ride moved on its own stays, and would be put back to the new time', async () => {
  await bodyOf(moveRide(parent, bought.rides[2], '2027-03-10', '10:00'));

  await change();

  expect(await readRide(parent, bought.rides[2])).toMatchObject({
    scheduledAt: '2027-03-10T10:00:00.000Z',
    movedFrom: '2027-03-10T07:45:00.000Z',
  });
});

it.each([
  ['exactly 60 minutes away moves', '06:30:00', '07:45', '03-08 07:45'],
  ['inside 60 minutes stays', '06:30:01', '07:45', '03-08 07:30'],
  ['whose new time would be inside 60 minutes stays', '06:20:00', '07:15', '03-08 07:30'],
])('a ride %s', async (_, now, amTime, pickup) => {
  await server.moveClockTo(`2027-03-08T${now}Z`);

  await change({ amTime });

  expect((await mornings())[0]).toBe(pickup);
});

it('a ride at a new time does not start its search at the old one', async () => {
  await change({ amTime: '09:00' });

  await server.moveClockTo('2027-03-08T08:29:59Z');

  expect((await readRide(parent, bought.rides[0])).status).toBe('scheduled');
});

it('a period that is already bought follows', async () => {
  await server.moveClockTo(FRIDAY_NOON);

  await change();

  expect(await mornings()).toEqual(['03-15 07:45', '03-17 07:45', '03-19 07:45']);
});

it("a change to the next period leaves this one's rides alone", async () => {
  await server.moveClockTo(FRIDAY_NOON);

  await change({ pmTime: '16:00' }, (await packagesOf(parent))[1]);

  expect((await pickupsOf(parent))[0]).toBe('03-12 15:00');
});

it('a renewal keeps a change that starts in the middle of it', async () => {
  await change({ fromDate: '2027-03-17' });

  await server.moveClockTo(FRIDAY_NOON);

  expect(await mornings()).toEqual(['03-15 07:30', '03-17 07:45', '03-19 07:45']);
});

it('a change replaces one that was planned for later', async () => {
  await change({ fromDate: '2027-03-17', amTime: '08:15' });
  await change({ fromDate: '2027-03-15' });

  await server.moveClockTo(FRIDAY_NOON);

  expect(await mornings()).toEqual(['03-15 07:45', '03-17 07:45', '03-19 07:45']);
});

it('one clash stops the whole change', async () => {
  await bookQuickRide(family, { when: { date: '2027-03-12', time: '09:02' } });

  expect(await refusalOf(askToChange({ amTime: '09:00' }))).toMatchObject({ code: 'clash' });

  expect((await readPackage(parent, bought)).amTime).toBe('07:30');
  expect((await mornings())[0]).toBe('03-08 07:30');
});

it('a change is refused if a ride home would come before a moved ride to school', async () => {
  await bodyOf(moveRide(parent, bought.rides[2], '2027-03-10', '13:00'));

  const refusal = await refusalOf(askToChange({ pmTime: '12:00' }));

  expect(refusal).toMatchObject({ status: 409, code: 'homeBeforeSchool' });
});

it.each([
  [{ pmTime: '21:01' }, 'outsideHours'],
  [{ fromDate: '2027-04-05', pmTime: '07:00' }, 'homeBeforeSchool'],
  [{ fromDate: '2028-03-09' }, 'tooFarAhead'],
])('a change to %j is refused as %s', async (details, code) => {
  expect(await refusalOf(askToChange(details))).toMatchObject({ status: 409, code });
});

it("a cancelled package's times can't change", async () => {
  await bodyOf(parent.post(`/packages/${bought.id}/cancel`));

  expect(await refusalOf(askToChange())).toMatchObject({ status: 409, code: 'packageEnded' });
});

it("the preview lists the rides that will move, and why the others won't", async () => {
  await cancelRide(parent, bought.rides[2]);
  const makeUp = { type: 'schoolAm', date: '2027-03-11', time: '08:00' };
  await bodyOf(parent.post(`/packages/${bought.id}/make-up-rides`, makeUp));
  await server.moveClockTo('2027-03-08T06:40:00Z');

  expect(await preview()).toMatchObject({
    moving: [{ date: '2027-03-12', time: '07:30', newTime: '07:45' }],
    staying: [{ reason: 'tooLate' }, { reason: 'cancelled' }, { reason: 'makeUp' }],
    refusal: null,
  });
});

it('the preview changes nothing', async () => {
  await preview();

  expect(await mornings()).toEqual(['03-08 07:30', '03-10 07:30', '03-12 07:30']);
});
