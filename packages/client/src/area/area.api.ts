import type { RouteRequest, RouteSummary, ServiceInfo } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const areaApi = {
  serviceInfo: () => http.get<ServiceInfo>('/service'),
  route: (request: RouteRequest) => http.post<RouteSummary>('/route', request),
};
