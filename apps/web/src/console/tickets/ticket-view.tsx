import { useCloseTicket, useTicket, useTicketMessages } from '@homebell/client';
import { Badge, Button, Paper } from '@mantine/core';
import { Avatar } from '../../common/parts.tsx';
import { RoleAndPhone } from '../parts/contacts.tsx';
import { Card, DetailHeader } from '../parts/detail.tsx';
import { PaymentsLink, RidesLink } from '../parts/person-links.tsx';
import { Problem, QueryView } from '../parts/query-view.tsx';
import { BalanceIfErased } from '../payments/balance-card.tsx';
import { RideLinks } from '../rides/ride-links.tsx';
import { Conversation } from './conversation.tsx';
import classes from './conversation.module.css';
import { ReplyBox } from './reply-box.tsx';
import { TICKET_LOOKS } from './ticket-looks.ts';

export function TicketView({ id }: { id: string }) {
  const messages = useTicketMessages(id);
  const close = useCloseTicket(id);
  const [last] = messages.data ?? [];

  return (
    <QueryView query={useTicket(id)}>
      {({ owner, status, nextRides, actions }) => (
        <>
          <DetailHeader
            leading={<Avatar name={owner.name} size={48} />}
            title={owner.name}
            badges={<Badge color={TICKET_LOOKS[status].tone}>{TICKET_LOOKS[status].label}</Badge>}
            subtitle={<RoleAndPhone contact={owner} />}
          >
            <RidesLink person={owner} />
            <PaymentsLink person={owner} />
            {last && status !== 'closed' && (
              <Button
                variant="light"
                loading={close.isPending}
                onClick={() => close.mutate({ lastMessageId: last.id })}
              >
                Close ticket
              </Button>
            )}
          </DetailHeader>
          <Problem error={close.error} />
          <BalanceIfErased owner={owner} />
          {nextRides.length > 0 && (
            <Card title="Next rides">
              <RideLinks rides={nextRides} />
            </Card>
          )}
          <Paper className={classes.chat}>
            <Conversation query={messages} actions={actions} />
            {owner.phone && <ReplyBox ticketId={id} />}
          </Paper>
        </>
      )}
    </QueryView>
  );
}
