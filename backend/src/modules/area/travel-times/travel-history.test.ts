import { expect, it } from 'vitest';
import { startSecondServer, useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { TravelHistory } from './travel-history.ts';
import { TravelTallyEntity } from './travel-tally.entity.ts';
import { driveOf, EASTWARD, NOON } from './travel-times.fixtures.ts';
import { TravelTimes } from './travel-times.ts';

const server = useTestServer();

/** One ride of 600 s counts for two sevenths against the default of 300 s, plus 20 s to pull up. */
const AFTER_ONE_SLOW_RIDE = expect.closeTo(404, -1);

const learn = (driven) =>
  server.db.transaction((tx) => server.app.get(TravelHistory).learn(tx, driven));

const typicalSecondsOn = ({ app }) => app.get(TravelTimes).typicalSeconds(EASTWARD, NOON);

it('what one server learns reaches another that is running', async () => {
  const second = await startSecondServer(server);
  await learn(driveOf(600));

  await second.runDueWork();

  expect(typicalSecondsOn(second)).toEqual(AFTER_ONE_SLOW_RIDE);
});

it('a server starts with what was learnt before', async () => {
  await learn(driveOf(600));

  const second = await startSecondServer(server);

  expect(typicalSecondsOn(second)).toEqual(AFTER_ONE_SLOW_RIDE);
});

it('rides that are learnt at the same moment both count', async () => {
  await Promise.all([learn(driveOf(600)), learn(driveOf(400))]);

  expect(await server.db.manager.sum(TravelTallyEntity, 'seconds')).toBeCloseTo(1000);
});

it('a ride with nothing to teach stores nothing', async () => {
  await learn([]);

  expect(await server.db.manager.count(TravelTallyEntity)).toBe(0);
});
