import type { Ride } from '@homebell/domain';
import { Anchor, Group, Stack, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { Link } from 'react-router';
import { useFormat } from '../parts/use-format.ts';
import { RideStatusBadge } from './ride-status-badge.tsx';
import { titleOfRide } from './ride-wording.ts';

export function RideLinks({ rides }: { rides: Ride[] }) {
  const format = useFormat();
  return (
    <Stack>
      {rides.map((ride) => (
        <Anchor key={ride.id} component={Link} to={`/rides/${ride.id}`} underline="never">
          <Text fw={700}>{titleOfRide(ride)}</Text>
          <Group justify="space-between" gap={0}>
            <Text size="sm" c="dimmed">
              {upperFirst(format.when(ride.scheduledAt))}
            </Text>
            <RideStatusBadge status={ride.status} />
          </Group>
        </Anchor>
      ))}
    </Stack>
  );
}
