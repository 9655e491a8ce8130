import { serverNow } from '@homebell/client';
import { haptics } from '@homebell/ui';
import { newId, useAppNavigation, useArea } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { reportSos } from './sos-outbox.ts';
import { useDial } from './use-dial.ts';

/** The call waits for neither the network nor a position. */
export function useRaiseSos(rideId?: string): () => void {
  const navigation = useAppNavigation();
  const { location } = useDevice();
  const { emergencyPhone } = useArea();
  const dial = useDial();

  return () => {
    const id = newId();
    void reportSos({ id, rideId, at: serverNow().toISOString() }, location);
    dial(emergencyPhone);
    haptics.warn();
    navigation.navigate('Sos', { rideId, sosId: id });
  };
}
