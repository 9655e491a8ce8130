import { sendPings, serverNow, trackingApi, RequestError } from '@homebell/client';
import { MAX_PINGS_PER_REQUEST, type Ping, PING_INTERVAL_SECONDS } from '@homebell/domain';
import { focusManager } from '@tanstack/react-query';
import { secondsToMilliseconds, subMilliseconds } from 'date-fns';
import { createUserStore } from '../../common/session/user-store.ts';
import type { Fix } from '../../device/device.types.ts';
import { oneRunAtATime } from './one-run-at-a-time.ts';
import { refreshRides } from './step-log.ts';

export const PING_INTERVAL_MS = secondsToMilliseconds(PING_INTERVAL_SECONDS);

/** Three hours of them. Beyond that the oldest go. */
const MAX_UNSENT_PINGS = 2160;

/** Half the time after which the family is told that the signal is lost. */
const SILENT_AFTER_MS = 30_000;

/** The ride has gone to another driver, or has ended. */
const RIDE_IS_OVER_STATUSES = [404, 409];

interface UnsentPing {
  rideId: string;
  ping: Ping;
}

interface PingOutbox {
  /** The ride that this phone's position is shared for. */
  rideId: string | null;
  /** When the phone last gave a position, by its own clock. */
  heardAtMs: number;
  /** Time is cut into slots of one ping interval, and the first fix in each is sent. */
  lastSlot: number | null;
  unsent: UnsentPing[];
}

export const usePingOutbox = createUserStore<PingOutbox>('pings', {
  rideId: null,
  heardAtMs: 0,
  lastSlot: null,
  unsent: [],
});

export const useIsOnRide = () => usePingOutbox(({ rideId }) => rideId !== null);

export const isPhoneSilent = () =>
  Date.now() - usePingOutbox.getState().heardAtMs > SILENT_AFTER_MS;

export function sharePositionFor(rideId: string): void {
  void usePingOutbox.setState({ rideId, heardAtMs: Date.now() });
}

export function stopSharingFor(rideId: string): void {
  if (usePingOutbox.getState().rideId === rideId) void usePingOutbox.setState({ rideId: null });
}

const slotOf = ({ takenAtMs }: Fix) => Math.floor(takenAtMs / PING_INTERVAL_MS);

function toPing({ takenAtMs, ...reading }: Fix): Ping {
  return { ...reading, at: subMilliseconds(serverNow(), Date.now() - takenAtMs).toISOString() };
}

/** Stores the fixes that are due as the ride's pings, and says whether a new slot has begun. */
export function keepDueFixes(fixes: Fix[]): boolean {
  const { rideId, lastSlot, unsent } = usePingOutbox.getState();
  const slots = [lastSlot, ...fixes.map(slotOf)];
  const due = fixes.filter((fix, index) => slotOf(fix) !== slots[index]);
  if (due.length === 0) return false;

  const pings = rideId ? due.map((fix) => ({ rideId, ping: toPing(fix) })) : [];
  void usePingOutbox.setState({
    heardAtMs: Date.now(),
    lastSlot: slots.at(-1),
    unsent: [...unsent, ...pings].slice(-MAX_UNSENT_PINGS),
  });
  return true;
}

function oldestBatch() {
  const { unsent } = usePingOutbox.getState();
  const rideId = unsent[0]?.rideId;
  if (!rideId) return null;
  const ofRide = unsent.filter((each) => each.rideId === rideId).slice(0, MAX_PINGS_PER_REQUEST);
  return { rideId, pings: ofRide.map(({ ping }) => ping) };
}

function forget(pings: Ping[]): void {
  const done = new Set(pings);
  void usePingOutbox.setState(({ unsent }) => ({
    unsent: unsent.filter(({ ping }) => !done.has(ping)),
  }));
}

export const sendWaitingPings = oneRunAtATime(async () => {
  for (let batch = oldestBatch(); batch; batch = oldestBatch()) {
    const send = focusManager.isFocused() ? sendPings : trackingApi.postPings;
    try {
      await send(batch.rideId, batch.pings);
    } catch (error) {
      if (!RequestError.isRefusal(error)) return;
      if (RIDE_IS_OVER_STATUSES.includes(error.status)) {
        stopSharingFor(batch.rideId);
        refreshRides();
      }
    }
    forget(batch.pings);
  }
});
