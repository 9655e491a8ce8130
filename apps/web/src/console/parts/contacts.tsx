import { type Contact, formatPhone, type Ride, type Role } from '@homebell/domain';
import { ActionIcon, Anchor, Box, Group, Paper, Text } from '@mantine/core';
import { mdiPhone } from '@mdi/js';
import { Link } from 'react-router';
import { Avatar, Icon } from '../../common/parts.tsx';
import { Columns } from './detail.tsx';

export const ROLE_NAMES: Record<Role, string> = {
  parent: 'Parent',
  driver: 'Driver',
  agent: 'Agent',
};

/** Its spaces don't break, since a number split over two lines is easily misread. */
export const describePhone = (phone: Contact['phone']) =>
  phone ? formatPhone(phone).replaceAll(' ', '\u00a0') : 'No phone';

export function PhoneLink({ phone }: Pick<Contact, 'phone'>) {
  if (!phone) return describePhone(phone);
  return (
    <Anchor href={`tel:${phone}`} inherit underline="always">
      {formatPhone(phone)}
    </Anchor>
  );
}

export function RoleAndPhone({ contact }: { contact: Contact }) {
  return (
    <>
      {ROLE_NAMES[contact.role]} · <PhoneLink phone={contact.phone} />
    </>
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
              <Anchor component={Link} to={`/people/${id}`} fw={700} lh={1.4}>
                {name}
              </Anchor>
              <Text size="sm" c="dimmed">
                {describe(id, role)} · {describePhone(phone)}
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
