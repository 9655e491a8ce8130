import type { DriverStep, Offer, RideDetail, StepKind } from '@homebell/domain';
import { http } from '../connection/http.ts';

const STEP_PATHS: Record<StepKind, string> = {
  start: 'start',
  arrive: 'arrive',
  pickUp: 'pick-up',
  stopDone: 'stop-done',
  dropOff: 'drop-off',
  childAbsent: 'child-absent',
};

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
