import type { SupportRide } from '@homebell/domain';
import { Stack } from '@mantine/core';
import { LiveRideMap } from '../../map/live-ride-map.tsx';
import type { MapPin } from '../../map/map.types.ts';
import { pinOfStop } from '../../map/stop-pins.ts';
import { PeopleToCall } from '../parts/contacts.tsx';
import { Card, Columns, MapCard } from '../parts/detail.tsx';
import { ActionHistory, History } from '../parts/history.tsx';
import { RideFacts } from './ride-facts.tsx';
import { RideRemedies } from './ride-remedies.tsx';
import { RIDE_STATUSES, titleOfRide } from './ride-wording.ts';

/** All that an agent needs about a ride: whom to call, where the car is, and what has happened. */
export function RidePanel({ ride }: { ride: SupportRide }) {
  return (
    <>
      <PeopleToCall contacts={ride.contacts} ride={ride} />
      <RideMap ride={ride} />
      <RideRecord ride={ride} />
    </>
  );
}

export function RideMap({ ride, morePins = [] }: { ride: SupportRide; morePins?: MapPin[] }) {
  const pins = [...ride.stops.map(pinOfStop), ...morePins];
  if (pins.length === 0) return null;
  return (
    <MapCard>
      <LiveRideMap ride={ride} pins={pins} />
    </MapCard>
  );
}

export function RideRecord({ ride }: { ride: SupportRide }) {
  const timeline = ride.timeline.map((entry) => ({
    ...entry,
    title: RIDE_STATUSES[entry.status].label,
  }));
  return (
    <Columns>
      <Card title={titleOfRide(ride)}>
        <RideFacts ride={ride} />
      </Card>
      <Stack gap="lg">
        <RideRemedies ride={ride} />
        <ActionHistory title="What support did" actions={ride.actions} />
        <History title="Timeline" entries={timeline} />
      </Stack>
    </Columns>
  );
}
