import { firstName, type QueueCounts } from '@homebell/domain';
import { ActionIcon, Group, Text } from '@mantine/core';
import {
  mdiAccountSearchOutline,
  mdiAlarmLightOutline,
  mdiAlertOutline,
  mdiCardAccountDetailsOutline,
  mdiCreditCardOutline,
  mdiForumOutline,
  mdiLogout,
} from '@mdi/js';
import { NavLink } from 'react-router';
import { Avatar, Icon, type Look, Mark } from '../../common/parts.tsx';
import { useSignOut } from '../session/session.ts';
import classes from './frame.module.css';

interface QueueLinkProps extends Partial<Look> {
  to: string;
  icon: string;
  label: string;
  count?: number;
}

function QueueLink({ to, icon, label, count, tone = 'action' }: QueueLinkProps) {
  return (
    <NavLink to={to} className={classes.link}>
      <Icon path={icon} size={22} />
      {label}
      {!!count && (
        <span data-tone={tone} className={classes.count}>
          {count}
        </span>
      )}
    </NavLink>
  );
}

export function Sidebar({ agentName, counts }: { agentName: string; counts?: QueueCounts }) {
  const signOut = useSignOut();
  const alerts = counts && counts.alerts.childWaiting + counts.alerts.rideTrouble;
  const sos = counts && counts.sos.open + counts.sos.acknowledged;

  return (
    <header className={classes.sidebar}>
      <Group px="sm" wrap="nowrap">
        <Mark size={36} />
        <Text fz={20} fw={800}>
          Homebell
        </Text>
      </Group>
      <nav aria-label="Queues">
        <QueueLink to="/sos" icon={mdiAlarmLightOutline} label="SOS" count={sos} tone="danger" />
        <QueueLink
          to="/alerts"
          icon={mdiAlertOutline}
          label="Ride alerts"
          count={alerts}
          tone="attention"
        />
        <QueueLink
          to="/tickets"
          icon={mdiForumOutline}
          label="Tickets"
          count={counts?.tickets.waiting}
        />
        <QueueLink
          to="/drivers"
          icon={mdiCardAccountDetailsOutline}
          label="Drivers"
          count={counts?.drivers.pending}
        />
        <QueueLink to="/people" icon={mdiAccountSearchOutline} label="People" />
        <QueueLink to="/payments" icon={mdiCreditCardOutline} label="Payments" />
      </nav>
      <Group gap="sm" pl="sm" wrap="nowrap">
        <Avatar name={agentName} size={32} />
        <Text size="sm" fw={700} flex={1} truncate>
          {firstName(agentName)}
        </Text>
        <ActionIcon
          aria-label="Sign out"
          title="Sign out"
          variant="subtle"
          color="neutral"
          size={44}
          loading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          <Icon path={mdiLogout} />
        </ActionIcon>
      </Group>
    </header>
  );
}
