import {
  fromWallTime,
  type LocalDate,
  type SchoolLeg,
  schoolLegOn,
  type SchoolRideType,
  timesOn,
  toWallTime,
} from '@homebell/domain';
import type { RideChanges } from '../../rides/ride.entity.ts';
import { compareWallTimes } from '../compare-wall-times.ts';
import type { SchoolRide } from '../package-rides.ts';
import type { PackageEntity, SkippedLeg } from '../package.entity.ts';

/** A leg that days off took from a package, as it would be booked today. */
export interface LostLeg {
  /** Its entry in the package's `skippedLegs` or `dayOffRideIds`. */
  entry: SkippedLeg | string;
  leg: SchoolLeg;
  marks?: Pick<RideChanges, 'isMakeUp' | 'movedFrom' | 'usualArriveBy'>;
  hadLateFee?: boolean;
}

const usualLeg = ({ series }: PackageEntity, date: LocalDate, type: SchoolRideType) =>
  schoolLegOn(timesOn(series.timetable, date), date, type);

/** A make-up ride or a moved one comes back at its own time, any other at today's times. */
function fromCancelledRide(period: PackageEntity, ride: SchoolRide, timeZone: string): LostLeg {
  const { type, arriveBy, isMakeUp, movedFrom, usualArriveBy } = ride;
  const lost = { entry: ride.id, hadLateFee: ride.cancelFeeMinor > 0 };
  const own = { type, arriveBy, ...toWallTime(ride.scheduledAt, timeZone) };
  if (isMakeUp) return { ...lost, leg: own, marks: { isMakeUp, movedFrom, usualArriveBy } };
  if (!movedFrom) return { ...lost, leg: usualLeg(period, own.date, type) };

  const usual = usualLeg(period, toWallTime(movedFrom, timeZone).date, type);
  const marks = { movedFrom: fromWallTime(usual, timeZone), usualArriveBy: usual.arriveBy };
  return { ...lost, leg: own, marks };
}

/**
 * In the order in which they get credits: earliest first. A late cancellation left no credit of its
 * own, so it comes last. Otherwise a morning ride could take the credit of that day's ride home.
 */
export function listLostLegs(period: PackageEntity, rides: SchoolRide[], timeZone: string) {
  const skipped = period.skippedLegs
    .filter(({ reason }) => reason === 'dayOff')
    .map((entry): LostLeg => ({ entry, leg: usualLeg(period, entry.date, entry.type) }));
  const cancelled = rides
    .filter(({ id }) => period.dayOffRideIds.includes(id))
    .map((ride) => fromCancelledRide(period, ride, timeZone));
  const lost = [...skipped, ...cancelled].sort((one, other) =>
    compareWallTimes(one.leg, other.leg),
  );
  return [...lost.filter((one) => !one.hadLateFee), ...lost.filter((one) => one.hadLateFee)];
}
