import { Any, type EntityManager } from 'typeorm';
import { RideEntity } from '../../rides/ride.entity.ts';
import { OfferEntity } from './offer.entity.ts';

export interface OfferedRide {
  offer: OfferEntity;
  ride: RideEntity;
}

/** The last time that this driver was asked to take this ride. */
export function findLatestOffer(tx: EntityManager, driverId: string, rideId: string) {
  return tx.findOne(OfferEntity, { where: { driverId, rideId }, order: { id: 'DESC' } });
}

/** The offers that a driver hasn't answered, the one that ends soonest first. */
export async function findOpenOffers(tx: EntityManager, driverId: string): Promise<OfferedRide[]> {
  const offers = await tx.find(OfferEntity, {
    where: { driverId, state: 'open' },
    order: { expiresAt: 'ASC' },
  });
  if (offers.length === 0) return [];

  const rides = await tx.findBy(RideEntity, { id: Any(offers.map(({ rideId }) => rideId)) });
  return offers.flatMap((offer) =>
    rides.filter(({ id }) => id === offer.rideId).map((ride) => ({ offer, ride })),
  );
}
