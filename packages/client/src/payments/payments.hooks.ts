import { useQuery } from '@tanstack/react-query';
import { usePagedList } from '../queries/query.hooks.ts';
import { paymentsApi } from './payments.api.ts';

export const usePaymentHistory = () => usePagedList(['payments', 'list'], paymentsApi.page);

export const usePayment = (id: string) =>
  useQuery({ queryKey: ['payments', id], queryFn: () => paymentsApi.read(id) });
