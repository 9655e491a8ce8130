import { act, screen } from '@testing-library/react-native';
import {
  aChild,
  aPayment,
  fakeDevice,
  listOf,
  renderScreen,
  SCHOOL,
  tap,
} from '../../../../../test/phone/index.ts';
import { PaymentScreen } from '../checkout/payment.screen.tsx';
import { aPackage, NOA, pick } from '../packages/package.fixtures.ts';
import { open, openAtTimes, order } from './package-setup.fixtures.ts';

async function payFor({ id: packageId }) {
  const device = fakeDevice();
  device.billing.quote.mockResolvedValue({ amountMinor: 4320, currency: 'GBP' });
  const { unmount } = await renderScreen(PaymentScreen, {
    device,
    params: { orderId: 'order-1' },
    api: {
      'GET /payments/order-1': aPayment({ packageId }),
      [`GET /packages/${packageId}`]: aPackage(),
      'POST /payments/confirm': aPayment({ packageId, status: 'paid' }),
    },
  });
  await tap('Pay £43.20');
  unmount();
}

describe('after an order has reached Payment', () => {
  async function orderAt0805() {
    const opened = await openAtTimes({
      'GET /children': listOf(aChild({ schoolPlaceId: SCHOOL.id }), NOA),
    });
    const { server, device } = opened;
    const unpaid = ({ id }) => aPackage({ id, status: 'pendingPayment' });
    server.reply({ 'GET /packages': () => listOf(...server.sent('POST /packages').map(unpaid)) });
    await pick(device, 'To school: pick up at 07:30', '08:05');
    return { ...opened, first: unpaid(await order(server)) };
  }

  it('going back to change it replaces it', async () => {
    const { server, navigation, first } = await orderAt0805();
    act(() => navigation.goBack());
    act(() => navigation.goBack());

    await tap('Monthly', 'radio');
    await order(server);

    expect(server.sent(`DELETE /packages/${first.id}`)).toHaveLength(1);
  });

  it('changing it on a later visit replaces it too', async () => {
    const { unmount, first } = await orderAt0805();
    unmount();
    const { server } = await openAtTimes({ 'GET /packages': listOf(first) });

    await tap('Monthly', 'radio');
    await order(server);

    expect(server.sent(`DELETE /packages/${first.id}`)).toHaveLength(1);
  });

  it('ordering for a sibling leaves it waiting', async () => {
    const { unmount, first } = await orderAt0805();
    unmount();
    const { server } = await open({
      'GET /children': listOf(aChild(), NOA),
      'GET /packages': listOf(first),
    });
    await tap('Noa', 'radio');
    await tap('Continue');

    await order(server);

    expect(server.sent(`DELETE /packages/${first.id}`)).toEqual([]);
  });

  it('what was entered outlives an order that was never paid for', async () => {
    const { unmount } = await orderAt0805();
    unmount();

    await openAtTimes();

    expect(screen.getByRole('button', { name: 'To school: pick up at 08:05' })).toBeOnTheScreen();
  });

  it('paying for it leaves the next form blank', async () => {
    const { unmount, first } = await orderAt0805();
    unmount();
    await payFor(first);

    await openAtTimes();

    expect(screen.getByRole('button', { name: 'To school: pick up at 07:30' })).toBeOnTheScreen();
  });
});
