import { expect, it, onTestFinished, vi } from 'vitest';
import { refusalOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { SYSTEM } from '../rides/actor.ts';
import { lockRide } from '../rides/find-ride.ts';
import { PingIntake } from './ping-intake.service.ts';
import { ReportBatches } from './report-batches.service.ts';
import { lockTracks } from './track.queries.ts';
import { countPings, rideUnderWay } from './tracking.fixtures.ts';

const server = useTestServer();

/** Gives the open transaction that holds the ride. */
async function holdRide(ride) {
  const runner = server.db.createQueryRunner();
  onTestFinished(() => runner.release());
  await runner.startTransaction();
  await lockRide(runner.manager, SYSTEM, ride.id);
  return runner;
}

const reportOf = ({ ride, driver, road, car }, details) => ({
  rideId: ride.id,
  driverId: driver.id,
  pings: [car.fixAt(road.pointAt(50), details)],
});

it("a ride that another transaction holds delays no other ride's ping", async () => {
  const [held, free] = [await rideUnderWay(server), await rideUnderWay(server)];
  const holder = await holdRide(held.ride);

  const { outcomes } = await server.app.get(ReportBatches).write([reportOf(held), reportOf(free)]);

  await holder.commitTransaction();
  expect(outcomes).toEqual(['later', 'done']);
});

it('a ping that had to wait for its ride is stored once the ride is free', async () => {
  const { ride, road, car } = await rideUnderWay(server);
  const write = vi.spyOn(server.app.get(ReportBatches), 'write');
  const holder = await holdRide(ride);
  const sending = car.moveTo(road.pointAt(50));
  await vi.waitUntil(() => write.mock.calls.length > 1, 5000);

  await holder.commitTransaction();

  await sending;
  expect(await countPings(server)).toBe(1);
});

it("a batch that skips a ride leaves its track free for the ride's holder", async () => {
  const { ride } = await rideUnderWay(server);
  const holder = await holdRide(ride);

  const holdersRows = await server.db.transaction(async (batch) => {
    await lockTracks(batch, [ride.id]);
    return lockTracks(holder.manager, [ride.id]);
  });

  await holder.commitTransaction();
  expect(holdersRows).toMatchObject([{ id: ride.id }]);
});

it('a value that PostgreSQL refuses fails only its own report', async () => {
  silenceLogs();
  const [faulty, sound] = [await rideUnderWay(server), await rideUnderWay(server)];
  const reports = [reportOf(sound), reportOf(faulty, { speedKph: 'fast' }), reportOf(sound)];

  const { outcomes } = await server.app.get(ReportBatches).write(reports);

  expect(outcomes).toMatchObject(['done', { status: 503 }, 'done']);
});

it("a ping that can't be committed isn't acknowledged", async () => {
  const { road, car } = await rideUnderWay(server);
  silenceLogs();
  vi.spyOn(server.db, 'transaction').mockRejectedValue(new Error('The database is down.'));

  const refusal = await refusalOf(car.post(car.fixAt(road.pointAt(50))));

  expect(refusal.status).toBe(503);
});

it("a driver's 3,001st ping in a minute is refused", async () => {
  const { ride, driver, road, car } = await rideUnderWay(server);
  const ping = car.fixAt(road.pointAt(50));
  await server.app.get(PingIntake).store(driver.id, ride.id, Array(3000).fill(ping));

  expect((await refusalOf(car.post(ping))).status).toBe(429);
});

it('with 20,000 pings unwritten, the next is refused at once', async () => {
  const stalledDatabase = { write: () => new Promise(() => {}) };
  const intake = new PingIntake(server.clock, stalledDatabase);
  const ping = { lat: 52.5, lng: -4.6, at: server.clock.now().toISOString() };
  for (let driver = 0; driver < 10; driver += 1) {
    void intake.store(`driver ${driver}`, 'ride', Array(2000).fill(ping));
  }

  await expect(intake.store('another', 'ride', [ping])).rejects.toMatchObject({ status: 503 });
});
