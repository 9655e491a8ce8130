import { addHours } from 'date-fns';
import type { Instant } from '../time/local-time.ts';

export const DELETION_GRACE_DAYS = 14;

/** What asking for the account's deletion would do right now. */
export interface DeletionPreview {
  /** A parent's are cancelled, and a driver's are handed back. */
  ridesGivenUp: number;
  refundMinor: number;
  /** It takes away today's ride home from a child who has been taken to school. */
  strandsChild: boolean;
  /** That ride goes on to its end. */
  hasChildAboard: boolean;
  /** The prepaid balance that support will have to pay back, once the refunds are in it. */
  payOutMinor: number;
}

/** The last moment at which a request can be withdrawn. The account is erased straight after. */
export function erasureTime(requestedAt: Date | Instant): Date {
  return addHours(requestedAt, DELETION_GRACE_DAYS * 24);
}
