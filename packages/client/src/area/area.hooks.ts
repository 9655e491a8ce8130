import type { LatLng } from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { areaApi } from './area.api.ts';

const AREA_FRESH_MS = 60 * 60 * 1000;

export const useServiceInfo = () =>
  useQuery({ queryKey: ['service'], queryFn: areaApi.serviceInfo, staleTime: AREA_FRESH_MS });

/** Give `heading` when the first point is a car on the road, as −1 if it isn't known. */
export function useRoadRoute(through: LatLng[], heading?: number) {
  const points = through.map(({ lat, lng }) => ({ lat, lng }));
  return useQuery({
    queryKey: ['route', points, heading],
    queryFn: () => areaApi.route({ points, heading }),
    enabled: points.length >= 2,
    staleTime: AREA_FRESH_MS,
  });
}
