import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from './use-is-online.ts';

const RETRY_MS = 5000;

/** Sends an outbox at launch, when the connection returns, and every few seconds between. */
export function useRetries(send: () => unknown, hasUnsent: boolean, everyMs = RETRY_MS): void {
  const isOnline = useIsOnline();
  const retry = useEffectEvent(() => void send());

  useEffect(() => {
    if (isOnline) retry();
  }, [isOnline]);

  useEffect(() => {
    if (!hasUnsent) return;
    const timer = setInterval(() => retry(), everyMs);
    return () => clearInterval(timer);
  }, [hasUnsent, everyMs]);
}
