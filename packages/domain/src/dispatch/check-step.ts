import { addMinutes, isBefore, max } from 'date-fns';
import type { Refusal } from '../api/api.types.ts';
import { type LatLng, metresBetween } from '../geo/distance.ts';
import { wrongStatus } from '../rides/ride-status.ts';
import type { Stop } from '../rides/ride.types.ts';
import type { Instant } from '../time/local-time.ts';
import type { DriverStep, NextStep, RideSoFar } from './step.types.ts';
import { applyStep, nextStep } from './steps.ts';

export const AT_STOP_METRES = 150;
export const WAIT_FOR_CHILD_MINUTES = 10;

type DrivenRide = RideSoFar & { scheduledAt: Date | Instant };

/** In whole metres, so that the distance a driver is shown is the one they are judged on. */
export const metresFromStop = (position: LatLng, stop: LatLng) =>
  Math.round(metresBetween(position, stop));

export const isAtStop = (position: LatLng, stop: LatLng) =>
  metresFromStop(position, stop) <= AT_STOP_METRES;

/** From when a driver who is waiting at the pickup may report that the child didn't come. */
export function waitForChildUntil({ scheduledAt, stops }: DrivenRide): Date {
  const waitingSince = max([scheduledAt, stops[0]?.arrivedAt ?? scheduledAt]);
  return addMinutes(waitingSince, WAIT_FOR_CHILD_MINUTES);
}

function isNext({ kind, stopOrder }: DriverStep, next: NextStep): boolean {
  if (kind === 'childAbsent') return next.kind === 'pickUp';
  return kind === next.kind && (kind !== 'stopDone' || stopOrder === next.stop.order);
}

function outOfOrder(ride: DrivenRide, next: NextStep | null): Refusal {
  if (!next || ride.status !== 'onboard') return wrongStatus(ride.status);
  return { code: 'wrongStop', message: `The next stop is ${next.stop.label}.` };
}

function checkAtPickup(position: LatLng, pickup: Stop): Refusal | null {
  if (isAtStop(position, pickup)) return null;
  const metres = metresFromStop(position, pickup);
  const message = `You're ${metres} m from the pickup. Get within ${AT_STOP_METRES} m.`;
  return { code: 'tooFar', message };
}

function checkWaited(ride: DrivenRide, at: Instant): Refusal | null {
  if (!isBefore(at, waitForChildUntil(ride))) return null;
  const message = `Wait ${WAIT_FOR_CHILD_MINUTES} minutes after both your arrival and the pickup time.`;
  return { code: 'keepWaiting', message };
}

function checkDropOff(step: DriverStep, destination: Stop): Refusal | null {
  if (isAtStop(step, destination) || step.reason?.trim()) return null;
  const metres = metresFromStop(step, destination);
  const message = `You're ${metres} m from ${destination.label}. Say why you're dropping off here.`;
  return { code: 'reasonNeeded', message };
}

/** Why a step can't be taken, judged on the position and time of its tap. */
export function checkStep(ride: DrivenRide, step: DriverStep): Refusal | null {
  const next = nextStep(ride);
  if (!next || !isNext(step, next)) return outOfOrder(ride, next);

  switch (step.kind) {
    case 'arrive':
    case 'pickUp':
      return checkAtPickup(step, next.stop);
    case 'childAbsent':
      return checkWaited(ride, step.at) ?? checkAtPickup(step, next.stop);
    case 'dropOff':
      return checkDropOff(step, next.stop);
    case 'start':
    case 'stopDone':
      return null;
  }
}

/** The ride as it will be once the steps waiting on a phone have reached the server. */
export function withWaitingSteps<Ride extends DrivenRide>(ride: Ride, steps: DriverStep[]): Ride {
  return steps.reduce(
    (soFar, step) => (checkStep(soFar, step) ? soFar : applyStep(soFar, step)),
    ride,
  );
}
