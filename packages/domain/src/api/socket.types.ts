import type { Notification } from '../notifications/notification.types.ts';
import type { Ping, RideStatus } from '../rides/ride.types.ts';
import type { Instant } from '../time/local-time.ts';

export const SOCKET_PROTOCOL = 'homebell.v1';

export type SupportQueue = 'sos' | 'alerts' | 'drivers' | 'tickets' | 'payments';

/** What the server sends on `/account`. */
export type AccountFrame =
  | { event: 'notification'; data: Notification }
  | { event: 'ride.changed'; data: { rideId: string } }
  | { event: 'queue.changed'; data: { queue: SupportQueue } };

/** What the server sends on `/ride/:id`. */
export type RideFrame =
  | { event: 'ping'; data: Ping }
  | { event: 'eta'; data: { etaAt: Instant } }
  | { event: 'status'; data: { status: RideStatus; signalLost: boolean } };
