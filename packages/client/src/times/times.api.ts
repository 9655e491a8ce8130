import type {
  Package,
  RideDetail,
  RideMove,
  RideTiming,
  TimesChange,
  TimesPreview,
  TimingRequest,
} from '@homebell/domain';
import { http } from '../connection/http.ts';

export const timesApi = {
  timing: (request: TimingRequest) => http.post<RideTiming>('/rides/timing', request),
  moveRide: ({ id, ...move }: RideMove & { id: string }) =>
    http.post<RideDetail>(`/rides/${id}/reschedule`, move),
  preview: (packageId: string, change: TimesChange) =>
    http.post<TimesPreview>(`/packages/${packageId}/times/preview`, change),
  change: ({ packageId, ...change }: TimesChange & { packageId: string }) =>
    http.put<Package>(`/packages/${packageId}/times`, change),
};
