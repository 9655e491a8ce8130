import { addMinutes, max } from 'date-fns';

export const SHARE_AFTERLIFE_MINUTES = 10;

interface RideEnd {
  plannedEndAt: Date;
  endedAt: Date | null;
}

/** A link lasts for as long as its ride, however late that runs, and a little longer. */
export function shareExpiry({ endedAt, plannedEndAt }: RideEnd, now: Date): Date {
  return addMinutes(endedAt ?? max([plannedEndAt, now]), SHARE_AFTERLIFE_MINUTES);
}

export const haveSharesExpired = (ride: RideEnd, now: Date) => now >= shareExpiry(ride, now);
