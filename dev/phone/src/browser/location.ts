import type { LatLng } from '@homebell/domain';
import type {
  Fix,
  LocationStream,
  Locator,
  Permission,
} from '@homebell/mobile/device/device.types.ts';
import { toFix } from '@homebell/mobile/device/fix.ts';

const FIX_INTERVAL_MS = 1000;
const FIX_WAIT_MS = 5000;

let pretended: LatLng | null = null;

/** A desk is seldom in the area, and never at the pickup. */
export function pretendToBeAt({ lat, lng }: LatLng): void {
  pretended = { lat, lng };
}

export const pretendedPosition = () => pretended;

async function permission(): Promise<Permission> {
  if (pretended) return 'granted';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'askable' : state;
}

function askBrowser(): Promise<Fix | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(toFix({ coords, timestamp: Date.now() })),
      () => resolve(null),
      { timeout: FIX_WAIT_MS },
    );
  });
}

async function current(): Promise<Fix | null> {
  if (pretended) return { ...pretended, takenAtMs: Date.now() };
  return (await permission()) === 'granted' ? askBrowser() : null;
}

/** A browser reports only changes, where a phone reports every second. */
function watch(onFix: (fix: Fix) => void) {
  const report = () => void current().then((fix) => fix && onFix(fix));
  const timer = setInterval(report, FIX_INTERVAL_MS);
  report();
  return () => clearInterval(timer);
}

export const locator: Locator = {
  permission,
  request: () => (pretended ? permission() : askBrowser().then(permission)),
  current,
  lastKnown: current,
  watch,
};

export function createLocationStream(): LocationStream {
  let deliver: ((fixes: Fix[]) => Promise<void>) | undefined;
  let stopWatching: (() => void) | undefined;

  return {
    onFixes(listener) {
      deliver = listener;
    },
    start() {
      stopWatching ??= watch((fix) => void deliver?.([fix]));
      return Promise.resolve();
    },
    stop() {
      stopWatching?.();
      stopWatching = undefined;
      return Promise.resolve();
    },
  };
}
