import { isLiveStatus } from '../rides/ride-status.ts';
import type { CancelReason, RideStatus, Stop } from '../rides/ride.types.ts';
import type { DriverStep, NextStep, RideSoFar, StepKind } from './step.types.ts';

const STATUS_AFTER: Record<StepKind, RideStatus> = {
  start: 'driverArriving',
  arrive: 'arrived',
  pickUp: 'onboard',
  stopDone: 'onboard',
  dropOff: 'completed',
  childAbsent: 'cancelled',
};

/** Null while the ride has no driver, and once it has ended. */
export function nextStep({ status, stops }: RideSoFar): NextStep | null {
  const stop = stops.find(({ doneAt }) => !doneAt);
  if (!stop) return null;
  if (status === 'assigned') return { kind: 'start', stop };
  if (status === 'driverArriving') return { kind: 'arrive', stop };
  if (status === 'arrived') return { kind: 'pickUp', stop };
  if (status === 'onboard') return { kind: stop.kind === 'stop' ? 'stopDone' : 'dropOff', stop };
  return null;
}

/** Whether the ride already shows this step, as it does when the step is sent again. */
export function hasTakenStep(
  { status, stops, cancelReason }: RideSoFar & { cancelReason: CancelReason | null },
  { kind, stopOrder }: Pick<DriverStep, 'kind' | 'stopOrder'>,
): boolean {
  const [pickup] = stops;
  switch (kind) {
    case 'start':
      return isLiveStatus(status) || status === 'completed';
    case 'arrive':
      return Boolean(pickup?.arrivedAt);
    case 'pickUp':
      return Boolean(pickup?.doneAt);
    case 'stopDone':
      return stops.some((stop) => stop.kind === 'stop' && stop.order === stopOrder && stop.doneAt);
    case 'dropOff':
      return status === 'completed';
    case 'childAbsent':
      return cancelReason === 'childAbsent';
  }
}

function stamp(stop: Stop, { kind, at }: DriverStep): Stop {
  if (kind === 'start' || kind === 'childAbsent') return stop;
  return { ...stop, arrivedAt: stop.arrivedAt ?? at, doneAt: kind === 'arrive' ? null : at };
}

/** The ride after a step that `checkStep` allows. */
export function applyStep<Ride extends RideSoFar>(ride: Ride, step: DriverStep): Ride {
  const current = nextStep(ride)?.stop;
  const stops = ride.stops.map((stop) => (stop === current ? stamp(stop, step) : stop));
  return { ...ride, status: STATUS_AFTER[step.kind], stops };
}
