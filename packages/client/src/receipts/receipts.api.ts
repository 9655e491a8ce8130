import type { Receipt } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const receiptsApi = {
  read: (paymentId: string) => http.get<Receipt>(`/payments/${paymentId}/receipt`),
  pdfPath: (paymentId: string) => `/payments/${paymentId}/receipt.pdf`,
};
