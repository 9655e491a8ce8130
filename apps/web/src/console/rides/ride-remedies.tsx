import { useRideRemedy } from '@homebell/client';
import {
  canChangeStatus,
  isOpenStatus,
  RIDE_REMEDIES,
  type RideRemedy,
  type SupportRide,
} from '@homebell/domain';
import { Group } from '@mantine/core';
import { ActionDialog, NoteForm } from '../parts/action-dialog.tsx';
import { Card } from '../parts/detail.tsx';
import { CancelWarnings } from './cancel-warnings.tsx';

const WORDING: Record<RideRemedy, { label: string; title: string; effect: string }> = {
  'hand-back': {
    label: 'Change driver',
    title: 'Find another driver',
    effect:
      'This driver loses the ride and the search starts again. The parent and the driver are told.',
  },
  complete: {
    label: 'Complete ride',
    title: 'Complete this ride',
    effect:
      'Do this only when you know that the child has arrived. The parent is told so, and pays the fare.',
  },
  cancel: {
    label: 'Cancel ride',
    title: 'Cancel this ride',
    effect: 'The parent pays nothing for it. They and any driver are told.',
  },
};

export function RideRemedies({ ride }: { ride: SupportRide }) {
  return (
    <div hidden={!isOpenStatus(ride.status)}>
      <Card title="If the ride is stuck">
        <Group gap="sm" grow preventGrowOverflow={false}>
          <Remedy ride={ride} remedy="hand-back" />
          <Remedy ride={ride} remedy="complete" />
          <Remedy ride={ride} remedy="cancel" />
        </Group>
      </Card>
    </div>
  );
}

function Remedy({ ride, remedy }: { ride: SupportRide; remedy: RideRemedy }) {
  const { label, title, effect } = WORDING[remedy];
  const { mutateAsync } = useRideRemedy(ride.id, remedy);
  const isOffered = canChangeStatus(ride.status, RIDE_REMEDIES[remedy], 'agent');
  const form = (
    <NoteForm
      effect={effect}
      noteLabel="Why? The parent will read this"
      submitLabel={title}
      onSubmit={mutateAsync}
    />
  );
  return (
    <ActionDialog label={label} title={title} isOffered={isOffered}>
      {remedy === 'cancel' ? <CancelWarnings rideId={ride.id}>{form}</CancelWarnings> : form}
    </ActionDialog>
  );
}
