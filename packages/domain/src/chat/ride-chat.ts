import type { Refusal } from '../api/api.types.ts';
import { isOpenStatus } from '../rides/ride-status.ts';
import type { Ride } from '../rides/ride.types.ts';

export const RIDE_CHAT_CLOSED: Refusal = {
  code: 'chatClosed',
  message: 'Chat is open from when a driver takes the ride until it ends.',
};

/** The driver whom the ride's chat is with, for as long as it is open. */
export function chatDriverOf(ride: Pick<Ride, 'status' | 'driverId'>): string | null {
  return isOpenStatus(ride.status) ? ride.driverId : null;
}
