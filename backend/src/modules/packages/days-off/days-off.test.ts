import { beforeEach, describe, expect, it } from 'vitest';
import { driveTo } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import {
  addChild,
  addFamily,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  cancelRide,
  FRIDAY_NOON,
  lateFeeOf,
  moveRide,
  packagesOf,
  pickupsOf,
  takeDaysOff,
} from '../packages.fixtures.ts';

const server = useTestServer();

const MONDAY = '2027-03-08';
const WEDNESDAY = '2027-03-10';

let family, parent, bought;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family);
});

const range = (fromDate, toDate = fromDate) => ({ childIds: [family.child.id], fromDate, toDate });
const preview = (input) => bodyOf(parent.post('/days-off/preview', input));
const remove = ({ id }) => bodyOf(parent.delete(`/days-off/${id}`));

const pickupsOn = async (date) =>
  (await pickupsOf(parent)).filter((at) => at.startsWith(date.slice(5))).map((at) => at.slice(6));

it('rides from the first day off to the last become credits', async () => {
  await takeDaysOff(family, WEDNESDAY, '2027-03-12');

  expect(await readPackage(parent, bought)).toMatchObject({ ridesBooked: 2, credits: 4 });
});

it("a day off on a package's last day reaches a ride that was moved there", async () => {
  await bodyOf(moveRide(parent, bought.rides[2], '2027-03-14', '09:00'));

  await takeDaysOff(family, '2027-03-14');

  expect((await readPackage(parent, bought)).credits).toBe(1);
});

it("one child's days off leave a sibling's rides alone", async () => {
  const siblings = await buyPackage({ ...family, child: await addChild(parent, { name: 'Noa' }) });

  await takeDaysOff(family, WEDNESDAY);

  expect((await readPackage(parent, siblings)).ridesBooked).toBe(6);
});

it('days off for all children reach every package', async () => {
  const child = await addChild(parent, { name: 'Noa' });
  await buyPackage({ ...family, child });
  const childIds = [family.child.id, child.id];

  await bodyOf(parent.post('/days-off', { ...range(WEDNESDAY), childIds }));

  expect(await packagesOf(parent)).toMatchObject([{ credits: 2 }, { credits: 2 }]);
});

it('a quick ride on a day off stays', async () => {
  const quick = await bookQuickRide(family, { when: { date: WEDNESDAY, time: '11:00' } });

  await takeDaysOff(family, WEDNESDAY);

  expect((await readRide(parent, quick)).status).toBe('searching');
});

it('a later period gets credits in place of those rides', async () => {
  await takeDaysOff(family, '2027-03-17');

  await server.moveClockTo(FRIDAY_NOON);

  expect((await packagesOf(parent))[1]).toMatchObject({ ridesTotal: 6, credits: 2 });
});

it('the same days taken twice are listed once', async () => {
  await Promise.all([takeDaysOff(family, WEDNESDAY), takeDaysOff(family, WEDNESDAY)]);

  expect(await itemsOf(parent.get('/days-off'))).toMatchObject([range(WEDNESDAY)]);
});

it.each([
  ['end before they start', [WEDNESDAY, MONDAY], 400, 'badInput'],
  ['are over', ['2027-03-01', '2027-03-07'], 409, 'inThePast'],
  ['last more than a year', [MONDAY, '2028-03-08'], 409, 'tooLong'],
])('days off that %s are refused', async (_, dates, status, code) => {
  const refusal = await refusalOf(parent.post('/days-off', range(...dates)));

  expect(refusal).toMatchObject({ status, code });
});

