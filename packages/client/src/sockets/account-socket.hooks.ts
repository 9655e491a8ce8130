import type { AccountFrame } from '@homebell/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { accountApi } from '../account/account.api.ts';
import { Channel } from './channel.ts';
import { CacheRefresher } from './internal/cache-refresher.ts';
import { outdatedBy } from './internal/outdated-by.ts';
import type { SocketState } from './server-socket.ts';

const connection = createStore<SocketState>(() => 'connecting');

export const accountChannel = new Channel<AccountFrame>({
  path: '/account',
  checkAccess: accountApi.profile,
  onState: (state) => connection.setState(state),
});

export const useAccountConnection = () => useStore(connection);

/** Hears every frame of the account's socket. */
function useAccountFrames(onFrame: (frame: AccountFrame) => void): void {
  const hear = useEffectEvent(onFrame);
  useEffect(() => accountChannel.join((frame) => hear(frame)), []);
}

/** Keeps every query fresh. An app mounts it once, for as long as a user is signed in. */
export function useFreshQueries(): void {
  const queryClient = useQueryClient();
  const cache = useMemo(() => new CacheRefresher(queryClient), [queryClient]);

  useAccountFrames((frame) => {
    if (frame.event === 'resumed') cache.refreshAll();
    for (const resource of outdatedBy(frame)) cache.refresh(resource);
  });
  useEffect(
    () =>
      connection.subscribe((state) => {
        // Once access has ended, the first read is refused, which signs the app out.
        if (state === 'open' || state === 'ended') cache.refreshAll();
      }),
    [cache],
  );
}
