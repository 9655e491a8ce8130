import { addSeconds, isBefore, roundToNearestMinutes, subSeconds } from 'date-fns';
import type { Refusal } from '../api/api.types.ts';
import type { PeriodDates } from '../packages/package.types.ts';
import {
  addLocalDays,
  formatLocalDate,
  fromWallTime,
  type Instant,
  toWallTime,
  type WallTime,
} from '../time/local-time.ts';
import { FREE_CHANGE_MINUTES, isFreeToChange } from './cancellation.ts';
import { checkClash, type PlannedSpan } from './clash.ts';
import { checkLegOrder, type OrderedRide } from './leg-order.ts';
import {
  earliestPickup,
  findBrokenPickupRule,
  FIRST_PICKUP,
  LAST_PICKUP,
  type PickupLimits,
  refuseTime,
  type TimeRefusal,
} from './pickup-time.ts';
import { isOpenStatus, wrongStatus } from './ride-status.ts';
import type { RideStatus, RideType, Stop } from './ride.types.ts';

/** All that decides where a moved ride, or a make-up ride, may go. */
export interface SlotRules extends PickupLimits {
  type: RideType;
  childName: string;
  travelSeconds: (pickupAt: Date) => number;
  /** The child's other open rides. */
  openRides: (PlannedSpan & { stops: Stop[] })[];
  /** A package ride's package, with its other rides. Null for a quick ride. */
  period: (PeriodDates & { rides: OrderedRide[] }) | null;
}

export function checkMovable(
  ride: { status: RideStatus; scheduledAt: Date | Instant },
  now: Date,
): Refusal | null {
  if (isOpenStatus(ride.status) && !isFreeToChange(ride.scheduledAt, now)) {
    const message = `A ride can't be moved in the last ${FREE_CHANGE_MINUTES} minutes before its pickup.`;
    return { code: 'tooLateToMove', message };
  }
  const isWaiting = ride.status === 'scheduled' || ride.status === 'searching';
  return isWaiting ? null : wrongStatus(ride.status);
}

/** The first and last pickups for a picker to offer, or null when none is left. */
export function pickupBounds(
  limits: PickupLimits,
  period: PeriodDates | null,
): { earliest: WallTime; latest: WallTime | null } | null {
  const soonest = earliestPickup(limits);
  if (!period) return { earliest: soonest, latest: null };
  if (soonest.date > period.endDate) return null;
  const opening = { date: period.startDate, time: FIRST_PICKUP };
  return {
    earliest: soonest.date < period.startDate ? opening : soonest,
    latest: { date: period.endDate, time: LAST_PICKUP },
  };
}

function checkWithinPeriod({ date }: WallTime, period: PeriodDates | null): Refusal | null {
  if (!period || (date >= period.startDate && date <= period.endDate)) return null;
  const dates = `${formatLocalDate(period.startDate)} to ${formatLocalDate(period.endDate)}`;
  return { code: 'outsidePackage', message: `This package's rides must stay within ${dates}.` };
}

function findBrokenRule(wanted: WallTime, rules: SlotRules): Refusal | null {
  const { type, timeZone, period } = rules;
  const scheduledAt = fromWallTime(wanted, timeZone);
  const plannedEndAt = addSeconds(scheduledAt, rules.travelSeconds(scheduledAt));
  return (
    findBrokenPickupRule(scheduledAt, rules) ??
    checkWithinPeriod(wanted, period) ??
    checkClash(rules.childName, { scheduledAt, plannedEndAt }, rules.openRides, timeZone) ??
    checkLegOrder({ type, scheduledAt }, period?.rides ?? [], timeZone)
  );
}

/** The nearest time that works lies at the edge of some rule, so only edges need trying. */
function edgesAround({ date }: WallTime, rules: SlotRules): WallTime[] {
  const bounds = pickupBounds(rules, rules.period);
  if (!bounds) return [];
  const besideRides = rules.openRides.flatMap(({ scheduledAt, plannedEndAt }) => {
    const justBefore = subSeconds(scheduledAt, rules.travelSeconds(new Date(scheduledAt)));
    return [
      roundToNearestMinutes(justBefore, { roundingMethod: 'floor' }),
      roundToNearestMinutes(plannedEndAt, { roundingMethod: 'ceil' }),
    ];
  });
  return [
    bounds.earliest,
    ...(bounds.latest ? [bounds.latest] : []),
    { date, time: FIRST_PICKUP },
    { date, time: LAST_PICKUP },
    { date: addLocalDays(date, 1), time: FIRST_PICKUP },
    ...besideRides
      .filter((edge) => !isBefore(edge, rules.now))
      .map((edge) => toWallTime(edge, rules.timeZone)),
  ];
}

/** A refusal names the rule, and the nearest time that breaks none if there is one. */
export function checkSlot(wanted: WallTime, rules: SlotRules): Refusal | TimeRefusal | null {
  const broken = findBrokenRule(wanted, rules);
  if (!broken) return null;

  const millisecondsOf = (wall: WallTime) => fromWallTime(wall, rules.timeZone).getTime();
  const wantedMs = millisecondsOf(wanted);
  const nearest = edgesAround(wanted, rules)
    .map((edge) => ({ edge, awayMs: Math.abs(millisecondsOf(edge) - wantedMs) }))
    .sort((one, other) => one.awayMs - other.awayMs)
    .find(({ edge }) => !findBrokenRule(edge, rules));
  return nearest ? refuseTime(broken.code, broken.message, nearest.edge) : broken;
}
