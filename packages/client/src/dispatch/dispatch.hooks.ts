import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { dispatchApi } from './dispatch.api.ts';

/** An offer may last only seconds, so a cached list is never fresh. */
export const useOffers = () =>
  useQuery({ queryKey: ['offers'], queryFn: dispatchApi.offers, staleTime: 0 });

export const useAcceptOffer = () => useWrite(dispatchApi.accept, ['offers', 'rides']);

export const useDeclineOffer = () => useWrite(dispatchApi.decline, ['offers']);

export const useHandBackRide = () => useWrite(dispatchApi.handBack, ['rides']);

export const useSayRunningLate = () => useWrite(dispatchApi.sayRunningLate, ['rides']);
