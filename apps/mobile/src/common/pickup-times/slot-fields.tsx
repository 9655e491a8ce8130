import { FIRST_PICKUP, formatWallTime, LAST_PICKUP, type WallTime } from '@homebell/domain';
import { Banner, Button, Card, Column, Text } from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../forms/date-field.tsx';
import { describeDates } from '../time/day-words.ts';
import { TimingField } from './timing-field.tsx';
import { TimingOutage } from './timing-outage.tsx';
import type { Slot, SlotChoice } from './use-slot.ts';
import { timingRequest, withoutAgreedPickup } from './wanted-time.ts';

interface SlotProps {
  slot: Slot;
  onChange: (changes: Partial<SlotChoice>) => void;
}

interface SlotFieldsProps extends SlotProps {
  value: SlotChoice;
  /** Set while the screen's footer shows a failure, so that one outage is told once. */
  hidesOutage: boolean;
}

/** One ride's date and time, with pickers held to what its rules allow. */
export function SlotFields({ slot, value, onChange, hidesOutage }: SlotFieldsProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'times.slot' });
  const { bounds, period } = slot;
  const dates = period && describeDates(period.startDate, period.endDate, 'd MMM');

  return (
    <Column gap="sm">
      <Card>
        <DateField
          label={t('date')}
          hint={dates ? t('withinPackage', { dates }) : undefined}
          value={value.date}
          min={bounds?.earliest.date}
          max={bounds?.latest?.date}
          onChange={(date) => onChange({ date, wanted: withoutAgreedPickup(value.wanted) })}
        />
        <TimingField
          label={t('time')}
          itinerary={slot.itinerary}
          value={value.wanted}
          earliestPickup={value.date === bounds?.earliest.date ? bounds.earliest.time : undefined}
          onChange={(wanted) => onChange({ wanted })}
        />
        {!hidesOutage && <TimingOutage requests={[timingRequest(slot.itinerary, value.wanted)]} />}
      </Card>
      <Text variant="caption" ink="quiet">
        {t('notice', { first: FIRST_PICKUP, last: LAST_PICKUP, minutes: slot.noticeMinutes })}
      </Text>
    </Column>
  );
}

/** Above the button, the rule that the choice breaks. The nearest time that works takes its place. */
export function SlotFooter({ slot, onChange, children }: SlotProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { refusal, itinerary } = slot;

  function offer({ date, time }: WallTime) {
    const pickup = date === itinerary.date ? time : formatWallTime({ date, time });
    return (
      <Button
        kind="tinted"
        label={t('times.slot.useNearest', { pickup })}
        onPress={() => onChange({ date, wanted: { pickup: time } })}
      />
    );
  }

  return (
    <>
      {refusal && <Banner message={refusal.message} />}
      {refusal && 'nearest' in refusal ? offer(refusal.nearest) : children}
    </>
  );
}
