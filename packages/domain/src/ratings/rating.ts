import type { Refusal } from '../api/api.types.ts';
import type { Ride } from '../rides/ride.types.ts';

export const MAX_STARS = 5;

export interface RatingInput {
  stars: number;
  comment?: string;
}

export interface Rating {
  rideId: string;
  parentId: string;
  driverId: string;
  stars: number;
  comment: string | null;
}

export interface RideRating {
  /** Null until the parent gives one. */
  rating: Rating | null;
}

export function checkRatable({ status }: Pick<Ride, 'status'>): Refusal | null {
  if (status === 'completed') return null;
  return { code: 'notCompleted', message: 'Only a completed ride can be rated.' };
}
