import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  aPayment,
  fakeDevice,
  PENDING,
  refusal,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { aPackage, familyApi, rideOn } from '../packages/package.fixtures.ts';
import { PaymentScreen } from './payment.screen.tsx';
import { PurchaseCourier } from './purchase-courier.tsx';

const CONFIRM = 'POST /payments/confirm';
const PURCHASE = { orderId: 'order-1', providerRef: 'ref-1' };
const PAID = aPayment({ status: 'paid', receiptNo: 'HB-0000042' });
const DECLINED = aPayment({ status: 'failed', declineReason: 'Your card was declined.' });
const TOO_LATE = refusal(409, 'orderExpired', 'This order had ended, so we have refunded it.');

function open(api?) {
  const device = fakeDevice();
  device.billing.quote.mockResolvedValue({ amountMinor: 4320, currency: 'GBP' });
  return renderScreen(PaymentScreen, {
    device,
    params: { orderId: 'order-1' },
    api: {
      ...familyApi(aPackage({ status: 'pendingPayment', startDate: '2027-03-16' })),
      'GET /payments/order-1': aPayment(),
      [CONFIRM]: PAID,
      ...api,
    },
  });
}

async function pay(api?) {
  const opened = await open(api);
  await tap('Pay £43.20');
  return opened;
}

async function decline() {
  const opened = await open({ [CONFIRM]: DECLINED });
  opened.device.billing.purchase.mockResolvedValueOnce({ status: 'failed', providerRef: 'ref-0' });
  await tap('Pay £43.20');
  return opened;
}

const quickRideAt = (date, time) => ({
  'GET /payments/order-1': aPayment({ packageId: null, rideId: 'ride-1' }),
  'GET /rides/ride-1': rideOn(date, time, { type: 'quick', status: 'pendingPayment' }),
});

it.each([
  ['how the price adds up', '6 rides × £7.20'],
  ['the pickup times', '07:30 and 15:00'],
  ['that it renews', /^Renews every week/],
  ['how long the order is kept', /We keep this order until 07:15/],
])("a package's summary shows %s", async (_fact, text) => {
  await open();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("a renewal doesn't invite waiting until its period ends", async () => {
  await open({ 'GET /payments/order-1': aPayment({ expiresAt: '2027-03-23T00:00:00.000Z' }) });

  expect(screen.getByText('Nothing is booked until you pay.')).toBeOnTheScreen();
});

it("nothing can be paid for while its summary hasn't loaded", async () => {
  await open({ 'GET /packages/package-1': PENDING });

  await wait();

  expect(screen.getByRole('button', { name: 'Pay £43.20' })).toBeDisabled();
});

it('a payment that succeeds shows its receipt', async () => {
  await pay();

  expect(screen.getByText('HB-0000042')).toBeOnTheScreen();
});

it("a package's receipt leads to its first school day on Schedule", async () => {
  const { currentRoute } = await pay();

  await tap('Go to Schedule');

  expect(currentRoute()).toEqual({ name: 'Schedule', params: { date: '2027-03-17' } });
});

it('a quick ride for now leads to Searching', async () => {
  const { currentRoute } = await pay(quickRideAt('2027-03-15', '07:00'));

  await tap('Follow this ride');

  expect(currentRoute()).toEqual({ name: 'Searching', params: { rideId: 'ride-1' } });
});

it('a quick ride for later leads to its day on Schedule', async () => {
  const { currentRoute } = await pay(quickRideAt('2027-03-18', '16:00'));

  await tap('Go to Schedule');

  expect(currentRoute()).toEqual({ name: 'Schedule', params: { date: '2027-03-18' } });
});

it('a decline shows its reason', async () => {
  await decline();

  expect(screen.getByRole('alert')).toHaveTextContent(/Your card was declined\./);
});

it('Retry after a decline makes a new purchase', async () => {
  const { server } = await decline();

  await tap('Retry');

  expect(server.sent(CONFIRM).map(({ providerRef }) => providerRef)).toEqual(['ref-0', 'ref-1']);
});

it('Retry after a lost confirmation sends it again, and charges nothing more', async () => {
  const { server, device } = await pay({ [CONFIRM]: UNREACHABLE });

  await tap('Retry');

  expect(device.billing.purchase).toHaveBeenCalledTimes(1);
  expect(server.sent(CONFIRM)).toEqual([PURCHASE, PURCHASE]);
});

it('a purchase is on disk before its confirmation is sent', async () => {
  let stored;
  const confirm = async () => {
    stored = await AsyncStorage.getItem('purchases');
    return PAID;
  };

  await pay({ [CONFIRM]: confirm });

  expect(JSON.parse(stored).state.purchases).toEqual([PURCHASE]);
});

it("an order can't be paid for once its time is up", async () => {
  await open({ 'GET /payments/order-1': aPayment({ expiresAt: '2027-03-15T07:00:05.000Z' }) });

  await wait(11_000);

  expect(screen.getByRole('heading')).toHaveTextContent('This order has ended');
});

it("an order that was discarded on another phone can't be paid for", async () => {
  await open({ 'GET /packages/package-1': refusal(404, 'notFound', 'No such package.') });

  expect(await screen.findByText('This order has ended')).toBeOnTheScreen();
});

it('a payment that came too late says that it was refunded', async () => {
  await pay({ [CONFIRM]: TOO_LATE });

  expect(screen.getByText(/we have refunded your payment in full/)).toBeOnTheScreen();
});

describe('after the app was closed between purchase and confirmation', () => {
  async function relaunch(reply) {
    const { unmount } = await pay({ [CONFIRM]: PENDING });
    unmount();
    return renderScreen(PurchaseCourier, { api: { [CONFIRM]: reply } });
  }

  it('the purchase is confirmed once', async () => {
    const { server } = await relaunch(PAID);

    await wait(60_000);

    expect(server.sent(CONFIRM)).toEqual([PURCHASE]);
  });

  it("it is tried again while the server can't be reached", async () => {
    const { server } = await relaunch(UNREACHABLE);

    await wait(15_000);

    expect(server.sent(CONFIRM)).toEqual([PURCHASE, PURCHASE]);
  });

  it('a refusal is shown', async () => {
    await relaunch(TOO_LATE);

    expect(screen.getByText(/so we have refunded it/)).toBeOnTheScreen();
  });
});
