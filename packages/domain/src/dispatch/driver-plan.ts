import { addMilliseconds, addMinutes, differenceInMilliseconds, max } from 'date-fns';
import type { LatLng } from '../geo/distance.ts';
import { overlaps } from '../rides/clash.ts';
import { isLiveStatus } from '../rides/ride-status.ts';
import { destinationOf, pickupOf } from '../rides/stops.ts';
import type { RideSoFar } from './step.types.ts';

const URGENT_REACH_MINUTES = 20;

export interface TimedRide extends RideSoFar {
  scheduledAt: Date;
  plannedEndAt: Date;
  isUrgent: boolean;
  promisedAt: Date | null;
  etaAt: Date | null;
}

/** Where a driver is, and the rides that they are spoken for. */
export interface DriverPlan<Ride = TimedRide> {
  position: LatLng;
  rides: Ride[];
}

/** The free time in a plan into which one more ride would go. */
export interface PlanGap<Ride = TimedRide> {
  from: LatLng;
  freeAt: Date;
  previous?: Ride;
  next?: Ride;
}

export const promisedPickup = (ride: TimedRide) => ride.promisedAt ?? ride.scheduledAt;

/** The latest that a driver may reach the pickup, to be given the ride at `now`. */
export function latestPickup({ scheduledAt, isUrgent }: TimedRide, now: Date): Date {
  return isUrgent ? max([scheduledAt, addMinutes(now, URGENT_REACH_MINUTES)]) : scheduledAt;
}

/** When a ride should be over, if its driver is at the pickup at `readyAt`. */
export function endIfReadyAt({ scheduledAt, plannedEndAt }: TimedRide, readyAt: Date): Date {
  return addMilliseconds(plannedEndAt, Math.max(0, differenceInMilliseconds(readyAt, scheduledAt)));
}

/** A ride that is running late holds its driver for longer than was planned. */
function expectedEnd(ride: TimedRide, now: Date): Date {
  const nextStopAt = max([now, ride.etaAt ?? now]);
  const pickedUpAt = pickupOf(ride).doneAt;
  return pickedUpAt
    ? max([nextStopAt, endIfReadyAt(ride, new Date(pickedUpAt))])
    : endIfReadyAt(ride, max([nextStopAt, promisedPickup(ride)]));
}

/** Null if the driver has no time for the ride, however short the drives to and from it. */
export function findGap<Ride extends TimedRide>(
  plan: DriverPlan<Ride>,
  wanted: TimedRide,
  now: Date,
): PlanGap<Ride> | null {
  if (plan.rides.length === 0) return { from: plan.position, freeAt: now };
  if (plan.rides.some((ride) => overlaps(ride, wanted))) return null;

  const soonestEnd = endIfReadyAt(wanted, now);
  const comesFirst = (ride: TimedRide) =>
    isLiveStatus(ride.status) || promisedPickup(ride) < soonestEnd;
  const inOrder = [...plan.rides].sort((one, other) =>
    differenceInMilliseconds(promisedPickup(one), promisedPickup(other)),
  );
  const before = inOrder.filter(comesFirst);
  const next = inOrder.find((ride) => !comesFirst(ride));

  const freeAt = max([now, ...before.map((ride) => expectedEnd(ride, now))]);
  if (freeAt > latestPickup(wanted, now)) return null;
  if (next && endIfReadyAt(wanted, freeAt) > promisedPickup(next)) return null;

  const previous = before.at(-1);
  return { from: previous ? destinationOf(previous) : plan.position, freeAt, previous, next };
}
