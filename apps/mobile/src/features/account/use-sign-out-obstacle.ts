import { useChatOutbox } from '../chat/chat-outbox.ts';
import { useUnconfirmed } from '../checkout/purchases.ts';
import { useSosOutbox } from '../sos/sos-outbox.ts';
import { useIsOnRide } from '../streaming/ping-outbox.ts';
import { isWaiting, useStepLog } from '../streaming/step-log.ts';

/** Signing out stops the location stream, and erases whatever is still waiting to be sent. */
export function useSignOutObstacle(): 'onRide' | 'unsent' | null {
  const isOnRide = useIsOnRide();
  const hasSos = useSosOutbox(({ unsent }) => unsent.length > 0);
  const hasStep = useStepLog(({ log }) => log.some(isWaiting));
  const hasPurchase = useUnconfirmed(({ purchases }) => purchases.length > 0);
  const hasMessage = useChatOutbox(({ unsent }) => unsent.some(({ refusal }) => !refusal));

  if (isOnRide) return 'onRide';
  return hasSos || hasStep || hasPurchase || hasMessage ? 'unsent' : null;
}
