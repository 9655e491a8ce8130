import {
  checkClash,
  checkLegOrder,
  type PlannedLeg,
  type Refusal,
  type StayReason,
  type TimesPreview,
  toWallTime,
} from '@homebell/domain';
import { isEqual } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { OpenRide } from '../../rides/open-rides.ts';
import type { SchoolRide } from '../package-rides.ts';

/** A ride, where its package's new times would put it, and why it doesn't go there. */
export interface Retiming {
  ride: SchoolRide;
  leg: PlannedLeg;
  stayReason: StayReason | null;
}

const changesPickup = ({ ride, leg }: Retiming) =>
  !isEqual(ride.movedFrom ?? ride.scheduledAt, leg.scheduledAt);

export const isMoving = (retiming: Retiming) => !retiming.stayReason && changesPickup(retiming);

/** Rides that are further apart can neither clash nor be out of order. */
const areWithinADay = (one: { scheduledAt: Date }, other: { scheduledAt: Date }) =>
  Math.abs(one.scheduledAt.getTime() - other.scheduledAt.getTime()) < millisecondsInDay;

/** Checks each ride that moves against the child's other open rides, as they would then be. */
export function checkRetimings(
  retimings: Retiming[],
  child: { name: string; openRides: OpenRide[] },
  timeZone: string,
): Refusal | null {
  const moved = retimings.filter(isMoving).map(({ ride, leg }) => ({ ...ride, ...leg }));
  const afterwards = child.openRides.map((ride) => moved.find(({ id }) => id === ride.id) ?? ride);
  for (const ride of moved) {
    const others = afterwards.filter((other) => other.id !== ride.id && areWithinADay(other, ride));
    const inPackage = others.filter(({ packageId }) => packageId === ride.packageId);
    const refusal =
      checkClash(child.name, ride, others, timeZone) ?? checkLegOrder(ride, inPackage, timeZone);
    if (refusal) return refusal;
  }
  return null;
}

export function presentRetimings(
  retimings: Retiming[],
  timeZone: string,
): Omit<TimesPreview, 'refusal'> {
  const describe = ({ id, type, scheduledAt }: SchoolRide) => ({
    rideId: id,
    type,
    ...toWallTime(scheduledAt, timeZone),
  });
  return {
    moving: retimings.filter(isMoving).map(({ ride, leg }) => ({
      ...describe(ride),
      newTime: leg.time,
      plannedEndAt: leg.plannedEndAt.toISOString(),
    })),
    staying: retimings
      .filter(changesPickup)
      .flatMap(({ ride, stayReason }) =>
        stayReason ? { ...describe(ride), reason: stayReason } : [],
      ),
  };
}
