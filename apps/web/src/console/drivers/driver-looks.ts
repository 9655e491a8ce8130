import type { VerificationStatus } from '@homebell/domain';
import {
  mdiCheckDecagramOutline,
  mdiClockOutline,
  mdiCloseCircleOutline,
  mdiPauseCircleOutline,
} from '@mdi/js';
import type { StatusLooks } from '../queue/status-counts.tsx';

export const DRIVER_LOOKS: StatusLooks<VerificationStatus> = {
  pending: { label: 'To review', icon: mdiClockOutline, tone: 'action' },
  approved: { label: 'Approved', icon: mdiCheckDecagramOutline, tone: 'done' },
  rejected: { label: 'Rejected', icon: mdiCloseCircleOutline, tone: 'neutral' },
  suspended: { label: 'Suspended', icon: mdiPauseCircleOutline, tone: 'attention' },
};
