import { type AlertKind, type AlertStatus, OVERDUE_MINUTES } from '@homebell/domain';
import {
  mdiAccessPointOff,
  mdiAccountAlertOutline,
  mdiAccountQuestionOutline,
  mdiAlertOutline,
  mdiCarOff,
  mdiCheckCircleOutline,
  mdiClockAlertOutline,
  mdiMapMarkerAlertOutline,
} from '@mdi/js';
import type { StatusLooks } from '../queue/status-counts.tsx';

export const ALERT_LOOKS: StatusLooks<AlertStatus> = {
  childWaiting: { label: 'Call the parent', icon: mdiAccountAlertOutline, tone: 'attention' },
  rideTrouble: { label: 'Check the ride', icon: mdiAlertOutline, tone: 'action' },
  closed: { label: 'Closed', icon: mdiCheckCircleOutline, tone: 'done' },
};

export const ALERT_KINDS: Record<AlertKind, { title: string; icon: string; advice: string }> = {
  noDriver: {
    title: 'No driver found',
    icon: mdiCarOff,
    advice: 'Nobody is coming for this child. Call the parent until you reach them.',
  },
  childAbsent: {
    title: "Child didn't come",
    icon: mdiAccountQuestionOutline,
    advice: 'The driver waited and left. Call the parent until you know where the child is.',
  },
  strayPickup: {
    title: 'Child may be in the car',
    icon: mdiAccountAlertOutline,
    advice:
      'A driver with no signal picked the child up, though the ride had been cancelled or taken from them. Call the parent and the driver.',
  },
  signalLost: {
    title: 'Signal lost',
    icon: mdiAccessPointOff,
    advice:
      "The driver's phone has gone quiet. Call the driver. This clears by itself if the signal returns.",
  },
  driverLate: {
    title: 'Driver late or missing',
    icon: mdiClockAlertOutline,
    advice: "Call the driver. If they can't get there soon, change the driver.",
  },
  overdue: {
    title: 'Ride overdue',
    icon: mdiClockAlertOutline,
    advice: `The pickup or drop-off is ${OVERDUE_MINUTES} minutes overdue. Call the driver, and find out where the child is.`,
  },
  distantDropOff: {
    title: 'Dropped off elsewhere',
    icon: mdiMapMarkerAlertOutline,
    advice: "The drop-off wasn't at the destination. The driver's reason is in the timeline.",
  },
};
