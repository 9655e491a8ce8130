import type { Refusal } from '../api/api.types.ts';
import type { VerificationStatus } from '../drivers/driver.types.ts';
import type { LocalDate } from '../time/local-time.ts';

export type Verdict = Exclude<VerificationStatus, 'pending'>;

const VERDICTS_OPEN: Record<VerificationStatus, Verdict[]> = {
  pending: ['approved', 'rejected'],
  approved: ['suspended'],
  rejected: ['approved'],
  suspended: ['approved'],
};

export function checkVerdict(status: VerificationStatus, verdict: Verdict): Refusal | null {
  if (VERDICTS_OPEN[status].includes(verdict)) return null;
  const message = `This driver is ${status === 'pending' ? 'waiting for review' : `already ${status}`}.`;
  return { code: 'wrongStatus', message };
}

export function checkApproval(
  dates: { licenceExpiry: LocalDate; backgroundCheckDate: LocalDate },
  today: LocalDate,
): Refusal | null {
  if (dates.licenceExpiry <= today) {
    const message = 'This licence has expired. The driver must send a current one first.';
    return { code: 'licenceExpired', message };
  }
  if (dates.backgroundCheckDate > today) {
    return { code: 'checkInFuture', message: "The background check can't be in the future." };
  }
  return null;
}
