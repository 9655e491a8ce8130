import { connectTo, restoreClockOffset } from '@homebell/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endSession } from '../common/session/session.ts';
import type { Device } from '../device/device.types.ts';
import { loadText } from '../i18n/i18n.ts';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';

/** The entry point calls this before `<App>`, as the location task may run with no screen at all. */
export function connectDevice(device: Device): void {
  loadText();
  connectTo({
    baseUrl: device.serverUrl,
    readToken: device.tokenStore.read,
    onSignedOut: () => void endSession(device),
    onClockSet: (offsetMs) => void AsyncStorage.setItem(CLOCK_OFFSET_KEY, String(offsetMs)),
  });
  void AsyncStorage.getItem(CLOCK_OFFSET_KEY).then((stored) => restoreClockOffset(Number(stored)));
}
