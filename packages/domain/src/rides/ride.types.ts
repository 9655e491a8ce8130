import type { Role } from '../accounts/account.types.ts';
import type { PageRequest, Repeatable } from '../api/api.types.ts';
import type { DriverCard } from '../drivers/driver.types.ts';
import type { LatLng } from '../geo/distance.ts';
import type { Address } from '../places/place.types.ts';
import type { Instant, LocalTime, WallTime } from '../time/local-time.ts';

export const MAX_EXTRA_STOPS = 3;

export type RideType = 'schoolAm' | 'schoolPm' | 'quick';

export type RideStatus =
  | 'pendingPayment'
  | 'scheduled'
  | 'searching'
  | 'assigned'
  | 'driverArriving'
  | 'arrived'
  | 'onboard'
  | 'completed'
  | 'cancelled'
  | 'noDriver';

export type ActorRole = Role | 'system';

export type CancelReason =
  | 'parentChoice'
  | 'dayOff'
  | 'packageCancelled'
  | 'childAbsent'
  | 'support'
  | 'accountDeletion'
  | 'unpaid';

/** A ride's own copy of a place. */
export interface Stop extends Address {
  order: number;
  placeId: string;
  kind: 'pickup' | 'stop' | 'dropoff';
  arrivedAt: Instant | null;
  doneAt: Instant | null;
}

export interface Ping extends LatLng {
  at: Instant;
  heading?: number;
  speedKph?: number;
  accuracyM?: number;
}

export interface RideChild {
  name: string;
  age: number;
  photoUrl: string | null;
  notes: string;
  colorIndex: number;
}

export interface Ride {
  id: string;
  parentId: string;
  childId: string | null;
  packageId: string | null;
  /** A quick ride's order. A package ride is paid for with its package. */
  orderId: string | null;
  driverId: string | null;
  type: RideType;
  status: RideStatus;
  scheduledAt: Instant;
  /** The pickup plus the cautious travel time. */
  plannedEndAt: Instant;
  /** The pickup that the driver promised: `scheduledAt`, or the ETA at acceptance if later. */
  promisedAt: Instant | null;
  /** When the driver needs to start, to keep that promise. */
  startBy: Instant | null;
  /** The arrival that the pickup was worked back from, if it was. */
  arriveBy: LocalTime | null;
  /** Where a ride that was moved on its own goes when it is put back. */
  movedFrom: Instant | null;
  isMakeUp: boolean;
  endedAt: Instant | null;
  /** Empty for a driver once the ride has ended. */
  stops: Stop[];
  km: number;
  fareMinor: number;
  cancelledBy: ActorRole | null;
  cancelReason: CancelReason | null;
  cancelFeeMinor: number;
  /** Null once the child is deleted, and for a driver once the ride has ended. */
  child: RideChild | null;
  driver: DriverCard | null;
  /** When the parent said that the child is running late. */
  runningLateAt: Instant | null;
  etaAt: Instant | null;
  position: Ping | null;
  signalLost: boolean;
}

export interface TimelineEntry {
  status: RideStatus;
  by: ActorRole;
  at: Instant;
  /** Such as the reason for a distant drop-off, or an agent's note. */
  note: string | null;
}

export interface RideDetail extends Ride {
  timeline: TimelineEntry[];
}

export const RIDE_PHASES = ['open', 'ended'] as const;

export interface RideFilter extends PageRequest {
  packageId?: string;
  childId?: string;
  /** Instants, or dates that stand for whole days in the area. Both ends count. */
  from?: string;
  to?: string;
  /** Ended rides come latest first; any other list earliest first. */
  phase?: (typeof RIDE_PHASES)[number];
}

export interface QuickRideInput extends Repeatable {
  childId: string;
  /** The pickup, the stops between, and the destination. */
  placeIds: string[];
  when: 'now' | WallTime;
  arriveBy?: LocalTime;
}

export interface QuickRideQuote {
  fareMinor: number;
  km: number;
  polyline: string;
  scheduledAt: Instant;
  plannedEndAt: Instant;
}
