import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { driversApi } from './drivers.api.ts';

const LINKS_FRESH_MS = 10 * 60 * 1000;

export const useDriver = () => useQuery({ queryKey: ['driver'], queryFn: driversApi.read });

/** The links soon expire, so they are renewed while on screen and never stored. */
export const useDriverDocuments = ({ enabled = true } = {}) =>
  useQuery({
    queryKey: ['driver', 'documents'],
    queryFn: driversApi.documents,
    refetchInterval: LINKS_FRESH_MS,
    gcTime: 0,
    enabled,
  });

export const useSetOnline = () => useWrite(driversApi.setOnline, ['driver', 'offers'], 'online');

export const useSubmitDocuments = () =>
  useWrite(driversApi.submitDocuments, ['driver', 'offers', 'rides']);
