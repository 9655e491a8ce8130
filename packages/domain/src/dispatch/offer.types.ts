import type { RideType } from '../rides/ride.types.ts';
import type { Instant } from '../time/local-time.ts';

/** Enough for a driver to decide, and nothing about the child or where the family lives. */
export interface Offer {
  rideId: string;
  type: RideType;
  offeredAt: Instant;
  expiresAt: Instant;
  scheduledAt: Instant;
  /** When this driver would collect the child: `scheduledAt`, or as soon after it as they can. */
  pickupAt: Instant;
  /** The drive to the pickup, from where the driver is or where their ride before it ends. */
  kmToPickup: number;
  secondsToPickup: number;
  /** The ride itself. */
  km: number;
  plannedSeconds: number;
  extraStops: number;
  /** The driver's share of the fare. */
  payMinor: number;
  /** This driver drove the child last time. */
  isPreviousDriver: boolean;
}
