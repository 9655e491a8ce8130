import { beforeEach, describe, expect, it, vi } from 'vitest';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, bodyOf, noticesOf, refusalOf } from '../../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../../test/harness/silence-logs.ts';
import { startSecondServer, useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { PlaceEntity } from '../../places/place.entity.ts';
import {
  changeBaseFare,
  FRIDAY_NOON,
  netPaid,
  packagesOf,
  pickupsOf,
  setRenewal,
  startDatesOf,
} from '../packages.fixtures.ts';

const server = useTestServer();

let family, parent, bought;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family, { weekdays: [1, 3] });
});

it('nothing is renewed a second before noon, three days ahead', async () => {
  await server.moveClockTo('2027-03-12T11:59:59Z');

  expect(await startDatesOf(parent)).toEqual(['2027-03-08']);
});

describe('at noon, three days ahead', () => {
  beforeEach(() => server.moveClockTo(FRIDAY_NOON));

  it('the next period is charged for', async () => {
    expect(await netPaid(server)).toBe(2 * bought.priceMinor);
  });

  it("the next period's rides are generated", async () => {
    const pickups = ['03-15 07:30', '03-15 15:00', '03-17 07:30', '03-17 15:00'];

    expect(await pickupsOf(parent)).toEqual(pickups);
  });

  it('the parent is told', async () => {
    expect(await noticesOf(parent, 'renewed')).toMatchObject([
      { body: expect.stringContaining('for 4 rides, Mon 15 Mar to Sun 21 Mar.') },
    ]);
  });
});

describe('a leg that clashes with another ride', () => {
  beforeEach(async () => {
    await bookQuickRide(family, { when: { date: '2027-03-17', time: '15:02' } });
    await server.moveClockTo(FRIDAY_NOON);
  });

  it('becomes a credit', async () => {
    expect((await packagesOf(parent))[1]).toMatchObject({ ridesBooked: 3, credits: 1 });
  });

  it('is named in a notice', async () => {
    expect(await noticesOf(parent, 'rideClash')).toMatchObject([
      { body: 'Ari already has a ride on Wed 17 Mar at 15:00. You get 1 credit instead.' },
    ]);
  });
});

it('a lower tariff lowers the price with no tap', async () => {
  changeBaseFare(server, -50);

  await server.moveClockTo(FRIDAY_NOON);

  expect((await packagesOf(parent))[1].fareMinor).toBe(bought.fareMinor - 50);
});

it('a longer way by road leaves the price as it was', async () => {
  await server.db.manager.update(PlaceEntity, family.school.id, { lat: 52.514857, lng: -4.584648 });

  await server.moveClockTo(FRIDAY_NOON);

  expect((await packagesOf(parent))[1].fareMinor).toBe(bought.fareMinor);
});

describe('a run that the roads no longer reach', () => {
  beforeEach(async () => {
    await server.db.manager.update(PlaceEntity, family.school.id, { lat: 53 });
    await server.moveClockTo(FRIDAY_NOON);
  });

  it('is not charged for', async () => {
    expect(await netPaid(server)).toBe(bought.priceMinor);
  });

  it('is reported to the parent', async () => {
    expect(await noticesOf(parent, 'renewalNeeded')).toHaveLength(1);
  });
});

describe('when the clock jumps weeks', () => {
  beforeEach(() => server.moveClockTo('2027-03-30T09:00:00Z'));

  it('only the period that still has rides to come is bought', async () => {
    expect(await packagesOf(parent)).toMatchObject([
      { startDate: '2027-03-08', status: 'expired' },
      { startDate: '2027-03-29', status: 'active', ridesBooked: 2, credits: 2 },
    ]);
  });

  it('the rides that never happened are refunded', async () => {
    expect((await readPackage(parent, bought)).refundedMinor).toBe(bought.priceMinor);
  });
});

describe('with renewal turned off', () => {
  beforeEach(async () => {
    await bodyOf(setRenewal(parent, bought, false));
  });

  it('nothing is bought', async () => {
    await server.moveClockTo(FRIDAY_NOON);

    expect(await packagesOf(parent)).toMatchObject([{ renews: false, nextRenewal: null }]);
  });

  it('turning it on after its time renews at once', async () => {
    await server.moveClockTo('2027-03-14T18:00:00Z');

    await bodyOf(setRenewal(parent, bought, true));

    await server.runDueWork();
    expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-15']);
  });

  it("it can't be turned on once the last period has ended", async () => {
    await server.moveClockTo('2027-03-15T00:00:00Z');

    const refusal = await refusalOf(setRenewal(parent, bought, true));

    expect(refusal).toMatchObject({ status: 409, code: 'packageEnded' });
  });
});

it('two servers that sweep one renewal make one charge and one package', async () => {
  const second = await startSecondServer(server);
  server.clock.jumpTo(FRIDAY_NOON);

  await Promise.all([server.runDueWork(), second.runDueWork()]);

  expect(server.payments.charges.size).toBe(2);
  expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-15']);
});

describe('when a server dies after charging', () => {
  beforeEach(async () => {
    silenceLogs();
    const death = vi.spyOn(server.payments, 'findCharge').mockRejectedValue(new Error('Killed'));
    await server.moveClockTo(FRIDAY_NOON);
    death.mockRestore();
  });

  it('there is one charge and one package, even if it returns a day later', async () => {
    await server.moveClockBy({ days: 1, hours: 1 });

    expect(server.payments.charges.size).toBe(2);
    expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-15']);
  });

  it('the charge is refunded if the parent has turned renewal off by then', async () => {
    await bodyOf(setRenewal(parent, bought, false));

    expect(await netPaid(server)).toBe(bought.priceMinor);
  });
});
