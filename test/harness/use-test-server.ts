import { TravelHistory } from '@homebell/backend/modules/area/travel-times/travel-history';
import { afterAll, afterEach, beforeAll, inject, onTestFinished, vi } from 'vitest';
import { copyDatabase, dropDatabase } from '../../dev/database/databases.ts';
import { loadDevConfig } from '../../dev/server/dev-config.ts';
import { FrozenClock } from '../../dev/server/stand-ins/frozen-clock.ts';
import { PushRecorder } from '../../dev/server/stand-ins/push-recorder.ts';
import { SmsInbox } from '../../dev/server/stand-ins/sms-inbox.ts';
import { FlaggedPaymentProvider } from '../billing/flagged-payment.provider.ts';
import { sampleTownIn } from './sample-town-in.ts';
import { TestServer } from './test-server.ts';

/** A Monday. The sample town keeps UTC until 28 March. */
const SCHOOL_MORNING = '2027-03-08T06:00:00Z';

/** One statement, so that the order of the foreign keys doesn't matter. */
async function emptyTables(db) {
  const deletions = db.entityMetadatas
    .map(({ tableName }) => tableName)
    .filter((table) => !table.startsWith('address'))
    .map((table) => `emptied_${table} AS (DELETE FROM ${table})`);
  await db.query(`WITH ${deletions.join(', ')} SELECT`);
}

/** A server for this file's tests, whose records last from one test to the next. */
export function useLastingServer({ now = SCHOOL_MORNING, timeZone, settings, ...parts } = {}) {
  const server = new TestServer({
    clock: new FrozenClock(now),
    sms: new SmsInbox(),
    push: new PushRecorder(),
    payments: new FlaggedPaymentProvider(),
  });

  beforeAll(async () => {
    const DATABASE_URL = await copyDatabase(inject('templateUrl'));
    const AREA_DIR = timeZone ? await sampleTownIn(timeZone) : inject('areaDir');
    await server.start(loadDevConfig({ DATABASE_URL, AREA_DIR, ...settings }), parts);
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.config.databaseUrl);
  });

  return server;
}

/** A server for this file's tests. Each test starts with empty tables and the clock at `now`. */
export function useTestServer({ now = SCHOOL_MORNING, ...options } = {}) {
  const server = useLastingServer({ now, ...options });

  afterEach(async () => {
    vi.restoreAllMocks();
    // Work that the test set off may still be writing, and get in the way of the first try.
    await vi.waitFor(() => emptyTables(server.db), { timeout: 20_000 });
    await server.app.get(TravelHistory).run();
    server.clock.jumpTo(now);
    server.sms.messages.length = 0;
    server.push.pushes.length = 0;
    server.push.tokens.length = 0;
    server.payments.charges.clear();
    server.payments.refunds.clear();
  });

  return server;
}

/** Another server on the same database, clock and gateways, until the test ends. */
export async function startSecondServer(first) {
  const second = new TestServer(first);
  await second.start(first.config);
  onTestFinished(() => second.stop());
  return second;
}
