import type { Place } from '@homebell/domain';
import type { PlaceEntity } from './place.entity.ts';

export function presentPlace({ id, ownerId, label, addressText, lat, lng }: PlaceEntity): Place {
  return { id, ownerId, label, addressText, lat, lng };
}
