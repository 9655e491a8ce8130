import { useRides } from '@homebell/client';
import { isLiveStatus } from '@homebell/domain';
import { haptics, useToast } from '@homebell/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetries } from '../../common/queries/use-retries.ts';
import { queryClient } from '../../common/session/session.ts';
import { useDevice } from '../../device/device.context.tsx';
import type { LocationStream } from '../../device/device.types.ts';
import {
  isPhoneSilent,
  sharePositionFor,
  stopSharingFor,
  useIsOnRide,
  usePingOutbox,
} from './ping-outbox.ts';
import { isWaiting, useStepLog, useWithOwnSteps } from './step-log.ts';
import { sendWhatWaits, startStream, stopStreamIfIdle } from './streaming.ts';
import { useLocationPermission } from './use-location-permission.ts';

const RESTART_EVERY_MS = 15_000;

/** A family's details and the ways to its doors stay on the phone only while its ride is open. */
function forgetAllBut(openIds: unknown[]): void {
  const { rideId } = usePingOutbox.getState();
  if (rideId && !openIds.includes(rideId)) stopSharingFor(rideId);

  queryClient.removeQueries({
    queryKey: ['rides'],
    type: 'inactive',
    predicate: ({ queryKey: [, id] }) => !openIds.includes(id),
  });
  if (openIds.length === 0) queryClient.removeQueries({ queryKey: ['route'], type: 'inactive' });
}

/** Shares the position for whichever ride is under way. Only a fresh list can end that. */
function useFollowRides(): void {
  const { data: rides, isSuccess, isFetchedAfterMount, isFetching } = useRides({ phase: 'open' });
  const withOwnSteps = useWithOwnSteps();
  const liveId = rides?.map(withOwnSteps).find(({ status }) => isLiveStatus(status))?.id;
  const isFresh = isSuccess && isFetchedAfterMount && !isFetching;

  useEffect(() => {
    if (liveId) sharePositionFor(liveId);
  }, [liveId]);

  useEffect(() => {
    if (isFresh) forgetAllBut(rides.map(({ id }) => id));
  }, [isFresh, rides]);
}

/**
 * Android leaves a stream dead that was started with location switched off, and says nothing when
 * it is switched on again, so a silent one is restarted. Gives the function that stops the restarts.
 */
function keepStreaming(stream: LocationStream): () => void {
  // A stream that fails to start gives no fixes, which `LocationAlarm` reports.
  const start = () => void startStream(stream).catch(() => undefined);

  start();
  const timer = setInterval(() => {
    if (isPhoneSilent()) start();
  }, RESTART_EVERY_MS);
  return () => clearInterval(timer);
}

/** Keeps the location stream running for as long as it is needed, whichever screen is open. */
export function StreamKeeper() {
  const { t } = useTranslation();
  const toast = useToast();
  const { locationStream } = useDevice();
  const { isMissing, checkedAtMs } = useLocationPermission();
  const isOnRide = useIsOnRide();
  const hasPings = usePingOutbox(({ unsent }) => unsent.length > 0);
  const hasUnsent = useStepLog(({ log }) => log.some(isWaiting)) || hasPings;
  const isNeeded = isOnRide || hasUnsent;

  useFollowRides();
  useRetries(sendWhatWaits, hasUnsent);

  useEffect(() => {
    if (isNeeded) return keepStreaming(locationStream);
    void stopStreamIfIdle(locationStream);
  }, [locationStream, isNeeded, checkedAtMs]);

  const isCutOff = isOnRide && isMissing;
  useEffect(() => {
    if (!isCutOff) return;
    haptics.warn();
    toast(t('streaming.alarm.title'));
  }, [isCutOff, t, toast]);

  return null;
}
