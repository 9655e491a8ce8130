import type { RideStatus } from '@homebell/domain';

export function headlineFor(status: RideStatus, childFirstName: string | null): string {
  const child = childFirstName ?? 'the child';
  const headline = {
    pendingPayment: `${child}'s ride isn't booked yet`,
    scheduled: `${child}'s ride is coming up`,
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
