import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { queryClient } from '../../apps/mobile/src/common/session/session.ts';
import { resetUserStores } from '../../apps/mobile/src/common/session/user-store.ts';
import { NOW } from './samples.ts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-image', () => jest.requireActual('./stand-ins.tsx').expoImage);
jest.mock('react-native-modal', () => jest.requireActual('./stand-ins.tsx').InstantModal);

const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, retry: false } });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  // React Native's mock would give every test the layout for large text.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  queryClient.clear();
  onlineManager.setOnline(true);
  resetUserStores();
  await AsyncStorage.clear();
});
