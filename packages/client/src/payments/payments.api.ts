import type { ListedPayment, Page, Payment, PaymentConfirmation } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const paymentsApi = {
  page: (cursor?: string) => http.get<Page<ListedPayment>>('/payments', { cursor }),
  read: (id: string) => http.get<Payment>(`/payments/${id}`),
  confirm: (input: PaymentConfirmation) => http.post<Payment>('/payments/confirm', input),
};
