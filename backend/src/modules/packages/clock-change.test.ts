import { beforeEach, expect, it } from 'vitest';
import { buyPackage } from '../../../../test/harness/packages.ts';
import { addFamily, bodyOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { moveRide } from './packages.fixtures.ts';

// New York's clocks go forward on Sunday 14 March 2027.
const server = useTestServer({ timeZone: 'America/New_York' });

let parent, bought;

beforeEach(async () => {
  const family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family, { startDate: '2027-03-12', weekdays: [1, 5] });
});

it('07:30 in New York is 12:30Z on 12 March and 11:30Z on 15 March', () => {
  const mornings = bought.rides.filter(({ type }) => type === 'schoolAm');

  expect(mornings.map(({ scheduledAt }) => scheduledAt)).toEqual([
    '2027-03-12T12:30:00.000Z',
    '2027-03-15T11:30:00.000Z',
  ]);
});

it("a renewal is due at the area's noon", () => {
  expect(bought.nextRenewal.chargeAt).toBe('2027-03-16T16:00:00.000Z');
});

it('a ride moved across the change keeps the wall time chosen', async () => {
  const moved = await bodyOf(moveRide(parent, bought.rides[0], '2027-03-16', '07:30'));

  expect(moved.scheduledAt).toBe('2027-03-16T11:30:00.000Z');
});
