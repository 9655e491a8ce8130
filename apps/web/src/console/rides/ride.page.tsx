import { Stack, Title } from '@mantine/core';
import { useParams } from 'react-router';
import { RidePanel } from './ride-panel.tsx';

/** A ride with no alert, as reached from a ticket or a payment. */
export function RidePage() {
  const { id = '' } = useParams();
  return (
    <Stack gap="lg" p="xl" maw="64rem" mx="auto">
      <Title>Ride</Title>
      <RidePanel key={id} rideId={id} />
    </Stack>
  );
}
