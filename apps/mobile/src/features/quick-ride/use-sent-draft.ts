import { useRide } from '@homebell/client';
import { useState } from 'react';
import { drafts } from '../../common/index.ts';
import type { RideValues } from './ride-values.ts';

export const DRAFT_KEY = 'quickRide';

export type SentDraft = ReturnType<typeof useSentDraft>;

/** A draft is kept until its ride is paid for, which only the server can tell. */
export function useSentDraft() {
  const [draft] = useState(() => drafts.read<RideValues>(DRAFT_KEY));
  const sentId = (draft?.wasSent && draft.id) || null;
  const { data: ride, isFetching } = useRide(sentId);
  const [isKnown, setKnown] = useState(false);
  if (!isKnown && !isFetching) setKnown(true);
  const isPaid = !!ride && ride.status !== 'pendingPayment' && ride.cancelReason !== 'unpaid';

  return {
    /** It stays true once the first read is over, so that a later one doesn't hide the form. */
    isKnown,
    isPaid,
    /** The next order takes this id, so that no unpaid ride is left in its way. */
    unpaidRideId: isPaid ? null : sentId,
  };
}
