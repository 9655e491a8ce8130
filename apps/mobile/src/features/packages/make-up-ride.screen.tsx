import { formatLocalDate, SCHOOL_RIDE_TYPES } from '@homebell/domain';
import { Button, Screen, Segments } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, type ScreenProps } from '../../common/index.ts';
import { SlotFields, SlotFooter } from '../../common/pickup-times/slot-fields.tsx';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { SchoolRunScreen } from './school-run.tsx';
import { useMayBookMakeUp } from './series.ts';
import { type MakeUpSubject, useMakeUp } from './use-make-up.ts';
import { useRider } from './use-rider.ts';

export function MakeUpRideScreen({ route }: ScreenProps<'MakeUpRide'>) {
  const { packageId, type = 'schoolAm' } = route.params;
  return (
    <SchoolRunScreen packageId={packageId}>
      {(running) => <MakeUpForm {...running} firstType={type} />}
    </SchoolRunScreen>
  );
}

function MakeUpForm(props: MakeUpSubject) {
  const { bought } = props;
  const { t } = useTranslation();
  const rider = useRider(bought.childId);
  const { choice, change, setType, slot, book, booking } = useMakeUp(props, rider.name);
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
        onChange={setType}
      />
      <SlotFields slot={slot} value={choice} onChange={change} hidesOutage={booking.isError} />
    </Screen>
  );
}
