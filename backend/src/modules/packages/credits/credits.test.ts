import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { driveTo, sendStep } from '../../../../../test/harness/driving.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { cancelRide, lateFeeOf, takeDaysOff } from '../packages.fixtures.ts';

const server = useTestServer();

let family, parent, bought, first;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family);
  [first] = bought.rides;
});

const USED = { ridesUsed: 1, ridesBooked: 5, credits: 0 };
const CREDITED = { ridesUsed: 0, ridesBooked: 5, credits: 1 };

const bookMakeUp = (details) =>
  parent.post(`/packages/${bought.id}/make-up-rides`, {
    type: 'schoolPm',
    date: '2027-03-11',
    time: '16:00',
    ...details,
  });

it('a completed ride is used', async () => {
  await server.moveClockTo('2027-03-08T07:00:00Z');

  await driveTo(server, first, 'completed');

  expect(await readPackage(parent, bought)).toMatchObject(USED);
});

it('a ride cancelled exactly 60 minutes ahead becomes a credit', async () => {
  await server.moveClockTo('2027-03-08T06:30:00Z');

  await cancelRide(parent, first);

  expect(await readPackage(parent, bought)).toMatchObject(CREDITED);
});

it('a ride cancelled a second later is used', async () => {
  await server.moveClockTo('2027-03-08T06:30:01Z');

  await cancelRide(parent, first);

  expect(await readPackage(parent, bought)).toMatchObject(USED);
});

it('a ride that finds no driver becomes a credit', async () => {
  await server.moveClockTo('2027-03-08T07:21:00Z');

  expect(await readPackage(parent, bought)).toMatchObject(CREDITED);
});

it("a ride whose child doesn't come is used", async () => {
  await server.moveClockTo('2027-03-08T07:00:00Z');
  const driver = await driveTo(server, first, 'arrived');
  await server.moveClockTo('2027-03-08T07:40:00Z');

  await bodyOf(sendStep(driver, first, 'child-absent', first.stops[0]));

  expect(await readPackage(parent, bought)).toMatchObject(USED);
});

it('a statement says what happened to each ride, why, and what it cost', async () => {
  await server.moveClockTo('2027-03-08T06:45:00Z');
  await cancelRide(parent, first);
  await takeDaysOff(family, '2027-03-12');
  await server.moveClockTo('2027-03-10T07:00:00Z');
  await driveTo(server, bought.rides[2], 'completed');

  const { lines } = await bodyOf(parent.get(`/packages/${bought.id}/statement`));

  expect(lines.map(({ outcome, reason, costMinor }) => [outcome, reason, costMinor])).toEqual([
    ['lateFee', 'parentChoice', lateFeeOf(bought)],
    ['credit', 'noDriver', 0],
    ['completed', null, bought.fareMinor],
    ['booked', null, bought.fareMinor],
    ['credit', 'dayOff', 0],
    ['credit', 'dayOff', 0],
  ]);
});

it('a make-up ride needs a credit', async () => {
  expect(await refusalOf(bookMakeUp())).toMatchObject({ status: 409, code: 'noCredit' });
});

describe('with one credit', () => {
  beforeEach(async () => {
    await cancelRide(parent, first);
  });

  it("a make-up ride is booked in the chosen direction, at the package's fare", async () => {
    expect(await bodyOf(bookMakeUp())).toMatchObject({
      status: 'scheduled',
      isMakeUp: true,
      scheduledAt: '2027-03-11T16:00:00.000Z',
      fareMinor: bought.fareMinor,
      stops: [{ placeId: family.school.id }, { placeId: family.home.id }],
    });
  });

  it('only one of two make-up rides sent at once is booked', async () => {
    const replies = await Promise.all([bookMakeUp(), bookMakeUp({ time: '18:00' })]);

    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('a make-up ride sent again gets the same ride', async () => {
    const id = randomUUID();
    const booked = await bodyOf(bookMakeUp({ id }));

    expect(await bodyOf(bookMakeUp({ id }))).toEqual(booked);
  });

  it.each([
    ["after the package's last day", { date: '2027-03-15' }, 'outsidePackage'],
    ['on top of another ride', { date: '2027-03-10', time: '15:02' }, 'clash'],
    ['29 minutes away', { date: '2027-03-08', time: '06:29' }, 'tooSoon'],
  ])('a make-up ride %s is refused', async (_, details, code) => {
    expect(await refusalOf(bookMakeUp(details))).toMatchObject({ status: 409, code });
  });

  it("a cancelled package's credit, being refunded, books nothing", async () => {
    await bodyOf(parent.post(`/packages/${bought.id}/cancel`));

    expect(await refusalOf(bookMakeUp())).toMatchObject({ status: 409, code: 'packageEnded' });
  });
});
