import { CACHE_LIFE_MS, RequestError } from '@homebell/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** Android can't read back a stored value of more than 2 MB. */
const MAX_STORED_CHARACTERS = 900_000;

/** Keeps the newest replies that fit, after the two without which no screen can open. */
export function serializeNewest(client: PersistedClient): string {
  type Stored = PersistedClient['clientState']['queries'][number];
  const rank = ({ queryKey: [name], state }: Stored) =>
    name === 'profile' || name === 'service' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

  let room = MAX_STORED_CHARACTERS;
  const queries: Stored[] = [];
  for (const query of [...client.clientState.queries].sort((a, b) => rank(b) - rank(a))) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'replies',
    serialize: serializeNewest,
  }),
  maxAge: CACHE_LIFE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // By default one failed refresh would drop a reply, just when it is needed offline.
    shouldDehydrateQuery: ({ state, gcTime }) =>
      state.data !== undefined && gcTime > 0 && !RequestError.isRefusal(state.error),
  },
};
