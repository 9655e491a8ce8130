import type { Ride } from '@homebell/domain';

/** An order that was never paid for isn't a ride. */
export const wasBooked = ({ cancelReason }: Ride) => cancelReason !== 'unpaid';
