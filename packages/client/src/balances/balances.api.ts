import type { Balance, TransferInput } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const balancesApi = {
  read: (parentId: string) => http.get<Balance>(`/support/balances/${parentId}`),
  record: ({ parentId, ...transfer }: TransferInput & { parentId: string }) =>
    http.post<Balance>(`/support/balances/${parentId}/transfers`, transfer),
};
