import { useRetries } from '../../common/queries/use-retries.ts';
import { sendWaitingSos, useSosOutbox } from './sos-outbox.ts';

/** Sends a stored SOS, whichever screen is open. */
export function SosCourier() {
  const hasUnsent = useSosOutbox(({ unsent }) => unsent.length > 0);
  useRetries(sendWaitingSos, hasUnsent);
  return null;
}
