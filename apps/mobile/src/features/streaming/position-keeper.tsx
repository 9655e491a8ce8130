import { driversApi, useDriver, useSetOnline } from '@homebell/client';
import { type LatLng, metresBetween } from '@homebell/domain';
import { useEffect } from 'react';
import { useIsOnline } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import type { Locator } from '../../device/device.types.ts';
import { useIsOnRide } from './ping-outbox.ts';
import { useLocationPermission } from './use-location-permission.ts';

const REFRESH_EVERY_MS = 20_000;
const LEAST_MOVE_METRES = 50;

/** Gives the function that stops it. */
function keepRefreshing(location: Locator): () => void {
  let sent: LatLng | undefined;

  async function refresh() {
    const fix = await location.current();
    if (!fix || (sent && metresBetween(sent, fix) < LEAST_MOVE_METRES)) return;
    await driversApi.refreshPosition(fix);
    sent = fix;
  }
  // After a failure, the next turn tries again.
  const takeTurn = () => void refresh().catch(() => undefined);

  takeTurn();
  const timer = setInterval(takeTurn, REFRESH_EVERY_MS);
  return () => clearInterval(timer);
}

/** Tells the search where an online driver is, and takes one who can't be tracked offline. */
export function PositionKeeper() {
  const { location } = useDevice();
  const { isMissing, checkedAtMs } = useLocationPermission();
  const { mutate: setOnline } = useSetOnline();
  const isConnected = useIsOnline();
  const takesOffers = !!useDriver().data?.online && isConnected;
  const isOnRide = useIsOnRide();

  useEffect(() => {
    if (takesOffers && isMissing) setOnline({ online: false });
  }, [takesOffers, isMissing, setOnline]);

  useEffect(() => {
    if (!takesOffers || isOnRide) return;
    return keepRefreshing(location);
  }, [takesOffers, isOnRide, location, checkedAtMs]);

  return null;
}
