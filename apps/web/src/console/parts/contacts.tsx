import { type Contact, formatPhone, type Ride, type Role } from '@homebell/domain';
import { ActionIcon, Anchor, Box, Group, Paper, Text } from '@mantine/core';
import { mdiPhone } from '@mdi/js';
import { Avatar, Icon } from '../../common/parts.tsx';
import { Columns } from './detail.tsx';

export const ROLE_NAMES: Record<Role, string> = {
  parent: 'Parent',
  driver: 'Driver',
  agent: 'Agent',
};

export function PhoneLink({ phone }: Pick<Contact, 'phone'>) {
  if (!phone) return 'Account deleted';
  return (
    <Anchor href={`tel:${phone}`} inherit underline="always" style={{ whiteSpace: 'nowrap' }}>
      {formatPhone(phone)}
    </Anchor>
  );
}

interface PeopleToCallProps {
  contacts: Contact[];
  /** Tells the ride's driver from those that it had before. */
  ride?: Ride;
}

export function PeopleToCall({ contacts, ride }: PeopleToCallProps) {
  const describe = (id: string, role: Role) =>
    ride && role === 'driver' && id !== ride.driverId ? 'Earlier driver' : ROLE_NAMES[role];
  return (
    <Columns>
      {contacts.map(({ id, name, role, phone }) => (
        <Paper key={id} px="lg" py="md">
          <Group wrap="nowrap">
            <Avatar name={name} />
            <Box flex={1} miw={0}>
              <Text fw={700}>{name}</Text>
              <Text size="sm" c="dimmed">
                {describe(id, role)} · {phone ? formatPhone(phone) : 'Account deleted'}
              </Text>
            </Box>
            {phone && (
              <ActionIcon
                component="a"
                href={`tel:${phone}`}
                aria-label={`Call ${name}`}
                variant="light"
                size={44}
              >
                <Icon path={mdiPhone} />
              </ActionIcon>
            )}
          </Group>
        </Paper>
      ))}
    </Columns>
  );
}
