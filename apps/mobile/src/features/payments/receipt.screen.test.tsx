import { RequestError } from '@homebell/client';
import { screen } from '@testing-library/react-native';
import { renderScreen, tap } from '../../../../../test/phone/index.ts';
import { ReceiptScreen } from './receipt.screen.tsx';

const line = (label, amountMinor) => ({ label, amountMinor, detail: '15 Mar 2027 at 07:00' });

const RECEIPT = {
  receiptNo: 'HB-0000012',
  currency: 'INR',
  facts: [{ label: 'Child', value: '<b>Ari</b>' }],
  lines: [line('Quick ride, 3.2 km', 720), line('Refund for the cancelled ride', -576)],
  totalMinor: 144,
  lateFees: [line('Late cancellation', 144)],
};

const open = () =>
  renderScreen(ReceiptScreen, {
    params: { paymentId: 'order-1' },
    api: { 'GET /payments/order-1/receipt': RECEIPT },
  });

it.each(['HB-0000012', '<b>Ari</b>', '-₹5.76', 'Late cancellation'])(
  'it shows %s',
  async (text) => {
    await open();

    expect(screen.getByText(text)).toBeVisible();
  },
);

it('the PDF is shared under its number', async () => {
  const { device } = await open();

  await tap('Share PDF');

  expect(device.share.pdf).toHaveBeenCalledWith({
    path: '/payments/order-1/receipt.pdf',
    fileName: 'HB-0000012.pdf',
  });
});

it("a PDF that can't be fetched offers Retry", async () => {
  const { device } = await open();
  device.share.pdf.mockRejectedValue(new RequestError());

  await tap('Share PDF');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
