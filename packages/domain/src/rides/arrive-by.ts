import { addSeconds, isAfter, roundToNearestMinutes, subMinutes } from 'date-fns';

const PICKUP_STEP_MINUTES = 5;

/** The latest pickup on a 5-minute mark that arrives in time, by the traffic of its own hour. */
export function proposePickup(arriveBy: Date, travelSeconds: (pickupAt: Date) => number): Date {
  let pickupAt = roundToNearestMinutes(arriveBy, {
    nearestTo: PICKUP_STEP_MINUTES,
    roundingMethod: 'floor',
  });
  while (isAfter(addSeconds(pickupAt, travelSeconds(pickupAt)), arriveBy)) {
    pickupAt = subMinutes(pickupAt, PICKUP_STEP_MINUTES);
  }
  return pickupAt;
}
