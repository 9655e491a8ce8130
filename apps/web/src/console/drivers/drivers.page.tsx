import { useDriverQueue, useQueueCounts } from '@homebell/client';
import { VERIFICATION_STATUSES } from '@homebell/domain';
import { Badge } from '@mantine/core';
import { mdiCardAccountDetailsOutline } from '@mdi/js';
import { Avatar } from '../../common/parts.tsx';
import { useFormat } from '../parts/use-format.ts';
import { QueueList, QueueRow } from '../queue/queue-list.tsx';
import { QueuePage } from '../queue/queue-page.tsx';
import { QueueSearch, useSearchText } from '../queue/queue-search.tsx';
import { StatusCounts, useChosenStatus } from '../queue/status-counts.tsx';
import { DriverDetail } from './driver-detail.tsx';
import { DRIVER_LOOKS } from './driver-looks.ts';

const ABOUT = {
  icon: mdiCardAccountDetailsOutline,
  title: 'Nobody drives unchecked',
  message: 'New drivers, and those who change their documents, wait here for your review.',
};

export function DriversPage() {
  const format = useFormat();
  const q = useSearchText();
  const counts = useQueueCounts().data?.drivers;
  const status = useChosenStatus(VERIFICATION_STATUSES, counts);
  const queue = useDriverQueue(q ? { q } : { status });

  return (
    <QueuePage title="Drivers" about={ABOUT} detail={(id) => <DriverDetail id={id} />}>
      <StatusCounts looks={DRIVER_LOOKS} counts={counts} chosen={q ? undefined : status} />
      <QueueSearch label="Name, phone or plate" />
      <QueueList query={queue} empty={q ? 'No driver matches that.' : 'There are no drivers here.'}>
        {({ name, photoUrl, vehicle, submittedAt, verificationStatus }) => {
          const { label, tone } = DRIVER_LOOKS[verificationStatus];
          return (
            <QueueRow
              leading={<Avatar name={name} photoUrl={photoUrl} />}
              title={name}
              subtitle={`${vehicle.plate} · ${vehicle.make} ${vehicle.model}`}
              footnote={`Submitted ${format.ago(submittedAt)}`}
              badge={q && <Badge color={tone}>{label}</Badge>}
            />
          );
        }}
      </QueueList>
    </QueuePage>
  );
}
