import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { ratingsApi } from './ratings.api.ts';

export const useRideRating = (rideId: string) =>
  useQuery({ queryKey: ['rides', rideId, 'rating'], queryFn: () => ratingsApi.read(rideId) });

export const useRateRide = () => useWrite(ratingsApi.give, ['rides']);
