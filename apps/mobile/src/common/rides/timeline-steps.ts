import { type Instant, isOpenStatus, type RideDetail } from '@homebell/domain';
import { t } from 'i18next';
import { placeName } from './describe-ride.ts';

interface TimelineStep {
  label: string;
  /** Null for a step that is still to come. */
  at: Instant | null;
  note?: string | null;
  /** The ride ended here without a drop-off. */
  isSetback?: boolean;
}

function statusSteps({ timeline, cancelReason }: RideDetail) {
  const firstAssigned = timeline.findIndex(({ status }) => status === 'assigned');
  return timeline.flatMap(({ status, at, note }, index) => {
    const isFirstSearch = status === 'searching' && (firstAssigned < 0 || index < firstAssigned);
    if (status === 'pendingPayment' || status === 'scheduled' || isFirstSearch) return [];
    const step = status === 'cancelled' && cancelReason === 'childAbsent' ? cancelReason : status;
    const isSetback = status === 'cancelled' || status === 'noDriver';
    return [{ label: t(`rideParts.steps.${step}`), at, note, isSetback }];
  });
}

function stopSteps({ stops }: RideDetail) {
  return stops.flatMap((stop) => {
    if (stop.kind !== 'stop' || !stop.doneAt) return [];
    return [{ label: t('rideParts.steps.stopped', { place: placeName(stop) }), at: stop.doneAt }];
  });
}

/** What has happened on the day, in order, and then the stops that are left. */
export function timelineSteps(ride: RideDetail): TimelineStep[] {
  const past = [...statusSteps(ride), ...stopSteps(ride)].sort((a, b) => a.at.localeCompare(b.at));
  const ahead = ride.stops
    .filter(({ doneAt }) => !doneAt && isOpenStatus(ride.status))
    .map((stop) => ({
      label: t(`rideParts.steps.${stop.kind}`, { place: placeName(stop) }),
      at: null,
    }));
  return [...past, ...ahead];
}
