import './src/device/native/polyfills.ts';
import { balanceBilling } from './src/device/balance-billing.ts';
import { launch } from './src/device/launch.tsx';
import { createNativeDevice } from './src/device/native/native-device.ts';
import { builtInServerUrl } from './src/device/native/server-url.ts';

launch(createNativeDevice({ serverUrl: builtInServerUrl(), billing: balanceBilling }));
