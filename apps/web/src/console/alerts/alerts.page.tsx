import { useAlertQueue, useQueueCounts } from '@homebell/client';
import { ALERT_STATUSES } from '@homebell/domain';
import { mdiRadar } from '@mdi/js';
import { IconTile } from '../../common/parts.tsx';
import { useFormat } from '../parts/use-format.ts';
import { QueueList, QueueRow } from '../queue/queue-list.tsx';
import { QueuePage } from '../queue/queue-page.tsx';
import { StatusCounts, useChosenStatus } from '../queue/status-counts.tsx';
import { titleOfRide } from '../rides/ride-wording.ts';
import { AlertDetail } from './alert-detail.tsx';
import { ALERT_KINDS, ALERT_LOOKS } from './alert-looks.ts';

const ABOUT = {
  icon: mdiRadar,
  title: 'Watching every ride',
  message:
    "A lost signal, a late or missing driver, or a child who didn't come shows here at once.",
};

export function AlertsPage() {
  const format = useFormat();
  const counts = useQueueCounts().data?.alerts;
  const status = useChosenStatus(ALERT_STATUSES, counts);
  const queue = useAlertQueue(status);

  return (
    <QueuePage title="Ride alerts" about={ABOUT} detail={(id) => <AlertDetail id={id} />}>
      <StatusCounts looks={ALERT_LOOKS} counts={counts} chosen={status} />
      <QueueList query={queue} empty="There are no alerts here.">
        {(alert) => (
          <QueueRow
            leading={
              <IconTile icon={ALERT_KINDS[alert.kind].icon} tone={ALERT_LOOKS[alert.status].tone} />
            }
            title={ALERT_KINDS[alert.kind].title}
            subtitle={alert.ride ? titleOfRide(alert.ride) : 'A deleted ride'}
            footnote={`Raised ${format.ago(alert.raisedAt)}`}
          />
        )}
      </QueueList>
    </QueuePage>
  );
}
