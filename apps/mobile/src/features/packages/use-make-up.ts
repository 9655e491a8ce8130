import { useBookMakeUpRide } from '@homebell/client';
import { BOOKING_NOTICE_MINUTES, type SchoolRideType, timesOn } from '@homebell/domain';
import { haptics, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, useOpenTab } from '../../common/index.ts';
import { type SlotChoice, useSlot } from '../../common/pickup-times/use-slot.ts';
import { itineraryOf, planFrom } from '../../common/pickup-times/week-plan.ts';
import type { RunningPackage } from './school-run.tsx';

export interface MakeUpSubject extends RunningPackage {
  firstType: SchoolRideType;
}

interface MakeUpChoice extends SlotChoice {
  /** The ride's id. It changes with the rest, so only a true retry repeats it. */
  id: string;
  type: SchoolRideType;
}

export function useMakeUp({ bought, run, firstType }: MakeUpSubject, childName: string) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const toast = useToast();
  const booking = useBookMakeUpRide();
  const { usual } = planFrom(timesOn(bought.timetable, run.fromDate));
  const [choice, setChoice] = useState<MakeUpChoice>(() => ({
    id: newId(),
    type: firstType,
    date: null,
    wanted: usual[firstType],
  }));
  const { id, type } = choice;
  const { placeIds } = itineraryOf(run, type);
  const ride = { id, type, placeIds, childId: bought.childId, childName, period: bought };
  const slot = useSlot({ ...ride, noticeMinutes: BOOKING_NOTICE_MINUTES }, choice);

  function change(changes: Partial<MakeUpChoice>) {
    booking.reset();
    setChoice({ ...choice, ...changes, id: newId() });
  }

  const setType = (chosen: SchoolRideType) => change({ type: chosen, wanted: usual[chosen] });

  function book() {
    const pickup = slot.accepted;
    if (!pickup) return;
    const onSuccess = () => {
      haptics.success();
      toast(t('packages.makeUp.done'));
      openTab('Schedule', { date: pickup.date });
    };
    booking.mutate({ packageId: bought.id, id, type, ...pickup }, { onSuccess });
  }

  return { choice, change, setType, slot, book, booking };
}
