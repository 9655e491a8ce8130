import { useEffect } from 'react';
import { useIsOnline } from '../../common/index.ts';
import { deliverUnsent, useSosOutbox } from './sos-outbox.ts';

const RETRY_MS = 5000;

/** Sends a stored SOS at launch, when the connection returns, and every few seconds between. */
export function SosCourier() {
  const isOnline = useIsOnline();
  const hasUnsent = useSosOutbox(({ unsent }) => unsent.length > 0);

  useEffect(() => {
    if (isOnline) deliverUnsent();
  }, [isOnline]);

  useEffect(() => {
    if (!hasUnsent) return;
    const timer = setInterval(deliverUnsent, RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnsent]);

  return null;
}
