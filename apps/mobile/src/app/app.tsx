import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { iconFont, KitProvider } from '@homebell/ui';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient, restoreSession, useSessionStatus } from '../common/session/session.ts';
import { DeviceProvider } from '../device/device.context.tsx';
import type { Device } from '../device/device.types.ts';
import { SignInNavigator } from '../features/sign-in/sign-in.navigator.tsx';
import { CrashGuard } from './crash-guard.tsx';
import { persistOptions } from './query-persistence.ts';
import { SignedInApp } from './signed-in-app.tsx';
import { useConnectivity } from './use-connectivity.ts';

const FONTS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold, ...iconFont };

void SplashScreen.preventAutoHideAsync();

/** Call `connectDevice(device)` first. */
export function App({ device }: { device: Device }) {
  const { t } = useTranslation();
  useConnectivity();

  /** Runs once the stored replies are read. However recent they are, each is read afresh. */
  async function restore() {
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await restoreSession(device.tokenStore);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KitProvider closeLabel={t('common.close')}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={restore}
            onError={restore}
          >
            <DeviceProvider device={device}>
              <StatusBar style="auto" />
              <AfterSplash />
            </DeviceProvider>
          </PersistQueryClientProvider>
        </KitProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AfterSplash() {
  const status = useSessionStatus();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const isReady = status !== 'restoring' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return <CrashGuard>{status === 'signedIn' ? <SignedInApp /> : <SignInNavigator />}</CrashGuard>;
}
