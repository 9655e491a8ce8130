import type { ServiceInfo, SignUpInput, User } from '@homebell/domain';
import { createContext, use } from 'react';

/** Agents work in the console, so the app has two roles. */
export type AppRole = SignUpInput['role'];

export interface SignedIn {
  user: User & { role: AppRole };
  area: ServiceInfo;
}

export const SignedInContext = createContext<SignedIn | null>(null);

function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('Nobody is signed in.');
  return signedIn;
}

export const useUser = () => useSignedIn().user;

/** The time zone, currency, bounds and phone numbers of the area that this server serves. */
export const useArea = () => useSignedIn().area;
