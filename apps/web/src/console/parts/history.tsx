import type { AgentAction, AgentActionKind, Instant } from '@homebell/domain';
import { Group, Text } from '@mantine/core';
import classes from './detail.module.css';
import { Card } from './detail.tsx';
import { useFormat } from './use-format.ts';

interface Happening {
  title: string;
  at: Instant;
  note?: string | null;
}

export function Happenings({ entries }: { entries: Happening[] }) {
  const format = useFormat();
  return (
    <ol className={classes.history}>
      {entries.map((entry, index) => (
        <li key={index}>
          <Group justify="space-between" align="baseline" style={{ gap: '0 12px' }}>
            <Text fw={700} miw={0}>
              {entry.title}
            </Text>
            <Text size="sm" c="dimmed">
              {format.when(entry.at)}
            </Text>
          </Group>
          {entry.note && <Text size="sm">{entry.note}</Text>}
        </li>
      ))}
    </ol>
  );
}

/** A card of what happened when. With nothing to tell, it draws nothing. */
export function History({ title, entries }: { title: string; entries: Happening[] }) {
  if (entries.length === 0) return null;
  return (
    <Card title={title}>
      <Happenings entries={entries} />
    </Card>
  );
}

const DEEDS: Record<AgentActionKind, string> = {
  sosAcknowledged: 'acknowledged it',
  sosResolved: 'resolved it',
  parentReached: 'reached the parent',
  alertClosed: 'closed an alert',
  rideCompleted: 'completed the ride',
  rideCancelled: 'cancelled the ride',
  rideHandedBack: 'asked for another driver',
  driverApproved: 'approved the driver',
  driverRejected: 'rejected the documents',
  driverSuspended: 'suspended the driver',
  ticketClosed: 'closed the ticket',
  refunded: 'gave a refund',
};

export const describeAction = ({ agentName, kind }: AgentAction) => `${agentName} ${DEEDS[kind]}`;

export function ActionHistory({ title, actions }: { title: string; actions: AgentAction[] }) {
  const entries = actions.map((action) => ({ ...action, title: describeAction(action) }));
  return <History title={title} entries={entries} />;
}
