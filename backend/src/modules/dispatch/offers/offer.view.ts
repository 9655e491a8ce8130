import { type Offer, percentOf } from '@homebell/domain';
import { differenceInSeconds } from 'date-fns';
import type { OfferedRide } from './find-offer.ts';

/** Exact distances from a few known positions would give the pickup away. */
const toTenths = (km: number) => Math.round(km * 10) / 10;

export function presentOffer({ offer, ride }: OfferedRide, driverSharePercent: number): Offer {
  return {
    rideId: ride.id,
    type: ride.type,
    offeredAt: offer.offeredAt.toISOString(),
    expiresAt: offer.expiresAt.toISOString(),
    scheduledAt: ride.scheduledAt.toISOString(),
    pickupAt: offer.pickupAt.toISOString(),
    kmToPickup: toTenths(offer.kmToPickup),
    secondsToPickup: offer.secondsToPickup,
    km: toTenths(ride.km),
    plannedSeconds: differenceInSeconds(ride.plannedEndAt, ride.scheduledAt),
    extraStops: ride.stops.length - 2,
    payMinor: percentOf(ride.fareMinor, driverSharePercent),
    isPreviousDriver: offer.isPreviousDriver,
  };
}
