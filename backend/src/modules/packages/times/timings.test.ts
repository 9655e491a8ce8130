import { differenceInSeconds } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const MONDAY = '2027-03-08';

let family;

beforeEach(async () => {
  family = await addFamily(server);
});

const askForTiming = (mode, time, details) =>
  family.parent.post('/rides/timing', {
    placeIds: [family.home.id, family.school.id],
    date: MONDAY,
    mode,
    time,
    ...details,
  });

const timing = (...request) => bodyOf(askForTiming(...request));

it('the proposed pickup arrives in time, with less than 5 minutes to spare', async () => {
  const { pickupTime } = await timing('arriveBy', '08:40');

  const { rides } = await buyPackage(family, { amTime: pickupTime });

  const spareSeconds = differenceInSeconds(`${MONDAY}T08:40Z`, rides[0].plannedEndAt);
  expect(spareSeconds).toBeGreaterThanOrEqual(0);
  expect(spareSeconds).toBeLessThan(5 * 60);
});

it("a pickup's expected drop-off is its ride's planned end", async () => {
  const { rides } = await buyPackage(family);

  const { dropOffTime } = await timing('pickUpAt', '07:30');

  expect(dropOffTime).toBe(rides[0].plannedEndAt.slice(11, 16));
});

it("a leg's drop-off is that of its slowest weekday", async () => {
  const fromSunday = await timing('pickUpAt', '08:10', { date: '2027-03-07', weekdays: [7, 1] });

  expect(fromSunday).toEqual(await timing('pickUpAt', '08:10'));
});

it('an arrival that needs a pickup before 05:00 is refused', async () => {
  const refusal = await refusalOf(askForTiming('arriveBy', '05:03'));

  expect(refusal).toMatchObject({ status: 409, code: 'outsideHours' });
});

it('only the leg that was set by its arrival carries that arrival', async () => {
  const dayTimes = [{ weekday: 3, amTime: '09:30' }];
  const times = { weekdays: [1, 3], amTime: '08:25', amArriveBy: '08:40', dayTimes };

  const { rides } = await buyPackage(family, times);

  expect(rides.map(({ arriveBy }) => arriveBy)).toEqual(['08:40', null, null, null]);
});
