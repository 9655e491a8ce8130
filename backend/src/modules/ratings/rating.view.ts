import type { Rating } from '@homebell/domain';
import type { RatingEntity } from './rating.entity.ts';

export function presentRating(rating: RatingEntity): Rating {
  const { rideId, parentId, driverId, stars, comment } = rating;
  return { rideId, parentId, driverId, stars, comment };
}
