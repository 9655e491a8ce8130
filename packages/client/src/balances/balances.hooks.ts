import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { balancesApi } from './balances.api.ts';

export const useOwnBalance = () =>
  useQuery({ queryKey: ['payments', 'balance'], queryFn: balancesApi.own });

export const useBalance = (parentId: string) =>
  useQuery({
    queryKey: ['support', 'payments', 'balance', parentId],
    queryFn: () => balancesApi.read(parentId),
  });

export const useRecordTransfer = () => useWrite(balancesApi.record, ['support']);
