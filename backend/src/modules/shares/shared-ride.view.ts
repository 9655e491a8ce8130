import { firstName, type Ride, type SharedRide } from '@homebell/domain';

export function presentSharedRide(ride: Ride): SharedRide {
  return {
    id: ride.id,
    status: ride.status,
    scheduledAt: ride.scheduledAt,
    endedAt: ride.endedAt,
    childFirstName: ride.child && firstName(ride.child.name),
    driver: ride.driver,
    stops: ride.stops.map(({ order, kind, lat, lng, doneAt }) => ({
      order,
      kind,
      lat,
      lng,
      doneAt,
    })),
    position: ride.position,
    etaAt: ride.etaAt,
    signalLost: ride.signalLost,
  };
}
