import { isLiveStatus, isOpenStatus, pickupOf, type Ride } from '@homebell/domain';
import { addMinutes } from 'date-fns';

/** For this long after its pickup time, Home points out what went wrong with an ended ride. */
const RECENT_MINUTES = 90;

type Group = 'troubled' | 'live' | 'upcoming' | 'finished';

export const isRecent = (ride: Ride, now: Date) =>
  now < addMinutes(ride.scheduledAt, RECENT_MINUTES);

const goesAhead = ({ status }: Ride) =>
  status === 'completed' || (isOpenStatus(status) && status !== 'pendingPayment');

function isRebooked(missed: Ride, rides: Ride[]): boolean {
  return rides.some(
    (ride) =>
      goesAhead(ride) &&
      ride.childId === missed.childId &&
      pickupOf(ride).placeId === pickupOf(missed).placeId &&
      ride.scheduledAt >= (missed.endedAt ?? missed.scheduledAt) &&
      isRecent(missed, new Date(ride.scheduledAt)),
  );
}

function groupOf(ride: Ride, rides: Ride[], now: Date): Group {
  if (isLiveStatus(ride.status)) return 'live';
  if (isOpenStatus(ride.status)) return 'upcoming';
  const leftChild = ride.status === 'noDriver' || ride.cancelReason === 'childAbsent';
  return leftChild && isRecent(ride, now) && !isRebooked(ride, rides) ? 'troubled' : 'finished';
}

/** Sorts a day's rides into Home's sections. */
export function groupRides(rides: Ride[], now: Date): Record<Group, Ride[]> {
  const groups: Record<Group, Ride[]> = { troubled: [], live: [], upcoming: [], finished: [] };
  for (const ride of rides) groups[groupOf(ride, rides, now)].push(ride);
  return groups;
}

/** "Not going today" goes on a child's next school ride, until they have been taken to school. */
export function offersDayOff(ride: Ride, rides: Ride[]): boolean {
  const schoolRides = rides.filter((each) => each.childId === ride.childId && each.packageId);
  const hasLeft = schoolRides.some(({ status }) => status === 'onboard' || status === 'completed');
  const next = schoolRides.find(({ status }) => isOpenStatus(status) && !isLiveStatus(status));
  return !hasLeft && next?.id === ride.id;
}

/** The ride that an SOS from Home is most likely about. */
export function rideForSos(rides: Ride[]): Ride | undefined {
  const live = rides.filter(({ status }) => isLiveStatus(status));
  return live.find(({ status }) => status === 'onboard') ?? live[0];
}