describe('"Not going today", 45 minutes before the pickup', () => {
  beforeEach(() => server.moveClockTo('2027-03-08T06:45:00Z'));

  it('is previewed as one fee and one credit', async () => {
    expect(await preview(range(MONDAY))).toMatchObject({ feeMinor: lateFeeOf(bought), credits: 1 });
  });

  it('uses the morning ride and credits the ride home', async () => {
    await takeDaysOff(family, MONDAY);

    expect(await readPackage(parent, bought)).toMatchObject({ ridesUsed: 1, credits: 1 });
  });

  it('asks again if it was free when previewed', async () => {
    const request = parent.post('/days-off', { ...range(MONDAY), expectedFeeMinor: 0 });

    expect(await refusalOf(request)).toMatchObject({ status: 409, code: 'costChanged' });
  });

  it('gives its one credit back to the ride home when it is removed', async () => {
    const removal = await remove(await takeDaysOff(family, MONDAY));

    expect(removal).toMatchObject({ ridesRebooked: 1, ridesNotRebooked: 1 });
    expect(await pickupsOn(MONDAY)).toEqual(['15:00']);
  });
});

it('the preview warns when the child has already been taken to school', async () => {
  await server.moveClockTo('2027-03-08T07:00:00Z');
  await driveTo(server, bought.rides[0], 'completed');

  expect((await preview(range(MONDAY))).strandsChild).toBe(true);
});

describe('removing days off', () => {
  it('books their rides again', async () => {
    await remove(await takeDaysOff(family, WEDNESDAY));

    expect(await pickupsOn(WEDNESDAY)).toEqual(['07:30', '15:00']);
  });

  it('books the rides that a later period never had', async () => {
    const daysOff = await takeDaysOff(family, '2027-03-17');
    await server.moveClockTo(FRIDAY_NOON);

    await remove(daysOff);

    expect(await pickupsOn('2027-03-17')).toEqual(['07:30', '15:00']);
  });

  it('leaves out a ride that is less than 30 minutes away', async () => {
    const daysOff = await takeDaysOff(family, MONDAY);
    await server.moveClockTo('2027-03-08T07:00:01Z');

    await remove(daysOff);

    expect(await pickupsOn(MONDAY)).toEqual(['15:00']);
  });

  it('leaves out a ride that the parent had cancelled on its own', async () => {
    await cancelRide(parent, bought.rides[2]);

    await remove(await takeDaysOff(family, WEDNESDAY));

    expect(await pickupsOn(WEDNESDAY)).toEqual(['15:00']);
  });

  it('leaves out a day that other days off still cover', async () => {
    const week = await takeDaysOff(family, '2027-03-09', '2027-03-12');
    await takeDaysOff(family, WEDNESDAY);

    await remove(week);

    expect(await pickupsOn(WEDNESDAY)).toEqual([]);
  });

  it('spends only the credits that are left', async () => {
    const daysOff = await takeDaysOff(family, WEDNESDAY);
    const makeUp = { type: 'schoolAm', date: '2027-03-11', time: '08:00' };
    await bodyOf(parent.post(`/packages/${bought.id}/make-up-rides`, makeUp));

    expect(await remove(daysOff)).toMatchObject({ ridesRebooked: 1, ridesNotRebooked: 1 });
  });

  it('brings a make-up ride back as one, beside the usual rides', async () => {
    await cancelRide(parent, bought.rides[0]);
    const makeUp = { type: 'schoolPm', date: WEDNESDAY, time: '18:00' };
    await bodyOf(parent.post(`/packages/${bought.id}/make-up-rides`, makeUp));

    await remove(await takeDaysOff(family, WEDNESDAY));

    const rides = await itemsOf(parent.get(`/rides?phase=open&from=${WEDNESDAY}&to=${WEDNESDAY}`));
    expect(rides.map(({ isMakeUp }) => isMakeUp)).toEqual([false, false, true]);
  });

  it('brings a moved ride back at its own time, and any other at the current times', async () => {
    await bodyOf(moveRide(parent, bought.rides[3], WEDNESDAY, '13:00'));
    const daysOff = await takeDaysOff(family, WEDNESDAY);
    const times = { fromDate: WEDNESDAY, amTime: '07:45', pmTime: '15:30' };
    await bodyOf(parent.put(`/packages/${bought.id}/times`, times));

    await remove(daysOff);

    expect(await pickupsOn(WEDNESDAY)).toEqual(['07:45', '13:00']);
  });
});
