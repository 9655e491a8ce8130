import { beforeEach, describe, expect, it } from 'vitest';
import { driveOn, driveTo } from '../../../../../test/harness/driving.ts';
import { readPayment, readRide } from '../../../../../test/harness/orders.ts';
import { buyPackage, orderPackage, readPackage } from '../../../../../test/harness/packages.ts';
import { addAgent, addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { erasePackagesOf } from '../erase-packages.ts';
import {
  cancelRide,
  FRIDAY_NOON,
  lateFeeOf,
  netPaid,
  packagesOf,
  setRenewal,
} from '../packages.fixtures.ts';

const server = useTestServer();

const FIRST_SEARCH = '2027-03-08T07:00:00Z';
const END_OF_WEEK = '2027-03-15T00:00:00Z';

let family, parent, bought, first;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family);
  [first] = bought.rides;
});

const cancel = (consent) => parent.post(`/packages/${bought.id}/cancel`, consent);
const preview = () => bodyOf(parent.get(`/packages/${bought.id}/cancellation`));

async function askSupport(path, details) {
  const agent = await addAgent(server);
  await bodyOf(agent.post(`/support/${path}`, { note: 'Agreed by phone', ...details }));
}

const refundAsSupport = (amountMinor) =>
  askSupport(`payments/${bought.orderId}/refunds`, { amountMinor });

describe('a package with one completed ride and one late cancellation', () => {
  beforeEach(async () => {
    await bodyOf(setRenewal(parent, bought, false));
    await server.moveClockTo(FIRST_SEARCH);
    await driveTo(server, first, 'completed');
    await server.moveClockTo('2027-03-08T14:15:00Z');
    await cancelRide(parent, bought.rides[1]);
  });

  it('refunds nothing while its last day lasts', async () => {
    await server.moveClockTo('2027-03-14T23:59:59Z');

    expect(await netPaid(server)).toBe(bought.priceMinor);
  });

  it('ends up costing one fare and one fee', async () => {
    await server.moveClockTo(END_OF_WEEK);

    expect(await netPaid(server)).toBe(bought.fareMinor + lateFeeOf(bought));
  });

  it('costs that much less after a goodwill refund', async () => {
    await refundAsSupport(500);

    await server.moveClockTo(END_OF_WEEK);

    expect(await netPaid(server)).toBe(bought.fareMinor + lateFeeOf(bought) - 500);
  });

  it('promises the same refund for cancelling after a goodwill refund', async () => {
    await refundAsSupport(500);

    expect((await preview()).refundMinor).toBe(5 * bought.fareMinor - lateFeeOf(bought));
  });

  it('refunds no more than was paid, whatever support has refunded', async () => {
    await refundAsSupport(bought.priceMinor - 1);

    await server.moveClockTo(END_OF_WEEK);

    expect(await netPaid(server)).toBe(0);
  });
});

it('cancelling ends the next period too, and stops renewal', async () => {
  await server.moveClockTo(FRIDAY_NOON);

  await bodyOf(cancel());

  await server.moveClockBy({ days: 7 });
  const ended = { status: 'cancelled', ridesBooked: 0, refundedMinor: bought.priceMinor };
  expect(await packagesOf(parent)).toMatchObject([ended, ended]);
});

it('an unpaid package can be discarded', async () => {
  const unpaid = await orderPackage(family, { weekdays: [2] });

  await bodyOf(parent.delete(`/packages/${unpaid.id}`));

  expect(await packagesOf(parent)).toMatchObject([{ id: bought.id }]);
});

it("a paid package can't be discarded", async () => {
  const refusal = await refusalOf(parent.delete(`/packages/${bought.id}`));

  expect(refusal).toMatchObject({ status: 409, code: 'packagePaid' });
});

describe('with the first ride inside 60 minutes', () => {
  beforeEach(() => server.moveClockTo('2027-03-08T06:30:01Z'));

  it('the preview gives the exact fee and refund', async () => {
    const feeMinor = lateFeeOf(bought);

    expect(await preview()).toMatchObject({ feeMinor, refundMinor: bought.priceMinor - feeMinor });
  });

  it('cancelling keeps one late fee, also when it is sent twice', async () => {
    const consent = { expectedFeeMinor: lateFeeOf(bought) };

    await Promise.all([bodyOf(cancel(consent)), bodyOf(cancel(consent))]);

    expect(await netPaid(server)).toBe(lateFeeOf(bought));
  });

  it('a parent who was shown no fee is asked again, and nothing changes', async () => {
    const refusal = await refusalOf(cancel({ expectedFeeMinor: 0 }));

    expect(refusal).toMatchObject({ status: 409, code: 'costChanged' });
    expect(await readPackage(parent, bought)).toMatchObject({ ridesBooked: 6, renews: true });
  });
});

describe('with the child aboard', () => {
  let driver;

  beforeEach(async () => {
    await server.moveClockTo(FIRST_SEARCH);
    driver = await driveTo(server, first, 'onboard');
  });

  it('the preview warns that the child would be left at school', async () => {
    expect(await preview()).toMatchObject({ strandsChild: true, hasChildAboard: true });
  });

  it('cancelling lets that ride go on', async () => {
    await bodyOf(cancel());

    expect((await readRide(parent, first)).status).toBe('onboard');
  });

  it('a cancelled package costs that ride once it is completed', async () => {
    await bodyOf(cancel());

    await driveOn(driver, first, 'completed');

    expect(await netPaid(server)).toBe(bought.fareMinor);
  });

  it('a cancelled package refunds that ride too if support cancels it', async () => {
    await bodyOf(cancel());

    await askSupport(`rides/${first.id}/cancel`);

    expect(await netPaid(server)).toBe(0);
  });
});

it("erasing a parent's packages leaves their payments", async () => {
  await erasePackagesOf(server.db.manager, parent.id);

  expect(await packagesOf(parent)).toEqual([]);
  expect((await readPayment(parent, bought.orderId)).status).toBe('paid');
});

it('a cancelled package no longer holds its places', async () => {
  await bodyOf(cancel());

  await parent.delete(`/places/${family.school.id}`).expect(204);
});
