import type { SharedRide, ShareLink } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const sharesApi = {
  list: (rideId: string) => http.getAll<ShareLink>(`/rides/${rideId}/shares`),
  create: (rideId: string) => http.post<ShareLink>(`/rides/${rideId}/shares`),
  revoke: (id: string) => http.delete(`/shares/${id}`),
  view: (token: string) => http.get<SharedRide>(`/shared-rides/${encodeURIComponent(token)}`),
};
