import { createQueryClient } from '@homebell/client';
import type { SignIn } from '@homebell/domain';
import { forgetPhotos } from '@homebell/ui';
import { create } from 'zustand';
import type { TokenStore } from '../../device/device.types.ts';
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

export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  // A keychain that can't be read now may be readable at the next launch, so nothing is thrown out.
  const token = await tokenStore.read().catch(() => undefined);
  await userStoresRestored();
  if (token === null) forgetUser();
  useSessionStatus.setState(token ? 'signedIn' : 'signedOut');
}

export async function startSession(tokenStore: TokenStore, { token, user }: SignIn): Promise<void> {
  // A late reply to the previous user may have reached the cache since they left.
  forgetUser();
  await tokenStore.save(token);
  queryClient.setQueryData(['profile'], user);
  useSessionStatus.setState('signedIn');
}

export async function endSession(tokenStore: TokenStore): Promise<void> {
  await tokenStore.clear();
  useSessionStatus.setState('signedOut');
  forgetUser();
}
