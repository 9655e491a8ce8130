import { useSupportRide } from '@homebell/client';
import { Button, Group, Stack, Title } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Icon } from '../../common/parts.tsx';
import { QueryView } from '../parts/query-view.tsx';
import { RidePanel } from './ride-panel.tsx';
import { RideStatusBadge } from './ride-status-badge.tsx';
import { titleOfRide } from './ride-wording.ts';

/** A ride on its own, as reached from a person, a ticket or a payment. */
export function RidePage() {
  const { id = '' } = useParams();
  return (
    <Stack key={id} gap="lg" p={{ base: 'lg', md: 'xl' }} maw="64rem" mx="auto">
      <BackButton />
      <QueryView query={useSupportRide(id)}>
        {(ride) => (
          <>
            <Group gap="sm">
              <Title size="h2" miw={0}>
                {titleOfRide(ride)}
              </Title>
              <RideStatusBadge status={ride.status} />
            </Group>
            <RidePanel ride={ride} />
          </>
        )}
      </QueryView>
    </Stack>
  );
}

function BackButton() {
  const navigate = useNavigate();
  const isFirstPageOfTab = useLocation().key === 'default';
  if (isFirstPageOfTab) return null;
  return (
    <Button
      variant="subtle"
      leftSection={<Icon path={mdiArrowLeft} />}
      w="fit-content"
      mx={-12}
      my={-8}
      onClick={() => void navigate(-1)}
    >
      Back
    </Button>
  );
}
