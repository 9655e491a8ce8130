import { learnServerTime } from '@homebell/client';
import { KitProvider } from '@homebell/ui';
import { BaseNavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { connectDevice } from '../../apps/mobile/src/app/connect-device.ts';
import { queryClient } from '../../apps/mobile/src/common/session/session.ts';
import { SignedInContext } from '../../apps/mobile/src/common/session/signed-in.context.ts';
import { DeviceProvider } from '../../apps/mobile/src/device/device.context.tsx';
import { fakeDevice } from '../../apps/mobile/src/device/device.fixtures.tsx';
import { wait } from './actions.ts';
import { BareStack } from './bare-stack.tsx';
import { fakeServer } from './fake-server.ts';
import { AREA, aUser, SMALL_PHONE } from './samples.ts';

/**
 * Opens a screen over the tabs for a signed-in user, and lets its first replies arrive.
 * `screens` gives other routes their real screens, for a test that goes there and back.
 */
export async function renderScreen(Subject, options = {}) {
  const { params, api, screens, now, user = aUser(), area = AREA, device = fakeDevice() } = options;
  if (now) jest.setSystemTime(new Date(now));
  learnServerTime(new Date().toISOString(), Date.now());
  const server = fakeServer({ 'GET /me': user, 'GET /service': area, ...api });
  connectDevice(device);
  await device.tokenStore.save('token');

  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={SMALL_PHONE}>
      <KitProvider closeLabel="Close">
        <QueryClientProvider client={queryClient}>
          <DeviceProvider device={device}>
            <SignedInContext value={{ user, area }}>
              <BaseNavigationContainer ref={navigation} initialState={initialState}>
                <BareStack screens={{ ...screens, Subject }} />
              </BaseNavigationContainer>
            </SignedInContext>
          </DeviceProvider>
        </QueryClientProvider>
      </KitProvider>
    </SafeAreaProvider>,
  );
  await wait();

  /** `{name, params}` of the screen or tab in front. After going back, its name is `Tabs`. */
  function currentRoute() {
    const { name, params } = navigation.getCurrentRoute();
    return params?.screen ? { name: params.screen, params: params.params } : { name, params };
  }
  return { server, device, navigation, currentRoute, unmount };
}
