import type { Balance, OwnBalance, TransferInput } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const balancesApi = {
  own: () => http.get<OwnBalance>('/balance'),
  read: (parentId: string) => http.get<Balance>(`/support/balances/${parentId}`),
  record: ({ parentId, ...transfer }: TransferInput & { parentId: string }) =>
    http.post<Balance>(`/support/balances/${parentId}/transfers`, transfer),
};
