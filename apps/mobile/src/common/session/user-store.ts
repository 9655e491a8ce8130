import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores: { restored: Promise<void> | void; reset: () => void }[] = [];

/** A zustand store that survives a restart, is read before any screen, and empties at sign-out. */
export function createUserStore<State extends object>(name: string, initial: State) {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(persist(() => initial, { name, storage, skipHydration: true }));
  stores.push({
    restored: store.persist.rehydrate(),
    reset: () => void store.setState(initial, true),
  });
  return store;
}

export async function userStoresRestored(): Promise<void> {
  for (const store of stores) await store.restored;
}

export function resetUserStores(): void {
  for (const store of stores) store.reset();
}
