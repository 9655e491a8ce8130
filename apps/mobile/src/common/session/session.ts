import { createQueryClient } from '@homebell/client';
import type { SignIn } from '@homebell/domain';
import { forgetPhotos } from '@homebell/ui';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Device, TokenStore } from '../../device/device.types.ts';
import { resetUserStores, userStoresRestored } from './user-store.ts';

type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

export const useSessionStatus = create<SessionStatus>(() => 'restoring');

/** Holds one user's data at a time. */
export const queryClient = createQueryClient();

function forgetUser(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'service' });
  queryClient.getMutationCache().clear();
  resetUserStores();
  void forgetPhotos();
}

function onceInFront(act: () => void): void {
  const stop = focusManager.subscribe((isInFront) => {
    if (!isInFront) return;
    stop();
    act();
  });
}

export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const token = await tokenStore.read().catch(() => undefined);
  await userStoresRestored();
  if (token === null) forgetUser();
  // iOS may start the app before a restarted phone is first unlocked, when nothing can be read.
  if (token === undefined) onceInFront(() => void restoreSession(tokenStore));
  useSessionStatus.setState(token ? 'signedIn' : 'signedOut');
}

export async function startSession(tokenStore: TokenStore, { token, user }: SignIn): Promise<void> {
  // A late reply to the previous user may have reached the cache since they left.
  forgetUser();
  await tokenStore.save(token);
  queryClient.setQueryData(['profile'], user);
  useSessionStatus.setState('signedIn');
}

export async function endSession(device: Device): Promise<void> {
  await device.tokenStore.clear();
  useSessionStatus.setState('signedOut');
  forgetUser();
  await device.eraseTraces();
}
