import type { TokenStore } from '@homebell/mobile/device/device.types.ts';

/** Journeys set these two, to point a preview at their own server and to start it signed in. */
export const SERVER_URL_KEY = 'homebell.serverUrl';
const TOKEN_KEY = 'homebell.token';

export const tokenStore: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  save: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clear: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
