import type { Instant, RideStatus } from '@homebell/domain';
import { differenceInMinutes } from 'date-fns';

export function headlineFor(status: RideStatus, childFirstName: string | null): string {
  const child = childFirstName ?? 'the child';
  const headline = {
    pendingPayment: `${child}'s ride isn't booked yet`,
    scheduled: `${child}'s ride is booked`,
    searching: `We're finding a driver for ${child}`,
    assigned: `${child}'s driver will set off soon`,
    driverArriving: `The driver is on the way to ${child}`,
    arrived: `The driver is waiting for ${child}`,
    onboard: `${child} is on the way`,
    completed: `${child} has been dropped off`,
    cancelled: `${child}'s ride was cancelled`,
    noDriver: `No driver was found for ${child}`,
  }[status];
  return headline.replace(/^the child/, 'The child');
}

/** Never less than one: a car that hasn't arrived is not "0 min" away. */
export function minutesUntil(at: Instant, now: Date): number {
  return Math.max(1, differenceInMinutes(at, now, { roundingMethod: 'round' }));
}
