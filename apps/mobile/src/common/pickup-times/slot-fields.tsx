import { FIRST_PICKUP, LAST_PICKUP } from '@homebell/domain';
import { Banner, Card, Column, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { DateField } from '../forms/date-time-fields.tsx';
import { describeDates } from '../time/day-words.ts';
import { TimingField } from './timing-field.tsx';
import type { Slot, SlotChoice } from './use-slot.ts';

interface SlotProps {
  slot: Slot;
  onChange: (changes: Partial<SlotChoice>) => void;
}

/** One ride's date and time, with pickers held to what its rules allow. */
export function SlotFields({ slot, value, onChange }: SlotProps & { value: SlotChoice }) {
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
          onChange={(date) => onChange({ date })}
        />
        <TimingField
          label={t('time')}
          itinerary={slot.itinerary}
          value={value.wanted}
          earliestPickup={value.date === bounds?.earliest.date ? bounds.earliest.time : undefined}
          onChange={(wanted) => onChange({ wanted })}
        />
      </Card>
      <Text variant="caption" ink="quiet">
        {t('notice', { first: FIRST_PICKUP, last: LAST_PICKUP, minutes: slot.noticeMinutes })}
      </Text>
    </Column>
  );
}

/** The rule that the choice breaks, and one tap to the nearest time that works. */
export function SlotRefusal({ slot: { refusal }, onChange }: SlotProps) {
  const { t } = useTranslation();
  if (!refusal) return null;
  if (!('nearest' in refusal)) return <Banner message={refusal.message} />;

  const { date, time } = refusal.nearest;
  const action = {
    label: t('times.slot.useNearest', { time }),
    onPress: () => onChange({ date, wanted: { pickup: time } }),
  };
  return <Banner message={refusal.message} action={action} />;
}
