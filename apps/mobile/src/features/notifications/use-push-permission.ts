import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../device/device.context.tsx';

const queryKey = ['pushPermission'];

/** Read again whenever the app returns to the front, as the user may have been to Settings. */
export function usePushPermission() {
  const { push, openSettings } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => push.permission(),
    staleTime: 0,
    gcTime: 0,
  });

  async function ask() {
    if (permission === 'denied') await openSettings();
    else queryClient.setQueryData(queryKey, await push.request());
  }
  return { permission, ask: () => void ask() };
}
