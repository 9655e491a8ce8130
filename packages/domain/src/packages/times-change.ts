import type { Refusal } from '../api/api.types.ts';
import { isFreeToChange } from '../rides/cancellation.ts';
import type { RideStatus } from '../rides/ride.types.ts';
import { addLocalDays, type LocalDate } from '../time/local-time.ts';
import type { StayReason } from './times.types.ts';

export const MAX_TIMES_CHANGE_LEAD_DAYS = 366;

interface TimetabledRide {
  status: RideStatus;
  scheduledAt: Date;
  movedFrom: Date | null;
  isMakeUp: boolean;
}

export function checkTimesChangeDate(fromDate: LocalDate, earliest: LocalDate): Refusal | null {
  if (fromDate <= addLocalDays(earliest, MAX_TIMES_CHANGE_LEAD_DAYS)) return null;
  return { code: 'tooFarAhead', message: 'Times can be changed at most a year ahead.' };
}

/** Why a change of its package's times leaves a ride alone. */
export function findStayReason(
  ride: TimetabledRide,
  newPickupAt: Date,
  now: Date,
): StayReason | null {
  if (ride.status === 'cancelled') return 'cancelled';
  if (ride.isMakeUp) return 'makeUp';
  if (ride.movedFrom) return 'moved';
  if (!isFreeToChange(ride.scheduledAt, now)) return 'tooLate';
  return isFreeToChange(newPickupAt, now) ? null : 'tooSoon';
}
