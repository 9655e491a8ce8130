import type { LatLng } from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { areaApi } from './area.api.ts';

const AREA_FRESH_MS = 60 * 60 * 1000;

export const useServiceInfo = () =>
  useQuery({ queryKey: ['service'], queryFn: areaApi.serviceInfo, staleTime: AREA_FRESH_MS });

export function useRoadRoute(through: LatLng[]) {
  const points = through.map(({ lat, lng }) => ({ lat, lng }));
  return useQuery({
    queryKey: ['route', points],
    queryFn: () => areaApi.route(points),
    enabled: points.length >= 2,
    staleTime: AREA_FRESH_MS,
  });
}
