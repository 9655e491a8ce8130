import type { Rating, RatingInput, RideRating } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const ratingsApi = {
  read: (rideId: string) => http.get<RideRating>(`/rides/${rideId}/rating`),
  give: ({ rideId, ...input }: RatingInput & { rideId: string }) =>
    http.post<Rating>(`/rides/${rideId}/rating`, input),
};
