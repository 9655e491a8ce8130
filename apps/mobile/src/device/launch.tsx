import { registerRootComponent } from 'expo';
import { App } from '../app/app.tsx';
import { connectDevice } from '../app/connect-device.ts';
import { reportFixes } from '../features/streaming/streaming.ts';
import type { Device } from './device.types.ts';

/**
 * Every entry point ends here. The phone may start the app only to hand it fixes, and never mount
 * a screen, so whatever those need is set up outside React.
 */
export function launch(device: Device): void {
  connectDevice(device);
  device.locationStream.onFixes((fixes) => reportFixes(device.locationStream, fixes));
  registerRootComponent(() => <App device={device} />);
}
