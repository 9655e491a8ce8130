import { useQueueCounts, useTicketQueue } from '@homebell/client';
import { TICKET_STATUSES } from '@homebell/domain';
import { Badge } from '@mantine/core';
import { mdiForumOutline } from '@mdi/js';
import { Avatar } from '../../common/parts.tsx';
import { ROLE_NAMES } from '../parts/contacts.tsx';
import { useFormat } from '../parts/use-format.ts';
import { QueueList, QueueRow } from '../queue/queue-list.tsx';
import { QueuePage } from '../queue/queue-page.tsx';
import { StatusCounts, useChosenStatus } from '../queue/status-counts.tsx';
import { TicketView } from './ticket-view.tsx';
import { TICKET_LOOKS } from './ticket-looks.ts';

const ABOUT = {
  icon: mdiForumOutline,
  title: 'Questions from the app',
  message: 'When a parent or a driver writes to support, the chat becomes a ticket here.',
};

const SINCE = { waiting: 'Asked', answered: 'Answered', closed: 'Closed' };

export function TicketsPage() {
  const format = useFormat();
  const counts = useQueueCounts().data?.tickets;
  const status = useChosenStatus(TICKET_STATUSES, counts);
  const queue = useTicketQueue(status);

  return (
    <QueuePage title="Tickets" about={ABOUT} detail={(id) => <TicketView id={id} />}>
      <StatusCounts looks={TICKET_LOOKS} counts={counts} chosen={status} />
      <QueueList query={queue} empty="There are no tickets here.">
        {({ owner, lastText, since }) => (
          <QueueRow
            leading={<Avatar name={owner.name} />}
            title={owner.name}
            subtitle={lastText}
            footnote={`${SINCE[status]} ${format.ago(since)}`}
            badge={<Badge color="neutral">{ROLE_NAMES[owner.role]}</Badge>}
          />
        )}
      </QueueList>
    </QueuePage>
  );
}
