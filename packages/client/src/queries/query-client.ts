import { QueryClient } from '@tanstack/react-query';
import { RequestError } from '../connection/request.error.ts';

const FRESH_MS = 30_000;
const READ_RETRIES = 1;

/** How long a reply is kept for reading offline. */
export const CACHE_LIFE_MS = 14 * 24 * 60 * 60 * 1000;

/**
 * Requests are tried even when the device thinks it is offline: a paused read would show a skeleton
 * for ever, and a paused write would go through long after its screen was left.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: FRESH_MS,
        gcTime: CACHE_LIFE_MS,
        retry: (failures, error) =>
          failures < READ_RETRIES && error instanceof RequestError && error.isPassing,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
