import type { Page, RideSos, SosEvent, SosInput } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const sosApi = {
  raise: (input: SosInput) => http.post<SosEvent>('/sos', input),
  read: (id: string) => http.get<SosEvent>(`/sos/${id}`),
  unresolvedOn: (rideId: string) => http.get<Page<RideSos>>(`/rides/${rideId}/sos`),
};
