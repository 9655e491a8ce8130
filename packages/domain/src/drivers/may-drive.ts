import type { Refusal } from '../api/api.types.ts';
import type { LocalDate } from '../time/local-time.ts';
import type { Driver } from './driver.types.ts';

const NOT_APPROVED = {
  pending: 'Awaiting verification',
  rejected: "Your documents weren't approved",
  suspended: 'Your account is suspended',
};

/** A licence must expire in the future, so it no longer counts on its expiry date. */
export function checkMayDrive(
  { verificationStatus, licenceExpiry }: Pick<Driver, 'verificationStatus' | 'licenceExpiry'>,
  today: LocalDate,
): Refusal | null {
  if (verificationStatus !== 'approved') {
    return { code: 'notVerified', message: NOT_APPROVED[verificationStatus] };
  }
  if (licenceExpiry <= today)
    return { code: 'licenceExpired', message: 'Your licence has expired' };
  return null;
}
