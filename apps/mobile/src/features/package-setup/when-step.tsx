import {
  BOOKING_NOTICE_MINUTES,
  formatLocalDate,
  PACKAGE_PERIODS,
  type Weekday,
  WEEKDAYS,
} from '@homebell/domain';
import { Banner, Button, Chip, Column, Field, Row, Segments, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { DateField, Problem } from '../../common/index.ts';
import { weekdayName } from '../../common/time/day-words.ts';
import { WeekTimes } from '../../common/pickup-times/week-times.tsx';
import { RunningTotal } from './running-total.tsx';
import { StepScreen } from './step-screen.tsx';
import type { QuotedPackage } from './use-quoted-package.ts';
import type { Setup } from './use-setup.ts';

interface WhenStepProps {
  setup: Setup;
  quoted: QuotedPackage;
  onDone: () => void;
}

export function WhenStep({ setup: { form, change }, quoted, onDone }: WhenStepProps) {
  const { t } = useTranslation();
  const { values } = form;
  const periods = PACKAGE_PERIODS.map((value) => ({
    value,
    label: t(`packages.periods.${value}`),
  }));

  const footer = (
    <>
      {values.weekdays.length > 0 && <Price quoted={quoted} />}
      <Button
        label={t('common.continue')}
        disabled={!quoted.input || !!quoted.refusal}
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
            date: formatLocalDate(quoted.startDate),
          })}
        </Text>
      </Column>
      <WeekdayChips value={values.weekdays} onChange={(weekdays) => change({ weekdays })} />
      <WeekTimes
        run={quoted.run}
        value={values.plan}
        onChange={(plan) => change({ plan })}
        hidesOutage={quoted.quote.isError}
      />
      <DateField
        label={t('packageSetup.when.start')}
        hint={t('packageSetup.when.startHint', { minutes: BOOKING_NOTICE_MINUTES })}
        pattern="EEEE d MMMM"
        value={quoted.startDate}
        min={quoted.earliest}
        onChange={(startDate) => change({ startDate })}
      />
    </StepScreen>
  );
}

/** The price so far, or why there is none. */
function Price({ quoted: { input, quote, refusal } }: { quoted: QuotedPackage }) {
  const { t } = useTranslation();
  if (refusal) return <Banner message={refusal.message} />;
  if (quote.error) return <Problem error={quote.error} onRetry={() => void quote.refetch()} />;
  if (input) return <RunningTotal quote={quote.data} />;
  return (
    <Text ink="quiet" align="center">
      {t('packageSetup.when.unpriced')}
    </Text>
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
