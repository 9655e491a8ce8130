import type { Refusal } from '../api/api.types.ts';
import { isOpenStatus, wrongStatus } from '../rides/ride-status.ts';
import type { RideStatus } from '../rides/ride.types.ts';
import { MAX_SHARES_PER_RIDE } from './share.types.ts';

export function checkMayShare(status: RideStatus, activeLinks: number): Refusal | null {
  if (status === 'pendingPayment' || !isOpenStatus(status)) return wrongStatus(status);
  if (activeLinks < MAX_SHARES_PER_RIDE) return null;
  const message = `A ride can have ${MAX_SHARES_PER_RIDE} links. Send one of those, or revoke one first.`;
  return { code: 'tooManyLinks', message };
}
