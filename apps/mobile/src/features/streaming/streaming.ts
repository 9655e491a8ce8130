import type { DriverStep } from '@homebell/domain';
import { t } from 'i18next';
import { userStoresRestored } from '../../common/session/user-store.ts';
import type { Fix, LocationStream } from '../../device/device.types.ts';
import { sendWaitingSos } from '../sos/sos-outbox.ts';
import {
  keepDueFixes,
  sendWaitingPings,
  sharePositionFor,
  stopSharingFor,
  usePingOutbox,
} from './ping-outbox.ts';
import { firstWaitingStep, keepStep, sendStart, sendWaitingSteps } from './step-log.ts';

let isStartingRide = false;

/** Steps go first. Until it has the pickup, the server would take the car to be leaving the child. */
export async function sendWhatWaits(): Promise<void> {
  await sendWaitingSteps();
  if (!firstWaitingStep()) await sendWaitingPings();
}

export function startStream(stream: LocationStream): Promise<void> {
  return stream.start({ title: t('streaming.notice.title'), body: t('streaming.notice.body') });
}

/** Only the stream wakes a locked phone, so it runs on, sharing nothing, until all has been sent. */
export async function stopStreamIfIdle(stream: LocationStream): Promise<void> {
  const { rideId, unsent } = usePingOutbox.getState();
  if (isStartingRide || rideId || unsent.length > 0 || firstWaitingStep()) return;
  // A stream that fails to stop gives another fix, which tries again.
  await stream.stop().catch(() => undefined);
}

/** The location task's work. It needs no screen: all that it knows comes from storage. */
export async function reportFixes(stream: LocationStream, fixes: Fix[]): Promise<void> {
  await userStoresRestored();
  if (keepDueFixes(fixes)) {
    // Behind the emergency call, only this task still runs.
    sendWaitingSos();
    await sendWhatWaits();
  }
  await stopStreamIfIdle(stream);
}

/** The stream starts first: it needs the app in front, and the phone may be locked by the reply. */
export async function startRide(stream: LocationStream, rideId: string, step: DriverStep) {
  isStartingRide = true;
  try {
    await startStream(stream);
    await sendWaitingSteps();
    await sendStart(rideId, step);
    sharePositionFor(rideId);
  } finally {
    isStartingRide = false;
  }
}

/** Any step after Start. It counts from now, whenever it reaches the server. */
export function takeStep(rideId: string, step: DriverStep): void {
  keepStep(rideId, step);
  if (step.kind === 'dropOff' || step.kind === 'childAbsent') stopSharingFor(rideId);
  void sendWhatWaits();
}
