import { screen } from '@testing-library/react-native';
import { renderScreen, tap } from '../../../../../test/phone/index.ts';
import { aCost, aPackage, familyApi } from './package.fixtures.ts';
import { PackageScreen } from './package.screen.tsx';

const WITH_A_CREDIT = aPackage({ ridesBooked: 5, credits: 1 });
const ENDED = aPackage({ status: 'expired', renews: false });

const STATEMENT = {
  priceMinor: 4320,
  completedMinor: 0,
  bookedMinor: 2880,
  lateFeesMinor: 144,
  unusedMinor: 1296,
  refundedMinor: 0,
  lines: [
    { type: 'schoolAm', time: '07:30', outcome: 'lateFee', reason: 'childAbsent', costMinor: 144 },
    { type: 'schoolPm', time: '15:00', outcome: 'credit', reason: 'noDriver', costMinor: 0 },
  ].map((line) => ({ ...line, rideId: line.type, date: '2027-03-15', isMakeUp: false })),
};

const open = (bought = aPackage(), api?, now?) =>
  renderScreen(PackageScreen, {
    now,
    params: { packageId: 'package-1' },
    api: { ...familyApi(bought), 'GET /packages/package-1/statement': STATEMENT, ...api },
  });

it('the next renewal shows with its date and price', async () => {
  await open();

  expect(screen.getByText('Renews on Fri 19 Mar for £43.20')).toBeOnTheScreen();
});

it('a package names the school that it goes to', async () => {
  await open();

  expect(await screen.findByText('Oakfield Primary')).toBeOnTheScreen();
});

it('one tap turns renewal off', async () => {
  const { server } = await open();

  await tap(/Renew automatically/, 'switch');

  expect(server.sent('PUT /packages/package-1/renewal')).toEqual([{ renews: false }]);
});

it('a declined renewal can be paid for now', async () => {
  const renewalProblem = { ...aPackage().nextRenewal, kind: 'declined', declineReason: null };
  const { currentRoute } = await open(aPackage({ renewalProblem }), {
    'POST /packages/package-1/renew': aPackage({ orderId: 'order-2' }),
  });

  await tap('Renew now for £43.20');

  expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-2' } });
});

it.each([
  ['07:30', /To school · Ari didn't come to the car · Late fee£1\.44/],
  ['15:00', /Back home · No driver was foundCredit/],
])('the statement says what happened to the %s ride, and why', async (time, story) => {
  await open();

  expect(await screen.findByRole('button', { name: `Mon 15 Mar at ${time}` })).toHaveTextContent(
    story,
  );
});

it("an ended package's statement promises no credit", async () => {
  await open(ENDED);

  expect(await screen.findByRole('button', { name: 'Mon 15 Mar at 15:00' })).toHaveTextContent(
    /No driver was found£0\.00/,
  );
});

it('an ended package leads to a new one for the same child', async () => {
  const { currentRoute } = await open(ENDED);

  await tap('Set up a new package');

  expect(currentRoute()).toEqual({ name: 'PackageSetup', params: { childId: 'child-1' } });
});

it('a credit leads to a make-up ride', async () => {
  const { currentRoute } = await open(WITH_A_CREDIT);

  await tap('Book a make-up ride');

  expect(currentRoute()).toEqual({ name: 'MakeUpRide', params: { packageId: 'package-1' } });
});

it("no make-up ride is offered after the package's last possible pickup", async () => {
  await open(WITH_A_CREDIT, {}, '2027-03-21T20:31:00Z');

  expect(screen.queryByRole('button', { name: 'Book a make-up ride' })).toBeNull();
});

describe('cancelling', () => {
  const cost = {
    'GET /packages/package-1/cancellation': aCost({ feeMinor: 144, refundMinor: 4176 }),
  };

  it('shows the fee and the refund first', async () => {
    await open(aPackage(), cost);

    await tap('Cancel package');

    expect(screen.getByText('A late fee of £1.44, and you get £41.76 back')).toBeOnTheScreen();
  });

  it('agrees to that fee alone', async () => {
    const { server } = await open(aPackage(), cost);
    await tap('Cancel package');

    await tap('Cancel the package');

    expect(server.sent('POST /packages/package-1/cancel')).toEqual([{ expectedFeeMinor: 144 }]);
  });
});
