import { accountApi, connectTo, createQueryClient } from '@homebell/client';
import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';

const TOKEN_KEY = 'homebell.console.token';

export const queryClient = createQueryClient();

export const useToken = create(() => localStorage.getItem(TOKEN_KEY));

function adoptStoredToken(): void {
  const token = localStorage.getItem(TOKEN_KEY);
  if (token === useToken.getState()) return;
  queryClient.removeQueries();
  useToken.setState(token, true);
}

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  adoptStoredToken();
}

function endSession(): void {
  localStorage.removeItem(TOKEN_KEY);
  adoptStoredToken();
}

/** All of a browser's tabs share one sign-in. */
export function connectConsole(): void {
  addEventListener('storage', adoptStoredToken);
  connectTo({
    baseUrl: location.origin,
    readToken: () => Promise.resolve(useToken.getState()),
    onSignedOut: endSession,
  });
}

/** A desk may be shared, so the browser forgets the sign-in even if the server can't be told. */
export const useSignOut = () =>
  useMutation({ mutationFn: accountApi.signOut, onSettled: endSession });
