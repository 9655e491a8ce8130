import { useCloseTicket, useTicket, useTicketMessages } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Anchor, Badge, Button, Group, Paper, Stack } from '@mantine/core';
import { Link } from 'react-router';
import { Avatar } from '../../common/parts.tsx';
import { PhoneLink, ROLE_NAMES } from '../parts/contacts.tsx';
import { Card, DetailHeader } from '../parts/detail.tsx';
import { Problem, QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import { BalanceIfErased } from '../payments/balance-card.tsx';
import { PaymentsLink } from '../payments/payments-link.tsx';
import { RideStatusBadge } from '../rides/ride-panel.tsx';
import { titleOfRide } from '../rides/ride-wording.ts';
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
            subtitle={
              <>
                {ROLE_NAMES[owner.role]} · <PhoneLink phone={owner.phone} />
              </>
            }
          >
            {owner.role === 'parent' && <PaymentsLink parent={owner} />}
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
          {nextRides.length > 0 && <NextRides rides={nextRides} />}
          <Paper className={classes.chat}>
            <Conversation query={messages} actions={actions} />
            <ReplyBox ticketId={id} />
          </Paper>
        </>
      )}
    </QueryView>
  );
}

function NextRides({ rides }: { rides: Ride[] }) {
  const format = useFormat();
  return (
    <Card title="Next rides">
      <Stack gap="sm">
        {rides.map((ride) => (
          <Group key={ride.id} justify="space-between" wrap="nowrap">
            <Anchor component={Link} to={`/rides/${ride.id}`} fw={700} miw={0}>
              {titleOfRide(ride)}, {format.when(ride.scheduledAt)}
            </Anchor>
            <RideStatusBadge status={ride.status} />
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
