import { accountApi, useWrite } from '@homebell/client';
import { useDevice } from '../../device/device.context.tsx';
import { endSession } from './session.ts';

/** The server must hear of it, or it would go on pushing a child's whereabouts to this phone. */
export function useSignOut(beforeLeaving?: () => Promise<unknown>) {
  const device = useDevice();
  return useWrite(async () => {
    await beforeLeaving?.();
    await accountApi.signOut();
    await endSession(device);
  }, []);
}
