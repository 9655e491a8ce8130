import { destinationOf, pickupOf, promisedPickup } from '@homebell/domain';
import type { ParentNotice } from './ride-notices.service.ts';

export const driverFound: ParentNotice = ({ ride, child, timeOf }) => ({
  kind: 'assigned',
  title: `${child} has a driver`,
  body: `Pickup is at ${timeOf(promisedPickup(ride))}. Open the ride to see the driver and the car.`,
});

export const driverChanged: ParentNotice = ({ ride, child, timeOf }) => ({
  kind: 'driverChanged',
  title: `${child}'s driver can't come`,
  body: `We're looking for another for the ${timeOf(ride.scheduledAt)} ride, and will tell you by ${timeOf(ride.searchUntil)}.`,
});

export const noDriverFound: ParentNotice = ({ ride, child, timeOf }) => ({
  kind: 'noDriver',
  title: `${child} has no driver for ${timeOf(ride.scheduledAt)}`,
  body: ride.packageId
    ? "We're sorry, nobody is coming. Book a quick ride or call support. You get 1 credit back."
    : "We're sorry, nobody is coming. Book again or call support. The fare is refunded in full.",
});

export const driverLate: ParentNotice = ({ ride, child, timeOf }) => ({
  kind: 'driverLate',
  title: `${child}'s driver hasn't arrived`,
  body: `They were due at ${timeOf(promisedPickup(ride))}, and we've told support. You can message the driver, or cancel for free.`,
});

export const driverArrived: ParentNotice = ({ ride, child }) => ({
  kind: 'arrived',
  title: `${child}'s driver has arrived`,
  body: `The car is at ${pickupOf(ride).label}.`,
});

export const pickedUp =
  (at: Date): ParentNotice =>
  ({ ride, child, timeOf }) => ({
    kind: 'pickedUp',
    title: `${child} is in the car`,
    body: `Picked up at ${timeOf(at)}, and on the way to ${destinationOf(ride).label}.`,
  });

export const droppedOff =
  (at: Date): ParentNotice =>
  ({ ride, child, timeOf }) => ({
    kind: 'droppedOff',
    title: `${child} has arrived`,
    body: `Dropped off at ${destinationOf(ride).label} at ${timeOf(at)}.`,
  });

export const droppedOffElsewhere =
  (at: Date, metres: number, reason: string): ParentNotice =>
  ({ ride, child, timeOf }) => ({
    kind: 'droppedOff',
    title: `${child} was dropped off ${metres} m from ${destinationOf(ride).label}`,
    body: `That was at ${timeOf(at)}, and we've told support. The driver says: “${reason}”`,
  });

export const childAbsent: ParentNotice = ({ ride, child }) => ({
  kind: 'childAbsent',
  title: `${child} didn't come to the car`,
  body: `The driver waited at ${pickupOf(ride).label}, and the ride is now cancelled. Please check where your child is. We've told support.`,
});
