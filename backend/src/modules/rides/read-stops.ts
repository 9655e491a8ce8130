import { checkStops, type Stop, stopsThrough } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { enforce } from '../../common/errors/api.error.ts';
import { findOwnPlace } from '../places/find-own-place.ts';

/** The stops of a ride through these places of the parent's. */
export async function readStops(
  tx: EntityManager,
  parentId: string,
  placeIds: string[],
): Promise<Stop[]> {
  const places = [];
  for (const id of placeIds) places.push(await findOwnPlace(tx, parentId, id));
  enforce(checkStops(places));
  return stopsThrough(places);
}
