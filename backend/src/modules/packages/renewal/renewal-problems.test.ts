import { beforeEach, describe, expect, it } from 'vitest';
import { pay } from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import {
  addFamily,
  bodyOf,
  itemsOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  changeBaseFare,
  FRIDAY_NOON,
  netPaid,
  packagesOf,
  pickupsOf,
  setRenewal,
  startDatesOf,
  takeDaysOff,
} from '../packages.fixtures.ts';

const server = useTestServer();

let family, parent, bought;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  bought = await buyPackage(family, { weekdays: [1, 3] });
});

const problem = async () => (await readPackage(parent, bought)).renewalProblem;
const tapRenewNow = () => parent.post(`/packages/${bought.id}/renew`);
const renewNow = async () => pay(parent, (await bodyOf(tapRenewNow())).orderId);

async function passNoons(count) {
  for (let noon = 0; noon < count; noon += 1) await server.moveClockBy({ days: 1 });
}

it('"Renew now" is refused while nothing waits for it', async () => {
  expect(await refusalOf(tapRenewNow())).toMatchObject({ status: 409, code: 'nothingToRenew' });
});

describe('a declined renewal', () => {
  beforeEach(async () => {
    server.payments.flagRenewals(bought.orderId, false);
    await server.moveClockTo(FRIDAY_NOON);
  });

  it('creates no rides', async () => {
    expect(await pickupsOf(parent)).toEqual([]);
  });

  it('tells the parent why', async () => {
    expect(await noticesOf(parent, 'renewalNeeded')).toMatchObject([
      { packageId: bought.id, body: expect.stringContaining('Your card was declined.') },
    ]);
  });

  it('shows on the package', async () => {
    expect(await problem()).toEqual({
      kind: 'declined',
      startDate: '2027-03-15',
      endDate: '2027-03-21',
      priceMinor: bought.priceMinor,
      declineReason: 'Your card was declined.',
    });
  });

  it('is tried again each noon until the period starts', async () => {
    await passNoons(8);

    const statuses = [...server.payments.charges.values()].map(({ status }) => status);
    expect(statuses).toEqual(['paid', 'failed', 'failed', 'failed']);
  });

  it('goes through at the next noon once the card works', async () => {
    server.payments.flagRenewals(bought.orderId, true);

    await passNoons(1);

    expect((await packagesOf(parent))[1]).toMatchObject({ ridesBooked: 4, renewalProblem: null });
  });

  it('is not charged again after "Renew now"', async () => {
    await renewNow();

    await passNoons(2);

    expect(await netPaid(server)).toBe(2 * bought.priceMinor);
  });

  it('is dealt with by turning renewal off', async () => {
    await bodyOf(setRenewal(parent, bought, false));

    expect(await problem()).toBeNull();
  });

  it('is dealt with by taking the whole period off', async () => {
    await takeDaysOff(family, '2027-03-15', '2027-03-21');

    expect(await problem()).toBeNull();
  });

  it('stays among the current packages after the last period has ended', async () => {
    await server.moveClockTo('2027-03-16T09:00:00Z');

    expect(await itemsOf(parent.get('/packages?phase=current'))).toMatchObject([
      { status: 'expired', isLatest: true, renewalProblem: { kind: 'declined' } },
    ]);
  });

  it('gets credits for the legs already past when renewed after the start', async () => {
    await server.moveClockTo('2027-03-16T09:00:00Z');

    await renewNow();

    expect((await packagesOf(parent))[1]).toMatchObject({ ridesBooked: 2, credits: 2 });
  });

  it('resumes with the next period when renewed after its last ride', async () => {
    await server.moveClockTo('2027-03-14T12:00:00Z');
    await server.moveClockTo('2027-03-18T09:00:00Z');

    await renewNow();

    expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-22']);
  });
});

describe('a price rise', () => {
  beforeEach(async () => {
    changeBaseFare(server, 50);
    await server.moveClockTo(FRIDAY_NOON);
  });

  it('shows on the package with the new price', async () => {
    const priceMinor = bought.priceMinor + 4 * 50;

    expect(await problem()).toMatchObject({ kind: 'priceRise', priceMinor });
  });

  it('is not charged when the parent taps and then backs out', async () => {
    await server.moveClockTo('2027-03-13T11:55:00Z');
    await bodyOf(tapRenewNow());

    await server.moveClockBy({ minutes: 5 });

    expect(await netPaid(server)).toBe(bought.priceMinor);
  });

  it('makes one order however often "Renew now" is tapped', async () => {
    const [one, other] = await Promise.all([bodyOf(tapRenewNow()), bodyOf(tapRenewNow())]);

    expect(one.orderId).toBe(other.orderId);
  });

  it('needs no second tap once it has been paid', async () => {
    await renewNow();

    await server.moveClockBy({ days: 7 });

    expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-15', '2027-03-22']);
  });
});

describe('a period with no school day left', () => {
  let holiday;

  const removeHoliday = () => bodyOf(parent.delete(`/days-off/${holiday.id}`));

  beforeEach(async () => {
    holiday = await takeDaysOff(family, '2027-03-15', '2027-03-24');
    await server.moveClockTo(FRIDAY_NOON);
  });

  it('is not bought, and the schedule resumes with the next', async () => {
    await server.moveClockBy({ days: 7 });
    await server.moveClockBy({ days: 7 });

    expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-29']);
  });

  it("is left out of the package's next renewal", async () => {
    expect(await readPackage(parent, bought)).toMatchObject({
      nextRenewal: { startDate: '2027-03-29', chargeAt: '2027-03-26T12:00:00.000Z' },
      renewalProblem: null,
    });
  });

  it('is offered, not charged for, when its days off are removed', async () => {
    expect((await removeHoliday()).renewablePackageIds).toEqual([bought.id]);

    expect(await netPaid(server)).toBe(bought.priceMinor);
    expect(await problem()).toMatchObject({ kind: 'skipped', startDate: '2027-03-15' });
  });

  it('is bought by "Renew now", and renewal carries on after it', async () => {
    await removeHoliday();
    await renewNow();

    await server.moveClockBy({ days: 7 });

    expect(await startDatesOf(parent)).toEqual(['2027-03-08', '2027-03-15', '2027-03-22']);
  });
});
