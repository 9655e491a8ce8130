import { launch } from '@homebell/mobile/device/launch.tsx';
import { createBrowserMap } from './browser/browser-map.tsx';
import { call, CallScreen } from './browser/call-screen.tsx';
import { files } from './browser/files.ts';
import { createLocationStream, locator } from './browser/location.ts';
import { openNavigation, openSettings, OtherAppSheet } from './browser/other-app-sheet.tsx';
import { pickers, PickerSheet } from './browser/picker-sheet.tsx';
import { PositionControl, StartInTown } from './browser/position-control.tsx';
import { ShareSheet, sharing } from './browser/share-sheet.tsx';
import { SERVER_URL_KEY, tokenStore } from './browser/storage.ts';
import { DevOverlay } from './dev-overlay.tsx';
import { devServerUrl } from './dev-server-url.ts';
import { testBilling } from './test-billing.tsx';

const serverUrl = localStorage.getItem(SERVER_URL_KEY) ?? devServerUrl(location.hostname);

function Overlay() {
  return (
    <>
      <DevOverlay>
        <PositionControl />
      </DevOverlay>
      <StartInTown />
      <PickerSheet />
      <ShareSheet />
      <OtherAppSheet />
      <CallScreen />
    </>
  );
}

launch({
  serverUrl,
  tokenStore,
  location: locator,
  locationStream: createLocationStream(),
  pickers,
  files,
  share: sharing,
  push: {
    permission: () => Promise.resolve('granted'),
    request: () => Promise.resolve('granted'),
    token: () => Promise.resolve(null),
    onTap: () => () => {},
  },
  billing: testBilling,
  call,
  openNavigation,
  openSettings,
  // The preview shows no notices and keeps no files.
  eraseTraces: () => Promise.resolve(),
  map: createBrowserMap(serverUrl),
  Overlay,
});
