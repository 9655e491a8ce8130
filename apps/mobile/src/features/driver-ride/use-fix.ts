import { useEffect, useState } from 'react';
import { useNow } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import type { Fix } from '../../device/device.types.ts';
import { useLocationPermission } from '../streaming/use-location-permission.ts';

/** A step is judged on this position, so one from before the phone was locked won't do. */
const STALE_AFTER_MS = 30_000;
const AGE_TICK_MS = 5000;

/** Where this phone is now. */
export function useFix(): Fix | null {
  const { location } = useDevice();
  const { checkedAtMs } = useLocationPermission();
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => location.watch(setFix), [location, checkedAtMs]);
  useNow(AGE_TICK_MS);
  return fix && Date.now() - fix.takenAtMs <= STALE_AFTER_MS ? fix : null;
}
