import { useBookMakeUpRide } from '@homebell/client';
import { BOOKING_NOTICE_MINUTES, formatLocalDate, SCHOOL_RIDE_TYPES } from '@homebell/domain';
import { Button, haptics, Screen, Segments, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, Problem, type ScreenProps, useOpenTab } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { SlotFields, SlotFooter } from '../../common/pickup-times/slot-fields.tsx';
import { type SlotChoice, useSlot } from '../../common/pickup-times/use-slot.ts';
import { itineraryOf, planFrom } from '../../common/pickup-times/week-plan.ts';
import { type RunningPackage, SchoolRunScreen } from './school-run.tsx';
import { useMayBookMakeUp } from './series.ts';
import { useRider } from './use-rider.ts';

interface MakeUpChoice extends SlotChoice {
  /** The ride's id. It changes with the rest, so only a true retry repeats it. */
  id: string;
  type: (typeof SCHOOL_RIDE_TYPES)[number];
}

export function MakeUpRideScreen({ route }: ScreenProps<'MakeUpRide'>) {
  return (
    <SchoolRunScreen packageId={route.params.packageId}>
      {(running) => <MakeUpForm {...running} />}
    </SchoolRunScreen>
  );
}

function useMakeUp({ bought, run }: RunningPackage, childName: string) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const toast = useToast();
  const booking = useBookMakeUpRide();
  const [choice, setChoice] = useState<MakeUpChoice>(() => ({
    id: newId(),
    type: 'schoolAm',
    date: null,
    wanted: planFrom(bought).usual.schoolAm,
  }));
  const { id, type } = choice;
  const { placeIds } = itineraryOf(run, type);
  const ride = { id, type, placeIds, childId: bought.childId, childName, period: bought };
  const slot = useSlot({ ...ride, noticeMinutes: BOOKING_NOTICE_MINUTES }, choice);

  function change(changes: Partial<MakeUpChoice>) {
    booking.reset();
    setChoice({ ...choice, ...changes, id: newId() });
  }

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

  return { choice, change, slot, book, booking };
}

function MakeUpForm(props: RunningPackage) {
  const { bought } = props;
  const { t } = useTranslation();
  const rider = useRider(bought.childId);
  const { choice, change, slot, book, booking } = useMakeUp(props, rider.name);
  const isSpent = !useMayBookMakeUp(bought) && booking.isIdle;
  const directions = SCHOOL_RIDE_TYPES.map((value) => ({ value, label: t(`times.legs.${value}`) }));
  const missing = choice.date ? null : t('packages.makeUp.dateMissing');

  const footer = (
    <SlotFooter slot={slot} onChange={change}>
      <Problem error={booking.error} onRetry={book} />
      <Button
        label={t('packages.makeUp.book')}
        busy={booking.isPending}
        disabled={!slot.accepted}
        disabledReason={isSpent ? t('packages.makeUp.none') : missing}
        onPress={book}
      />
    </SlotFooter>
  );

  return (
    <Screen footer={footer}>
      <ChildHeading
        child={rider}
        title={rider.name}
        subtitle={t('packages.makeUp.credits', {
          count: bought.credits,
          date: formatLocalDate(bought.endDate),
        })}
      />
      <Segments
        label={t('packages.makeUp.direction')}
        options={directions}
        value={choice.type}
        onChange={(type) => change({ type, wanted: planFrom(bought).usual[type] })}
      />
      <SlotFields slot={slot} value={choice} onChange={change} />
    </Screen>
  );
}
