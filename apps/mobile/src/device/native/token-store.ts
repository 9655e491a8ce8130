import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../device.types.ts';

const KEY = 'homebell.token';

/** A driver's phone must read the token while it is locked. No backup carries it elsewhere. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
