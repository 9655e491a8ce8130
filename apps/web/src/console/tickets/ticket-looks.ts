import type { TicketStatus } from '@homebell/domain';
import { mdiCheckCircleOutline, mdiClockOutline, mdiReplyOutline } from '@mdi/js';
import type { StatusLooks } from '../queue/status-counts.tsx';

export const TICKET_LOOKS: StatusLooks<TicketStatus> = {
  waiting: { label: 'Waiting', icon: mdiClockOutline, tone: 'attention' },
  answered: { label: 'Answered', icon: mdiReplyOutline, tone: 'action' },
  closed: { label: 'Closed', icon: mdiCheckCircleOutline, tone: 'done' },
};
