import { http, paymentsApi } from '@homebell/client';
import type { Billing, Purchase } from '@homebell/domain';

/** Pays from the family's prepaid balance, which the server holds. */
export const balanceBilling: Billing = {
  async quote(orderId) {
    const { amountMinor, currency } = await paymentsApi.read(orderId);
    return { amountMinor, currency };
  },
  purchase: (orderId) => http.post<Purchase>('/balance/purchases', { orderId }),
};
