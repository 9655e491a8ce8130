import { compareAsc, isBefore } from 'date-fns';
import type { Refusal } from '../api/api.types.ts';
import { formatWallTime, type Instant, toWallTime } from '../time/local-time.ts';
import type { RideStatus, RideType } from './ride.types.ts';

export interface OrderedRide {
  type: RideType;
  status: RideStatus;
  scheduledAt: Date | Instant;
}

/** A day that has rides both ways must begin with one to school. `others` share the package. */
export function checkLegOrder(
  wanted: Omit<OrderedRide, 'status'>,
  others: OrderedRide[],
  timeZone: string,
): Refusal | null {
  const { date } = toWallTime(wanted.scheduledAt, timeZone);
  const thatDay = others
    .filter(({ status }) => status !== 'cancelled' && status !== 'noDriver')
    .filter(({ scheduledAt }) => toWallTime(scheduledAt, timeZone).date === date)
    .sort((one, other) => compareAsc(one.scheduledAt, other.scheduledAt));
  const refuse = (rule: string, { scheduledAt }: OrderedRide) => ({
    code: 'homeBeforeSchool',
    message: `${rule}, which is on ${formatWallTime(toWallTime(scheduledAt, timeZone))}.`,
  });

  if (wanted.type === 'schoolPm') {
    const toSchool = thatDay.find(({ type }) => type === 'schoolAm');
    if (!toSchool || isBefore(toSchool.scheduledAt, wanted.scheduledAt)) return null;
    return refuse('The ride home must come after the ride to school', toSchool);
  }
  const [first] = thatDay;
  if (first?.type !== 'schoolPm' || isBefore(wanted.scheduledAt, first.scheduledAt)) return null;
  return refuse('The ride to school must come before the ride home', first);
}
