import { useLiveRide, useRideRating } from '@homebell/client';
import { MAX_STARS, type Ride, type Stop } from '@homebell/domain';
import { Text } from '@mantine/core';
import { Plate } from '../../common/parts.tsx';
import { nameOfStop } from '../../map/stop-pins.ts';
import { Facts } from '../parts/detail.tsx';
import { useFormat } from '../parts/use-format.ts';
import { RideStatusBadge } from './ride-status-badge.tsx';
import { CANCEL_REASONS } from './ride-wording.ts';

export function RideFacts({ ride }: { ride: Ride }) {
  const format = useFormat();
  const { etaAt, position, signalLost } = useLiveRide(ride, (live) => live);
  const rating = useRideRating(ride.id).data?.rating;
  const { status, child, driver, cancelReason, cancelFeeMinor } = ride;
  const eta = etaAt && format.time(etaAt);
  const stops = ride.stops.map((stop) => [nameOfStop(stop), <Address stop={stop} />] as const);

  return (
    <Facts
      facts={{
        Status: <RideStatusBadge status={status} />,
        Reason: cancelReason && CANCEL_REASONS[cancelReason],
        'Booked for': format.when(ride.scheduledAt),
        'Driver expected': (status === 'assigned' || status === 'driverArriving') && eta,
        'Drop-off expected': status === 'onboard' && eta,
        'Car last seen':
          position && `${format.ago(position.at)}${signalLost ? ', signal lost' : ''}`,
        ...Object.fromEntries(stops),
        Child: child && `${child.name}, aged ${child.age}`,
        "Parent's notes": child?.notes && <q>{child.notes}</q>,
        Car: driver && `${driver.vehicle.make} ${driver.vehicle.model}`,
        Plate: driver && <Plate plate={driver.vehicle.plate} />,
        Fare: format.money(ride.fareMinor),
        'Cancellation fee': cancelFeeMinor > 0 && format.money(cancelFeeMinor),
        "Parent's rating": rating && `${rating.stars} out of ${MAX_STARS}`,
        "Parent's comment": rating?.comment && <q>{rating.comment}</q>,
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
