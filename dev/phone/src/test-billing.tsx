import { type Billing, type BillingQuote, formatMoney } from '@homebell/domain';
import { balanceBilling } from '@homebell/mobile/device/balance-billing.ts';
import { createPrompt, type PromptProps } from '@homebell/mobile/device/prompt.tsx';
import { BottomSheet, Button, FactRow, ListRow, Row, SheetRows } from '@homebell/ui';
import { devApi } from './dev.api.ts';

function Sheet({ request, answer }: PromptProps<BillingQuote, 'approved'>) {
  const decline = () => answer(null);
  return (
    <BottomSheet visible title="Test payment" onClose={decline}>
      <SheetRows>
        <ListRow icon="credit-card-outline" title="Test card" subtitle="No money moves." />
      </SheetRows>
      <FactRow
        total
        label="To Homebell"
        value={formatMoney(request.amountMinor, request.currency)}
      />
      <Row>
        <Button grow kind="tinted" label="Decline" onPress={decline} />
        <Button grow label="Approve" onPress={() => answer('approved')} />
      </Row>
    </BottomSheet>
  );
}

const [askToPay, PaymentSheet] = createPrompt(Sheet);
export { PaymentSheet };

export const testBilling: Billing = {
  ...balanceBilling,
  async purchase(orderId) {
    const answer = await askToPay(await testBilling.quote(orderId));
    return devApi.purchase(orderId, answer === 'approved');
  },
};
