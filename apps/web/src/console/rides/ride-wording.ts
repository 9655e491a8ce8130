import { type CancelReason, firstName, type Ride, type RideStatus } from '@homebell/domain';
import type { Tone } from '@homebell/ui/tokens';

export const RIDE_STATUSES: Record<RideStatus, { label: string; tone: Tone }> = {
  pendingPayment: { label: 'Ordered', tone: 'neutral' },
  scheduled: { label: 'Booked', tone: 'neutral' },
  searching: { label: 'Finding a driver', tone: 'attention' },
  assigned: { label: 'Driver accepted', tone: 'action' },
  driverArriving: { label: 'Driver on the way', tone: 'live' },
  arrived: { label: 'Driver at the pickup', tone: 'live' },
  onboard: { label: 'Child in the car', tone: 'live' },
  completed: { label: 'Dropped off', tone: 'done' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  noDriver: { label: 'No driver found', tone: 'attention' },
};

export const CANCEL_REASONS: Record<CancelReason, string> = {
  parentChoice: 'The parent cancelled',
  dayOff: 'A day off',
  packageCancelled: 'Its package was cancelled',
  childAbsent: "The child didn't come",
  support: 'Support cancelled',
  accountDeletion: 'The parent asked to delete their account',
  unpaid: "It wasn't paid for",
};

export function titleOfRide({ child, type }: Ride): string {
  const ride = { schoolAm: 'ride to school', schoolPm: 'ride home', quick: 'quick ride' }[type];
  return `${child ? firstName(child.name) : 'A child'}'s ${ride}`;
}
