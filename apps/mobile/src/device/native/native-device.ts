import type { LatLng } from '@homebell/domain';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Device } from '../device.types.ts';
import { limitedPickers } from '../pickers.ts';
import { showAndroidPicker } from './android-picker.ts';
import { eraseTraces } from './erase-traces.ts';
import { files } from './files.ts';
import { IosPicker, showIosPicker } from './ios-picker.tsx';
import { locationStream } from './location-stream.ts';
import { locator } from './locator.ts';
import { nativeMap } from './native-map.tsx';
import { push } from './push.ts';
import { sharing } from './sharing.ts';
import { tokenStore } from './token-store.ts';

const isIos = Platform.OS === 'ios';

async function open(url: string) {
  await Linking.openURL(url);
}

const directionsUrl = ({ lat, lng }: LatLng) =>
  isIos ? `maps://?daddr=${lat},${lng}&dirflg=d` : `geo:0,0?q=${lat},${lng}`;

/** iOS takes no intents, and lets an app open only its own page. */
const openLocationSwitch = () =>
  Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(Linking.openSettings);

export function createNativeDevice(given: Pick<Device, 'serverUrl' | 'billing'>): Device {
  return {
    ...given,
    tokenStore,
    location: locator,
    locationStream,
    pickers: limitedPickers(isIos ? showIosPicker : showAndroidPicker),
    files,
    share: sharing,
    push,
    call: (phone) => open(`tel:${phone}`),
    openNavigation: (to) => open(directionsUrl(to)),
    openSettings: (page) =>
      page === 'locationSwitch' ? openLocationSwitch() : Linking.openSettings(),
    eraseTraces,
    map: nativeMap,
    Overlay: IosPicker,
  };
}
