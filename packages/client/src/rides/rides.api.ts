import type {
  CancellationConsent,
  CancellationCost,
  Page,
  QuickRideInput,
  QuickRideQuote,
  Ride,
  RideDetail,
  RideFilter,
} from '@homebell/domain';
import { http } from '../connection/http.ts';

export const ridesApi = {
  list: (filter: RideFilter) => http.getAll<Ride>('/rides', filter),
  page: (filter: RideFilter) => http.get<Page<Ride>>('/rides', filter),
  read: (id: string) => http.get<RideDetail>(`/rides/${id}`),
  quote: (input: QuickRideInput) => http.post<QuickRideQuote>('/rides/quote', input),
  order: (input: QuickRideInput) => http.post<RideDetail>('/rides', input),
  cancellationCost: (id: string) => http.get<CancellationCost>(`/rides/${id}/cancellation`),
  cancel: ({ id, ...consent }: CancellationConsent & { id: string }) =>
    http.post<RideDetail>(`/rides/${id}/cancel`, consent),
};
