import type { Ride } from '@homebell/domain';

/** Quick Ride's params for the same child and route. */
export const sameRideAgain = ({ childId, stops }: Ride) => ({
  childId: childId ?? undefined,
  placeIds: stops.map(({ placeId }) => placeId),
});
