import type { Ride } from '../rides/ride.types.ts';
import type { Instant } from '../time/local-time.ts';
import type { AgentNote } from './support.types.ts';

export type AlertKind =
  | 'signalLost'
  | 'driverLate'
  | 'overdue'
  | 'noDriver'
  | 'childAbsent'
  | 'distantDropOff'
  | 'strayPickup';

/** An open alert has one of the first two, by how grave its kind is. */
export const ALERT_STATUSES = ['childWaiting', 'rideTrouble', 'closed'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

export interface RideAlert {
  id: string;
  kind: AlertKind;
  status: AlertStatus;
  raisedAt: Instant;
  closedAt: Instant | null;
  /** Who closed it. Null if it cleared by itself. */
  agentId: string | null;
  rideId: string;
  /** Null once the ride has been erased. */
  ride: Ride | null;
}

export interface AlertClosure extends AgentNote {
  reachedParent: boolean;
}
