import {
  type PackageStatement,
  rideOutcomeOf,
  splitPrice,
  type StatementLine,
  toWallTime,
} from '@homebell/domain';
import { compareWallTimes } from '../compare-wall-times.ts';
import type { SchoolRide } from '../package-rides.ts';
import type { PackageEntity, SkippedLeg } from '../package.entity.ts';

function lineForRide(ride: SchoolRide, timeZone: string): StatementLine {
  const outcome = rideOutcomeOf(ride);
  const costsFare = outcome === 'completed' || outcome === 'booked';
  return {
    ...toWallTime(ride.scheduledAt, timeZone),
    rideId: ride.id,
    type: ride.type,
    isMakeUp: ride.isMakeUp,
    outcome,
    reason: ride.status === 'noDriver' ? 'noDriver' : ride.cancelReason,
    costMinor: costsFare ? ride.fareMinor : ride.cancelFeeMinor,
  };
}

function lineForSkippedLeg({ date, time, type, reason }: SkippedLeg): StatementLine {
  return {
    date,
    time,
    rideId: null,
    type,
    isMakeUp: false,
    outcome: 'credit',
    reason,
    costMinor: 0,
  };
}

export function presentStatement(
  bought: PackageEntity,
  rides: SchoolRide[],
  timeZone: string,
): PackageStatement {
  const lines = [
    ...bought.skippedLegs.map(lineForSkippedLeg),
    ...rides.map((ride) => lineForRide(ride, timeZone)),
  ].sort(compareWallTimes);
  return { lines, ...splitPrice(bought, rides), refundedMinor: bought.payment.refundedMinor };
}
