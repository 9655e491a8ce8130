import { paymentsApi, RequestError, useWrite } from '@homebell/client';
import type { Payment, PaymentConfirmation } from '@homebell/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createUserStore } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { dropSetupDraft } from '../package-setup/setup-draft.ts';

/** Purchases that have taken money, and that the server hasn't answered for yet. */
export const useUnconfirmed = createUserStore<{ purchases: PaymentConfirmation[] }>('purchases', {
  purchases: [],
});

const unconfirmedPurchases = () => useUnconfirmed.getState().purchases;

async function keep(purchase: PaymentConfirmation): Promise<void> {
  await useUnconfirmed.setState({ purchases: [...unconfirmedPurchases(), purchase] });
}

async function forget({ providerRef }: PaymentConfirmation): Promise<void> {
  const purchases = unconfirmedPurchases().filter((each) => each.providerRef !== providerRef);
  await useUnconfirmed.setState({ purchases });
}

async function confirm(purchase: PaymentConfirmation): Promise<Payment> {
  try {
    const payment = await paymentsApi.confirm(purchase);
    await forget(purchase);
    if (payment.packageId && payment.status !== 'failed') dropSetupDraft(payment.packageId);
    return payment;
  } catch (error) {
    if (RequestError.isRefusal(error)) await forget(purchase);
    throw error;
  }
}

export const useConfirmPurchase = () => useWrite(confirm, ['payments', 'packages', 'rides']);

/** Pays for an order. Trying again confirms a purchase that was already made, and makes no other. */
export function usePayOrder(orderId: string) {
  const { billing } = useDevice();
  const confirmation = useConfirmPurchase();
  const made = useUnconfirmed(({ purchases }) => purchases.find((one) => one.orderId === orderId));

  async function purchase(): Promise<PaymentConfirmation> {
    const { status, providerRef } = await billing.purchase(orderId);
    if (status === 'paid') await keep({ orderId, providerRef });
    return { orderId, providerRef };
  }

  const paying = useMutation({
    mutationFn: async () => confirmation.mutateAsync(made ?? (await purchase())),
  });
  return { ...paying, awaitsConfirmation: made !== undefined };
}

export type Paying = ReturnType<typeof usePayOrder>;

/** What the payment sheet will ask for. */
export function useBillingQuote(orderId: string) {
  const { billing } = useDevice();
  return useQuery({
    queryKey: ['quote', 'billing', orderId],
    queryFn: () => billing.quote(orderId),
    gcTime: 0,
  });
}
