import { checkStops, type Stop, stopsThrough } from '@homebell/domain';
import { type EntityManager, In } from 'typeorm';
import { enforce, notFound } from '../../common/errors/api.error.ts';
import { PlaceEntity } from '../places/place.entity.ts';

/** These places of the parent's, in order, if a ride can go through them. */
export async function readPlaces(
  tx: EntityManager,
  parentId: string,
  placeIds: string[],
): Promise<PlaceEntity[]> {
  const found = await tx.findBy(PlaceEntity, { id: In(placeIds), ownerId: parentId });
  const places = placeIds.flatMap((id) => found.filter((place) => place.id === id));
  if (places.length < placeIds.length) throw notFound('place');
  enforce(checkStops(places));
  return places;
}

export async function readStops(
  tx: EntityManager,
  parentId: string,
  placeIds: string[],
): Promise<Stop[]> {
  return stopsThrough(await readPlaces(tx, parentId, placeIds));
}
