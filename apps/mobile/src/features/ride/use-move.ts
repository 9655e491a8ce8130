import type { useMoveRide } from '@homebell/client';
import {
  formatWallTime,
  FREE_CHANGE_MINUTES,
  type Package,
  type Ride,
  toWallTime,
} from '@homebell/domain';
import { haptics, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useArea } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { type SlotChoice, useSlot } from '../../common/pickup-times/use-slot.ts';

export interface MoveSubject {
  ride: Ride;
  /** Null for a quick ride. */
  period: Package | null;
  moving: ReturnType<typeof useMoveRide>;
}

export function useMove({ ride, period, moving }: MoveSubject) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const present = toWallTime(ride.scheduledAt, useArea().timeZone);
  const arriveBy = ride.arriveBy ?? undefined;

  // Only the changes are kept, so the rest follows the ride if another phone moves it meanwhile.
  const [changes, setChanges] = useState<Partial<SlotChoice>>({});
  const choice = { date: present.date, wanted: { pickup: present.time, arriveBy }, ...changes };
  const placeIds = ride.stops.map(({ placeId }) => placeId);
  const childName = namesIn(ride).child;
  const slot = useSlot(
    { ...ride, childName, placeIds, period, noticeMinutes: FREE_CHANGE_MINUTES },
    choice,
  );
  const { accepted } = slot;

  function change(more: Partial<SlotChoice>) {
    if (moving.isError) moving.reset();
    setChanges({ ...changes, ...more });
  }

  function confirm() {
    if (!accepted) return;
    const onSuccess = () => {
      haptics.success();
      toast(t('ride.move.done', { pickup: formatWallTime(accepted) }));
      navigation.goBack();
    };
    moving.mutate({ id: ride.id, ...accepted }, { onSuccess });
  }

  const isUnchanged =
    accepted?.date === present.date &&
    accepted.time === present.time &&
    accepted.arriveBy === arriveBy;
  return { present, choice, change, slot, isUnchanged, confirm };
}
