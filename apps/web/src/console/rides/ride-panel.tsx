import { useLiveRide, useRideRating } from '@homebell/client';
import type { Stop, SupportRide } from '@homebell/domain';
import { Stack, Text } from '@mantine/core';
import { Plate } from '../../common/parts.tsx';
import { LiveRideMap } from '../../map/live-ride-map.tsx';
import type { MapPin } from '../../map/map.types.ts';
import { PeopleToCall } from '../parts/contacts.tsx';
import { Card, Columns, Facts, MapCard } from '../parts/detail.tsx';
import { ActionHistory, History } from '../parts/history.tsx';
import { useFormat } from '../parts/use-format.ts';
import { RideRemedies } from './ride-remedies.tsx';
import { RideStatusBadge } from './ride-status-badge.tsx';
import { RIDE_STATUSES, titleOfRide } from './ride-wording.ts';

const nameOfStop = ({ kind, order }: Stop) =>
  ({ pickup: 'From', stop: `Stop ${order}`, dropoff: 'To' })[kind];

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
  const stops = ride.stops.map((stop): MapPin => ({
    ...stop,
    tone: 'action',
    isFilled: stop.kind === 'dropoff',
  }));
  const pins = [...stops, ...morePins];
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

function RideFacts({ ride }: { ride: SupportRide }) {
  const format = useFormat();
  const { etaAt, position, signalLost } = useLiveRide(ride, (live) => live);
  const rating = useRideRating(ride.id).data?.rating;
  const { child, driver } = ride;
  const stops = ride.stops.map((stop) => [nameOfStop(stop), <Address stop={stop} />] as const);

  return (
    <Facts
      facts={{
        Status: <RideStatusBadge status={ride.status} />,
        'Booked for': format.when(ride.scheduledAt),
        [ride.status === 'onboard' ? 'Drop-off expected' : 'Driver expected']:
          ride.status !== 'arrived' && etaAt && format.time(etaAt),
        'Car last seen':
          position && `${format.ago(position.at)}${signalLost ? ', signal lost' : ''}`,
        ...Object.fromEntries(stops),
        "Child's age": child && String(child.age),
        "Parent's notes": child?.notes && <Text size="sm">{child.notes}</Text>,
        Car: driver && `${driver.vehicle.make} ${driver.vehicle.model}`,
        Plate: driver && <Plate plate={driver.vehicle.plate} />,
        "Parent's rating": rating && `${rating.stars} out of 5`,
        "Parent's comment": rating?.comment && <Text size="sm">{rating.comment}</Text>,
      }}
    />
  );
}

function Address({ stop }: { stop: Stop }) {
  return (
    <>
      {stop.label}
      <Text size="sm" c="dimmed">
        {stop.addressText}
      </Text>
    </>
  );
}
