import { useQueueCounts, useSosQueue } from '@homebell/client';
import { SOS_ESCALATION_MINUTES, SOS_STATUSES } from '@homebell/domain';
import { Badge } from '@mantine/core';
import { mdiShieldCheckOutline } from '@mdi/js';
import { IconTile } from '../../common/parts.tsx';
import { ROLE_NAMES } from '../parts/contacts.tsx';
import { useFormat } from '../parts/use-format.ts';
import { QueueList, QueueRow } from '../queue/queue-list.tsx';
import { QueuePage } from '../queue/queue-page.tsx';
import { StatusCounts, useChosenStatus } from '../queue/status-counts.tsx';
import { SosDetail } from './sos-detail.tsx';
import { SOS_LOOKS } from './sos-looks.ts';

const ABOUT = {
  icon: mdiShieldCheckOutline,
  title: 'Watching for an SOS',
  message: `A new one sounds on every page until it is acknowledged. After ${SOS_ESCALATION_MINUTES} minutes, every agent is texted.`,
};

export function SosPage() {
  const format = useFormat();
  const counts = useQueueCounts().data?.sos;
  const status = useChosenStatus(SOS_STATUSES, counts);
  const queue = useSosQueue(status);

  return (
    <QueuePage title="SOS" about={ABOUT} detail={(id) => <SosDetail id={id} />}>
      <StatusCounts looks={SOS_LOOKS} counts={counts} chosen={status} />
      <QueueList query={queue} empty={`No SOS is ${SOS_LOOKS[status].label.toLowerCase()}.`}>
        {(sos) => (
          <QueueRow
            leading={<IconTile {...SOS_LOOKS[sos.status]} />}
            title={sos.raiser.name}
            subtitle={`${ROLE_NAMES[sos.raiser.role]}, ${sos.rideId ? 'about a ride' : 'with no ride'}`}
            footnote={`Pressed ${format.ago(sos.at)}`}
            badge={
              sos.status === 'open' && sos.escalatedAt && <Badge color="danger">Escalated</Badge>
            }
          />
        )}
      </QueueList>
    </QueuePage>
  );
}
