import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, bodyOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { netPaidSoFar, openRidesOf, packagesOf } from '../packages.fixtures.ts';
import { TermModel } from './term-model.fixtures.ts';
import { instantAt, TERM_START, TERM_STEPS, waitUntil } from './term-steps.fixtures.ts';

const server = useTestServer({ now: TERM_START, timeZone: 'UTC' });

const WEEKS_IN_A_TERM = 12;
const STEPS_IN_A_WEEK = 5;
const WEEK_HOURS = 7 * 24;

const exactly = (length, anyItem) => fc.array(anyItem, { minLength: length, maxLength: length });

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(TERM_STEPS)),
  pick: fc.nat(59),
  days: fc.nat(9),
  hour: fc.integer({ min: 5, max: 21 }),
});

const anyWeek = fc.record({
  fromHour: fc.nat(WEEK_HOURS - 1),
  steps: exactly(STEPS_IN_A_WEEK, anyStep),
});

const anyTerm = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5], { minLength: 2, maxLength: 4 }),
  weeks: exactly(WEEKS_IN_A_TERM, anyWeek),
});

async function startTerm({ period, periodDays }, weekdays) {
  const family = await addFamily(server);
  const times = { startDate: TERM_START.slice(0, 10), amTime: '08:00', pmTime: '15:00' };
  const bought = await buyPackage(family, { ...times, period, weekdays });
  const model = new TermModel({ periodDays, weekdays, fare: bought.fareMinor });
  return { ...family, server, bought, model, cardOrderId: bought.orderId };
}

async function expectServerToMatch({ model, parent }) {
  expect(netPaidSoFar(server)).toBe(model.netPaid);

  const packages = await packagesOf(parent);
  packages.sort((one, other) => one.startDate.localeCompare(other.startDate));
  expect(packages).toMatchObject(model.counts);
  expect(packages.filter(({ credits }) => credits < 0)).toEqual([]);

  const pickups = (await openRidesOf(parent)).map(({ scheduledAt }) => scheduledAt);
  expect(pickups).toEqual(model.openRides.map(({ at }) => instantAt(at)));
}

/** The parent opens the app at some hour, and first deals with any renewal that Home shows. */
async function playWeek(term, index, { fromHour, steps }) {
  await waitUntil(term, index * WEEK_HOURS + fromHour);
  for (const step of [{ name: 'renewNow' }, ...steps]) {
    await TERM_STEPS[step.name](term, step);
    await expectServerToMatch(term);
  }
}

it.each([
  { period: 'weekly', periodDays: 7, seed: 4 },
  { period: 'monthly', periodDays: 28, seed: 6 },
])(
  'credits and money follow the rules at each step of a $period term (seed $seed)',
  { timeout: 120_000 },
  async (kind) => {
    const followsTheRules = fc.asyncProperty(anyTerm, async ({ weekdays, weeks }) => {
      const term = await startTerm(kind, weekdays);
      for (const [index, week] of weeks.entries()) await playWeek(term, index, week);
      await bodyOf(term.parent.post(`/packages/${term.bought.id}/cancel`));
      term.model.cancelSeries();
      await server.runDueWork();
      await expectServerToMatch(term);
    });

    const once = { seed: kind.seed, numRuns: 1, unbiased: true, endOnFailure: true };
    await fc.assert(followsTheRules, once);
  },
);
