import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores: { restore: () => Promise<void>; reset: () => void }[] = [];

/** A zustand store that survives a restart, is read before any screen, and empties at sign-out. */
export function createUserStore<State extends object>(name: string, initial: State) {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(persist(() => initial, { name, storage, skipHydration: true }));
  const firstRead = store.persist.rehydrate();
  stores.push({
    async restore() {
      await firstRead;
      if (!store.persist.hasHydrated()) await store.persist.rehydrate();
    },
    reset: () => void store.setState(initial, true),
  });
  return store;
}

/** A store that couldn't be read, as on a locked phone, is tried again. */
export async function userStoresRestored(): Promise<void> {
  for (const store of stores) await store.restore();
}

export function resetUserStores(): void {
  for (const store of stores) store.reset();
}
