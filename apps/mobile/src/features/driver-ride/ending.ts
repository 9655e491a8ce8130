import type { Ride } from '@homebell/domain';
import type { IconName, Tone } from '@homebell/ui';

export const ENDING_LOOKS = {
  completed: { icon: 'check-bold', tone: 'done' },
  childAbsent: { icon: 'account-question-outline', tone: 'attention' },
  cancelled: { icon: 'car-off', tone: 'neutral' },
  handedBack: { icon: 'undo-variant', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** A cancellation has no reason only while the driver's own report of it waits on the phone. */
export function endingOf({ status, cancelReason }: Ride) {
  if (status === 'completed') return 'completed';
  return cancelReason === null || cancelReason === 'childAbsent' ? 'childAbsent' : 'cancelled';
}
