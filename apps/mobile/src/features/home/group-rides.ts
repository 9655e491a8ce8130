import { isLiveStatus, isOpenStatus, pickupOf, type Ride } from '@homebell/domain';
import { addMinutes } from 'date-fns';

/** After this long, a child who was left without a ride has been collected some other way. */
const TROUBLE_MINUTES = 90;

type Group = 'troubled' | 'live' | 'upcoming' | 'finished';

const goesAhead = ({ status }: Ride) =>
  status === 'completed' || (isOpenStatus(status) && status !== 'pendingPayment');

function isRebooked(missed: Ride, rides: Ride[]): boolean {
  return rides.some(
    (ride) =>
      goesAhead(ride) &&
      ride.childId === missed.childId &&
      pickupOf(ride).placeId === pickupOf(missed).placeId &&
      ride.scheduledAt >= (missed.endedAt ?? missed.scheduledAt) &&
      new Date(ride.scheduledAt) < troubleEnd(missed),
  );
}

const troubleEnd = (missed: Ride) => addMinutes(missed.scheduledAt, TROUBLE_MINUTES);

function groupOf(ride: Ride, rides: Ride[], now: Date): Group {
  if (isLiveStatus(ride.status)) return 'live';
  if (isOpenStatus(ride.status)) return 'upcoming';
  const leftChild = ride.status === 'noDriver' || ride.cancelReason === 'childAbsent';
  return leftChild && now < troubleEnd(ride) && !isRebooked(ride, rides) ? 'troubled' : 'finished';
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
