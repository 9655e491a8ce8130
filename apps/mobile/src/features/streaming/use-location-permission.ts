import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/device.context.tsx';

/**
 * Whether the phone may share its position while locked. It is checked again each time that the app
 * comes to the front, so whatever depends on the phone's settings can restart with `checkedAtMs`.
 */
export function useLocationPermission() {
  const { location } = useDevice();
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.permission('always'),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  });
  return {
    permission: data,
    isMissing: data !== undefined && data !== 'granted',
    checkedAtMs: dataUpdatedAt,
    checkAgain: refetch,
  };
}
