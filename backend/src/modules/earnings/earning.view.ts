import { type Earning, percentOf } from '@homebell/domain';
import type { RideEntity } from '../rides/ride.entity.ts';

export function presentEarning(ride: RideEntity): Earning {
  const isDriven = ride.status === 'completed';
  const paidMinor = isDriven ? ride.fareMinor : ride.cancelFeeMinor;
  return {
    rideId: ride.id,
    source: isDriven ? 'fare' : 'lateFee',
    type: ride.type,
    scheduledAt: ride.scheduledAt.toISOString(),
    km: ride.km,
    amountMinor: percentOf(paidMinor, ride.driverSharePercent),
  };
}
