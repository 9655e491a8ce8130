import { type DriverStep, type Offer, type RideDetail, STEP_PATHS } from '@homebell/domain';
import { http } from '../connection/http.ts';

/** Each of these writes is harmless when it is sent again. */
export const dispatchApi = {
  offers: () => http.getAll<Offer>('/driver/offers'),
  accept: (rideId: string) => http.post<RideDetail>(`/rides/${rideId}/accept`),
  decline: (rideId: string) => http.post(`/rides/${rideId}/decline`),
  handBack: (rideId: string) => http.post(`/rides/${rideId}/hand-back`),
  takeStep: ({ rideId, kind, ...tap }: DriverStep & { rideId: string }) =>
    http.post<RideDetail>(`/rides/${rideId}/${STEP_PATHS[kind]}`, tap),
  sayRunningLate: (rideId: string) => http.post<RideDetail>(`/rides/${rideId}/running-late`),
};
