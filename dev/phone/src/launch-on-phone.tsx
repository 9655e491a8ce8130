import '@homebell/mobile/device/native/polyfills.ts';
import { launch } from '@homebell/mobile/device/launch.tsx';
import { createNativeDevice } from '@homebell/mobile/device/native/native-device.ts';
import Constants from 'expo-constants';
import { DevOverlay } from './dev-overlay.tsx';
import { devServerUrl } from './dev-server-url.ts';
import { testBilling } from './test-billing.tsx';

const bundleHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const phone = createNativeDevice({ serverUrl: devServerUrl(bundleHost), billing: testBilling });

function Overlay() {
  return (
    <>
      <phone.Overlay />
      <DevOverlay />
    </>
  );
}

launch({ ...phone, Overlay });
