import { skipToken, useQuery } from '@tanstack/react-query';
import { sosApi } from './sos.api.ts';

const REREAD_MS = 3000;

/** An SOS may have no ride and so no socket. It is read again until it is resolved. */
export const useOwnSos = (id: string | null) =>
  useQuery({
    queryKey: ['sos', id],
    queryFn: id ? () => sosApi.read(id) : skipToken,
    refetchInterval: ({ state }) => state.data?.status !== 'resolved' && REREAD_MS,
  });
