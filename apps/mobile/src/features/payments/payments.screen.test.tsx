import { screen } from '@testing-library/react-native';
import { aChild, aPayment, listOf, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { PaymentsScreen } from './payments.screen.tsx';

const PAID = aPayment({ status: 'paid', receiptNo: 'HB-0000001' });

const open = (payments, balanceMinor = null) =>
  renderScreen(PaymentsScreen, {
    api: {
      'GET /children': listOf(aChild()),
      'GET /payments': listOf(...payments),
      'GET /balance': { balanceMinor },
    },
  });

it('a payment opens its receipt', async () => {
  const { currentRoute } = await open([PAID]);

  await tap(/Weekly school package/);

  expect(currentRoute()).toEqual({ name: 'Receipt', params: { paymentId: 'order-1' } });
});

it('a payment says which child it was for', async () => {
  await open([{ ...PAID, childId: aChild().id }]);

  expect(await screen.findByText(/^Ari · /)).toBeVisible();
});

it('an unpaid order opens Payment', async () => {
  const { currentRoute } = await open([aPayment()]);

  await tap(/Not paid yet/);

  expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-1' } });
});

it('a partial refund shows its amount', async () => {
  await open([{ ...PAID, refundedMinor: 720 }]);

  expect(screen.getByText('£7.20 refunded')).toBeVisible();
});

it('a balance that has run out is still shown', async () => {
  await open([], 0);

  expect(screen.getByText('£0.00')).toBeVisible();
});

it('a parent who has never had a balance is shown none', async () => {
  await open([PAID]);

  expect(screen.queryByText('Your Homebell balance')).toBeNull();
});
