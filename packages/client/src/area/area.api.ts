import type { LatLng, RouteSummary, ServiceInfo } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const areaApi = {
  serviceInfo: () => http.get<ServiceInfo>('/service'),
  route: (points: LatLng[]) => http.post<RouteSummary>('/route', { points }),
};
