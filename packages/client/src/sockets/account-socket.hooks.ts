import type { AccountFrame } from '@homebell/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { accountApi } from '../account/account.api.ts';
import { CacheRefresher } from './internal/cache-refresher.ts';
import { outdatedBy } from './internal/outdated-by.ts';
import { ServerSocket, type SocketState } from './server-socket.ts';

/** Keeps every query fresh. An app mounts it once, for as long as a user is signed in. */
export function useAccountSocket(onFrame?: (frame: AccountFrame) => void): SocketState {
  const queryClient = useQueryClient();
  const [state, setState] = useState<SocketState>('connecting');
  const hear = useEffectEvent((frame: AccountFrame) => onFrame?.(frame));

  useEffect(() => {
    const cache = new CacheRefresher(queryClient);
    const socket = new ServerSocket<AccountFrame>({
      path: '/account',
      checkAccess: accountApi.profile,
      onFrame(frame) {
        for (const resource of outdatedBy(frame)) cache.refresh(resource);
        hear(frame);
      },
      onState(next) {
        setState(next);
        if (next === 'open') cache.refreshAll();
      },
    });
    return () => socket.close();
  }, [queryClient]);

  return state;
}
