import { usePackages } from '@homebell/client';
import { BOOKING_NOTICE_MINUTES, type Package, pickupBounds } from '@homebell/domain';
import { useArea, useNow } from '../../common/index.ts';

/** Paid for and not over, or over and waiting to renew. Either way it can be changed or cancelled. */
export function isRunning({ status, isLatest, renews }: Package): boolean {
  return status === 'active' || (status === 'expired' && isLatest && renews);
}

/** The other current periods of the same school run. */
export function useOtherPeriods({ id, seriesId }: Package): Package[] {
  return (
    usePackages().data?.filter((other) => other.seriesId === seriesId && other.id !== id) ?? []
  );
}

/** There is a credit to spend, and still time to spend it. */
export function useMayBookMakeUp(bought: Package | undefined): boolean {
  const limits = { now: useNow(), timeZone: useArea().timeZone };
  if (bought?.status !== 'active' || bought.credits === 0) return false;
  return pickupBounds({ ...limits, noticeMinutes: BOOKING_NOTICE_MINUTES }, bought) !== null;
}
