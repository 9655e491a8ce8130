import type { Refusal } from '../api/api.types.ts';
import type { ActorRole, RideStatus } from './ride.types.ts';

const CANCELLERS: ActorRole[] = ['parent', 'agent', 'system'];
const HANDERS_BACK: ActorRole[] = ['driver', 'agent', 'system'];

/** From each status: where a ride may go, and who may take it there. */
const STATUS_TABLE: Record<RideStatus, Partial<Record<RideStatus, ActorRole[]>>> = {
  pendingPayment: { searching: ['system'], cancelled: CANCELLERS },
  scheduled: { searching: ['system'], noDriver: ['system'], cancelled: CANCELLERS },
  searching: { assigned: ['driver'], noDriver: ['system'], cancelled: CANCELLERS },
  assigned: {
    driverArriving: ['driver'],
    searching: HANDERS_BACK,
    completed: ['agent'],
    cancelled: CANCELLERS,
  },
  driverArriving: {
    arrived: ['driver'],
    searching: HANDERS_BACK,
    completed: ['agent'],
    cancelled: CANCELLERS,
  },
  arrived: {
    onboard: ['driver'],
    searching: HANDERS_BACK,
    completed: ['agent'],
    cancelled: [...CANCELLERS, 'driver'],
  },
  onboard: { completed: ['driver', 'agent', 'system'], cancelled: ['agent'] },
  completed: {},
  cancelled: {},
  noDriver: {},
};

/** The driver's position streams in these. */
export const LIVE_STATUSES: RideStatus[] = ['driverArriving', 'arrived', 'onboard'];
/** The ride has a driver, who doesn't have the child yet. */
export const AWAITING_PICKUP_STATUSES: RideStatus[] = ['assigned', 'driverArriving', 'arrived'];
export const OPEN_STATUSES: RideStatus[] = [
  'pendingPayment',
  'scheduled',
  'searching',
  'assigned',
  ...LIVE_STATUSES,
];

export function canChangeStatus(from: RideStatus, to: RideStatus, by: ActorRole): boolean {
  return STATUS_TABLE[from][to]?.includes(by) ?? false;
}

const STATE_OF_PLAY: Record<RideStatus, string> = {
  pendingPayment: "this ride hasn't been paid for",
  scheduled: "the search for a driver hasn't begun",
  searching: 'this ride is looking for a driver',
  assigned: "this ride has a driver, who hasn't set off",
  driverArriving: 'the driver is on the way to the pickup',
  arrived: 'the driver is waiting at the pickup',
  onboard: 'the child is in the car',
  completed: 'this ride is over',
  cancelled: 'this ride has been cancelled',
  noDriver: 'this ride ended without a driver',
};

/** The refusal for an action that doesn't fit a ride's status. */
export function wrongStatus(status: RideStatus): Refusal {
  return { code: 'wrongStatus', message: `That can't be done now: ${STATE_OF_PLAY[status]}.` };
}

export const isLiveStatus = (status: RideStatus) => LIVE_STATUSES.includes(status);
export const isOpenStatus = (status: RideStatus) => OPEN_STATUSES.includes(status);
