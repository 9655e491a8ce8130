import type { VerificationStatus } from '@homebell/domain';
import type { IconName, Tone } from '@homebell/ui';

export const VERIFICATION_LOOKS: Record<VerificationStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'timer-sand', tone: 'action' },
  approved: { icon: 'shield-check-outline', tone: 'done' },
  rejected: { icon: 'file-alert-outline', tone: 'attention' },
  suspended: { icon: 'pause-circle-outline', tone: 'attention' },
};
