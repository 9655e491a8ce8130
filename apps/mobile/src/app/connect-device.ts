import { connectTo } from '@homebell/client';
import { endSession } from '../common/session/session.ts';
import type { Device } from '../device/device.types.ts';
import { loadText } from '../i18n/i18n.ts';

/** The entry point calls this before `<App>`, as the location task may run with no screen at all. */
export function connectDevice({ serverUrl, tokenStore }: Device): void {
  loadText();
  connectTo({
    baseUrl: serverUrl,
    readToken: tokenStore.read,
    onSignedOut: () => void endSession(tokenStore),
  });
}
