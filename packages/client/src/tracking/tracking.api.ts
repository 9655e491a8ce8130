import type { Ping, Trail } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const trackingApi = {
  postPings: (rideId: string, pings: Ping[]) => http.post(`/rides/${rideId}/pings`, { pings }),
  trail: (rideId: string) => http.get<Trail>(`/rides/${rideId}/trail`),
};
