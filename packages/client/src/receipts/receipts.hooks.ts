import { useQuery } from '@tanstack/react-query';
import { receiptsApi } from './receipts.api.ts';

export const useReceipt = (paymentId: string) =>
  useQuery({
    queryKey: ['payments', paymentId, 'receipt'],
    queryFn: () => receiptsApi.read(paymentId),
  });
