import {
  canChangeStatus,
  cancellationFee,
  type CancellationPreview,
  type RideToCancel,
} from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { cancellingStrandsChild } from '../rides/strands-child.ts';
import type { SchoolRide } from './package-rides.ts';

export const isCancellable = ({ status }: Pick<SchoolRide, 'status'>) =>
  canChangeStatus(status, 'cancelled', 'parent');

/** What cancelling every one of these rides that still can be would do, before any refund. */
export async function previewCancelling(
  tx: EntityManager,
  affected: SchoolRide[],
  now: Date,
  timeZone: string,
): Promise<CancellationPreview> {
  const cancellable = affected.filter(isCancellable);
  const rides = cancellable.map((ride): RideToCancel => ({
    rideId: ride.id,
    childId: ride.childId,
    type: ride.type,
    scheduledAt: ride.scheduledAt.toISOString(),
    feeMinor: cancellationFee(ride, now),
  }));
  return {
    rides,
    feeMinor: rides.reduce((sum, { feeMinor }) => sum + feeMinor, 0),
    refundMinor: 0,
    credits: rides.filter(({ feeMinor }) => feeMinor === 0).length,
    strandsChild: await cancellingStrandsChild(tx, cancellable, now, timeZone),
    hasChildAboard: affected.some(({ status }) => status === 'onboard'),
  };
}
