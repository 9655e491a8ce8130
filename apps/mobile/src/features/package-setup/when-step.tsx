import { RequestError } from '@homebell/client';
import {
  BOOKING_NOTICE_MINUTES,
  formatLocalDate,
  PACKAGE_PERIODS,
  type Weekday,
  WEEKDAYS,
} from '@homebell/domain';
import { Button, Chip, Column, Field, Row, Segments, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { DateField, Problem } from '../../common/index.ts';
import { weekdayName } from '../../common/time/day-words.ts';
import { WeekTimes } from '../../common/pickup-times/week-times.tsx';
import { RunningTotal } from './running-total.tsx';
import { StepScreen } from './step-screen.tsx';
import type { PackageDraft, Setup } from './use-setup.ts';

interface WhenStepProps {
  setup: Setup;
  draft: PackageDraft;
  onDone: () => void;
}

export function WhenStep({ setup: { form, change }, draft, onDone }: WhenStepProps) {
  const { t } = useTranslation();
  const { values } = form;
  const { quote } = draft;
  const periods = PACKAGE_PERIODS.map((value) => ({
    value,
    label: t(`packages.periods.${value}`),
  }));

  const footer = (
    <>
      <Problem error={quote.error} onRetry={() => void quote.refetch()} />
      {values.weekdays.length > 0 && !quote.error && <RunningTotal quote={quote.data} />}
      <Button
        label={t('common.continue')}
        disabled={!draft.input || RequestError.isRefusal(quote.error)}
        onPress={onDone}
      />
    </>
  );

  return (
    <StepScreen step="when" footer={footer}>
      <Column gap="xs">
        <Segments
          label={t('packageSetup.when.period')}
          options={periods}
          value={values.period}
          onChange={(period) => change({ period })}
        />
        <Text variant="caption" ink="quiet">
          {t(`packageSetup.when.covers.${values.period}`, {
            date: formatLocalDate(draft.startDate),
          })}
        </Text>
      </Column>
      <WeekdayChips value={values.weekdays} onChange={(weekdays) => change({ weekdays })} />
      <WeekTimes run={draft.run} value={values.plan} onChange={(plan) => change({ plan })} />
      <DateField
        label={t('packageSetup.when.start')}
        hint={t('packageSetup.when.startHint', { minutes: BOOKING_NOTICE_MINUTES })}
        pattern="EEEE d MMMM"
        value={draft.startDate}
        min={draft.earliest}
        onChange={(startDate) => change({ startDate })}
      />
    </StepScreen>
  );
}

interface WeekdayChipsProps {
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

function WeekdayChips({ value, onChange }: WeekdayChipsProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.when' });
  const toggle = (tapped: Weekday) =>
    onChange(
      WEEKDAYS.filter((day) => (day === tapped ? !value.includes(day) : value.includes(day))),
    );

  return (
    <Field label={t('days')} error={value.length === 0 ? t('daysMissing') : null}>
      <Row gap="xs">
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            grow
            role="checkbox"
            label={weekdayName(day, 'EEEEEE')}
            aria-label={weekdayName(day)}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}
