import { toWallTime } from '@homebell/domain';
import { expect, it } from 'vitest';
import { addOnlineDriver, northOf, offersOf } from '../../test/harness/driving.ts';
import { bookQuickRide, readRide } from '../../test/harness/orders.ts';
import {
  addAgent,
  addFamily,
  addParent,
  addPlace,
  bodyOf,
  callerOf,
  itemsOf,
  refusalOf,
} from '../../test/harness/people.ts';
import { LANDMARKS } from '../town/landmarks.ts';
import { AGENT, PARENT } from './cast.ts';
import { useDemo } from './demo.fixtures.ts';

const demo = useDemo();

const wallTime = () => toWallTime(demo.now(), 'Europe/London');
const skipToNextRide = (userId) => callerOf(demo).post('/dev/next-ride', { userId });
const demoRides = async (phase) =>
  itemsOf((await addParent(demo, PARENT)).get(`/rides?phase=${phase}`));

it('the demo opens on a school morning, with a driver on the way', async () => {
  const [ride] = await demoRides('open');

  expect(ride).toMatchObject({
    type: 'schoolAm',
    position: expect.anything(),
    child: { name: 'Ari Evans' },
  });
});

it("the demo family's first day is already driven", async () => {
  const statuses = (await demoRides('ended')).map(({ status }) => status);

  expect(statuses).toEqual(['completed', 'completed', 'completed', 'completed']);
});

it("all but the last of the first day's rides are rated", async () => {
  const stars = await demo.db.query('SELECT stars FROM ratings ORDER BY stars');

  expect(stars).toEqual([{ stars: 4 }, { stars: 5 }, { stars: 5 }]);
});

it('one driver waits for approval', async () => {
  const agent = await addAgent(demo, AGENT);

  const waiting = await itemsOf(agent.get('/support/drivers?status=pending'));

  expect(waiting).toMatchObject([{ name: 'Nadia Rahman' }]);
});

it("a restart doesn't repeat the demo parent's question to support", async () => {
  const parent = await addParent(demo, PARENT);

  await bodyOf(callerOf(demo).post('/dev/school-run'));

  expect(await itemsOf(parent.get('/messages'))).toHaveLength(1);
});

it('the skipped time raises no alert for support', async () => {
  expect(await demo.db.query('SELECT kind FROM alerts')).toEqual([]);
});

it('the demo parent who signs in after one school run gets the next one', async () => {
  const { phone } = PARENT;
  await demo.runFor({ minutes: 12 });
  await callerOf(demo).post('/auth/otp', { phone });
  const [{ text }] = await itemsOf(callerOf(demo).get('/dev/sms'));

  await callerOf(demo).post('/auth/verify', { phone, code: text.match(/\d{6}/)[0] });

  await expect.poll(() => wallTime().time).toBe('08:09');
});

it('a demo that was stopped in the middle of a ride opens on a school morning again', async () => {
  await demo.stayOffFor({ hours: 14 });

  await bodyOf(callerOf(demo).post('/dev/school-run'));

  expect(wallTime().time).toBe('07:49');
});

it("a simulated driver serves anyone's ride, stops and all", async () => {
  const family = await addFamily(demo, { home: LANDMARKS.farHome });
  const farm = await addPlace(family.parent, {
    ...LANDMARKS.club,
    ...northOf(LANDMARKS.club, 330),
  });
  const ride = await bookQuickRide(family, {
    placeIds: [family.home.id, farm.id, family.school.id],
  });

  await demo.runFor({ minutes: 30 });

  expect((await readRide(family.parent, ride)).status).toBe('completed');
});

it('skipping ends a minute before the next pickup', async () => {
  await bodyOf(skipToNextRide());

  expect(wallTime().time).toBe('08:09');
});

it("a parent's skip passes over other families' rides", async () => {
  const family = await addFamily(demo);
  await bookQuickRide(family, { when: { date: wallTime().date, time: '09:00' } });

  await bodyOf(skipToNextRide(family.parent.id));

  expect(wallTime().time).toBe('08:59');
});

it('a person who is online as a driver gets the next offer', async () => {
  const person = await addOnlineDriver(demo, LANDMARKS.farHome);

  await bodyOf(skipToNextRide());

  expect(await offersOf(person)).toMatchObject([{ type: 'schoolPm' }]);
});

it('the clock is not skipped while a person drives', async () => {
  const person = await addOnlineDriver(demo, LANDMARKS.home);
  await demo.runDueWork();
  const ride = await bookQuickRide(await addFamily(demo));
  await demo.runDueWork();
  await bodyOf(person.post(`/rides/${ride.id}/accept`));
  await bodyOf(person.post(`/rides/${ride.id}/start`, LANDMARKS.home));

  expect(await refusalOf(skipToNextRide())).toMatchObject({ status: 409, code: 'rideUnderWay' });
});
