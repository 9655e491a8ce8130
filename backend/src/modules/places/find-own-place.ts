import type { EntityManager } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { PlaceEntity } from './place.entity.ts';

export async function findOwnPlace(
  tx: EntityManager,
  ownerId: string,
  id: string,
): Promise<PlaceEntity> {
  const place = await tx.findOneBy(PlaceEntity, { id, ownerId });
  if (!place) throw notFound('place');
  return place;
}
