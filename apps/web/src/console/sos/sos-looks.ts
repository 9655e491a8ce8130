import type { SosStatus } from '@homebell/domain';
import { mdiAlarmLight, mdiCheckCircleOutline, mdiHeadset } from '@mdi/js';
import type { StatusLooks } from '../queue/status-counts.tsx';

export const SOS_LOOKS: StatusLooks<SosStatus> = {
  open: { label: 'Unanswered', icon: mdiAlarmLight, tone: 'danger' },
  acknowledged: { label: 'Acknowledged', icon: mdiHeadset, tone: 'attention' },
  resolved: { label: 'Resolved', icon: mdiCheckCircleOutline, tone: 'done' },
};
