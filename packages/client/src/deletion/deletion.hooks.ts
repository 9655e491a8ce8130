import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { deletionApi } from './deletion.api.ts';

/** It follows the user's rides, and is never taken from the cache. */
export const useDeletionPreview = () =>
  useQuery({ queryKey: ['rides', 'deletionPreview'], queryFn: deletionApi.preview, gcTime: 0 });

export const useRequestDeletion = () =>
  useWrite(deletionApi.request, ['profile', 'rides', 'packages', 'payments', 'driver', 'offers']);

export const useWithdrawDeletion = () => useWrite(deletionApi.withdraw, ['profile']);
