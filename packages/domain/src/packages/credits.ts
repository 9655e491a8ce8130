import { isOpenStatus } from '../rides/ride-status.ts';
import type { RideStatus } from '../rides/ride.types.ts';
import type { RideCounts } from './package.types.ts';
import type { RideOutcome } from './statement.types.ts';

export interface CountedRide {
  status: RideStatus;
  cancelFeeMinor: number;
}

interface PricedPackage {
  ridesTotal: number;
  fareMinor: number;
}

export function rideOutcomeOf({ status, cancelFeeMinor }: CountedRide): RideOutcome {
  if (isOpenStatus(status)) return 'booked';
  if (status === 'completed') return 'completed';
  return cancelFeeMinor > 0 ? 'lateFee' : 'credit';
}

const countOf = (rides: CountedRide[], outcome: RideOutcome) =>
  rides.filter((ride) => rideOutcomeOf(ride) === outcome).length;

export function countRides(ridesTotal: number, rides: CountedRide[]): RideCounts {
  const ridesUsed = countOf(rides, 'completed') + countOf(rides, 'lateFee');
  const ridesBooked = countOf(rides, 'booked');
  return { ridesUsed, ridesBooked, credits: ridesTotal - ridesUsed - ridesBooked };
}

/** Where a package's price has gone so far. */
export function splitPrice({ ridesTotal, fareMinor }: PricedPackage, rides: CountedRide[]) {
  const priceMinor = ridesTotal * fareMinor;
  const completedMinor = countOf(rides, 'completed') * fareMinor;
  const bookedMinor = countOf(rides, 'booked') * fareMinor;
  const lateFeesMinor = rides.reduce((sum, ride) => sum + ride.cancelFeeMinor, 0);
  const unusedMinor = priceMinor - completedMinor - bookedMinor - lateFeesMinor;
  return { priceMinor, completedMinor, bookedMinor, lateFeesMinor, unusedMinor };
}
