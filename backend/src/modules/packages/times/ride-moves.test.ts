import { beforeEach, describe, expect, it } from 'vitest';
import { addOnlineDriver, offersOf } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, orderQuickRide, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { cancelRide, moveRide } from '../packages.fixtures.ts';

const server = useTestServer();

const MONDAY = '2027-03-08';
const WEDNESDAY = '2027-03-10';
const THURSDAY = '2027-03-11';

let family, parent, mondayAm, wednesdayAm, wednesdayPm;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  [mondayAm, , wednesdayAm, wednesdayPm] = (await buyPackage(family)).rides;
});

const move = (...to) => bodyOf(moveRide(parent, ...to));
const refusalOfMove = (...to) => refusalOf(moveRide(parent, ...to));

async function offersAt(instant) {
  server.clock.jumpTo(instant);
  const driver = await addOnlineDriver(server, family.home);
  await server.runDueWork();
  return (await offersOf(driver)).map(({ rideId }) => rideId);
}

it('a ride can move exactly 60 minutes ahead', async () => {
  await server.moveClockTo('2027-03-08T06:30:00Z');

  expect((await move(mondayAm, MONDAY, '07:45')).scheduledAt).toBe('2027-03-08T07:45:00.000Z');
});

it("a ride can't move a second later", async () => {
  await server.moveClockTo('2027-03-08T06:30:01Z');

  const refusal = await refusalOfMove(mondayAm, MONDAY, '09:00');

  expect(refusal).toMatchObject({ status: 409, code: 'tooLateToMove' });
});

it.each([
  [THURSDAY, '05:00'],
  [THURSDAY, '21:00'],
  [MONDAY, '07:00'],
  ['2027-03-14', '21:00'],
])('a ride can move to %s at %s', async (date, time) => {
  expect((await move(wednesdayAm, date, time)).scheduledAt).toBe(`${date}T${time}:00.000Z`);
});

it.each([
  [THURSDAY, '04:59', 'outsideHours', { date: THURSDAY, time: '05:00' }],
  [THURSDAY, '21:01', 'outsideHours', { date: THURSDAY, time: '21:00' }],
  [MONDAY, '06:59', 'tooSoon', { date: MONDAY, time: '07:00' }],
  ['2027-03-15', '07:30', 'outsidePackage', { date: '2027-03-14', time: '21:00' }],
])(
  'a move to %s at %s is refused as %s, with the nearest time',
  async (date, time, code, nearest) => {
    expect(await refusalOfMove(wednesdayAm, date, time)).toMatchObject({
      status: 409,
      code,
      nearest,
    });
  },
);

it("a move onto the child's other ride is refused, naming it", async () => {
  expect(await refusalOfMove(wednesdayPm, MONDAY, '15:02')).toMatchObject({
    code: 'clash',
    message: expect.stringContaining('Ari already has a ride to 14 Willow Crescent on Mon 8 Mar'),
  });
});

it("the ride home can't move to before that day's ride to school", async () => {
  const refusal = await refusalOfMove(wednesdayPm, WEDNESDAY, '06:00');

  expect(refusal).toMatchObject({ status: 409, code: 'homeBeforeSchool' });
});

it('the nearest time that a refusal names does work', async () => {
  const { nearest } = await refusalOfMove(wednesdayPm, WEDNESDAY, '07:30');

  expect((await moveRide(parent, wednesdayPm, nearest.date, nearest.time)).status).toBe(200);
});

it("a cancelled ride can't move", async () => {
  await cancelRide(parent, wednesdayAm);

  expect(await refusalOfMove(wednesdayAm, THURSDAY, '08:00')).toMatchObject({
    code: 'wrongStatus',
  });
});

it('a ride moved twice is marked with where it began', async () => {
  await move(wednesdayAm, WEDNESDAY, '07:35');

  expect((await move(wednesdayAm, THURSDAY, '09:00')).movedFrom).toBe(wednesdayAm.scheduledAt);
});

it('a ride that is put back is as it was', async () => {
  await move(wednesdayAm, THURSDAY, '09:00');

  expect(await move(wednesdayAm, WEDNESDAY, '07:30')).toMatchObject(wednesdayAm);
});

it('a ride that is put back after two moves has its "arrive by" again', async () => {
  const when = { date: THURSDAY, time: '16:00' };
  const ride = await bookQuickRide(family, { when, arriveBy: '16:20' });
  await move(ride, THURSDAY, '17:00');
  await move(ride, THURSDAY, '18:00');

  expect((await move(ride, THURSDAY, '16:00')).arriveBy).toBe('16:20');
});

it("a ride can move until its deadline's second is over", async () => {
  server.clock.jumpTo('2027-03-08T06:30:00.999Z');

  expect((await move(mondayAm, MONDAY, '09:00')).scheduledAt).toBe('2027-03-08T09:00:00.000Z');
});

describe('a ride moved from 07:30 to 09:00', () => {
  beforeEach(async () => {
    await move(mondayAm, MONDAY, '09:00');
  });

  it('looks for no driver at 07:00', async () => {
    expect(await offersAt('2027-03-08T07:00:00Z')).toEqual([]);
  });

  it('looks for its driver at 08:30', async () => {
    expect(await offersAt('2027-03-08T08:30:00Z')).toEqual([mondayAm.id]);
  });
});

it('a later quick ride looks for its driver at its new time', async () => {
  const quick = await bookQuickRide(family, { when: { date: MONDAY, time: '10:00' } });

  await move(quick, MONDAY, '12:00');

  expect(await offersAt('2027-03-08T11:30:00Z')).toEqual([quick.id]);
});

it("an unpaid quick ride can't move", async () => {
  const unpaid = await orderQuickRide(family, { when: { date: MONDAY, time: '10:00' } });

  expect(await refusalOfMove(unpaid, MONDAY, '12:00')).toMatchObject({ code: 'wrongStatus' });
});

it('two phones that move one ride at once leave it just as one move would', async () => {
  await Promise.all([move(wednesdayAm, THURSDAY, '08:00'), move(wednesdayAm, THURSDAY, '10:00')]);

  const raced = await readRide(parent, wednesdayAm);
  await move(wednesdayAm, WEDNESDAY, '07:30');
  expect(raced).toEqual(await move(wednesdayAm, THURSDAY, raced.scheduledAt.slice(11, 16)));
});

it('of two rides moved to one time at once, one is refused', async () => {
  const moves = [mondayAm, wednesdayAm].map((ride) => moveRide(parent, ride, THURSDAY, '08:00'));

  expect((await Promise.all(moves)).map(({ status }) => status).sort()).toEqual([200, 409]);
});
