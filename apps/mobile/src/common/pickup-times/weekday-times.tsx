import {
  SCHOOL_RIDE_TYPES,
  type SchoolRideType,
  TIMING_MODES,
  type TimingMode,
  type Weekday,
} from '@homebell/domain';
import { Column, Field, IconButton, Row, Segments, TARGET_SIZE, Text } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Problem } from '../queries/problem.tsx';
import { weekdayName } from '../time/day-words.ts';
import { TimeTile, UNKNOWN_TIME } from './time-tile.tsx';
import { useTiming } from './wanted-time.ts';
import {
  findOwnTime,
  itineraryOf,
  type SchoolRun,
  type WeekPlan,
  withOwnTime,
  withUsualDay,
} from './week-plan.ts';

export interface WeekTimesProps {
  run: SchoolRun;
  value: WeekPlan;
  onChange: (plan: WeekPlan) => void;
}

/** A row of times for each weekday of the run, any of which can be given a time of its own. */
export function WeekdayTimes(props: WeekTimesProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'times' });
  const [mode, setMode] = useState<TimingMode>('pickUpAt');
  const modes = TIMING_MODES.map((value) => ({ value, label: t(`modes.${value}`) }));

  return (
    <Column gap="sm">
      <Field label={t('week.title')} hint={t('week.hint')}>
        <Segments label={t('week.mode')} options={modes} value={mode} onChange={setMode} />
      </Field>
      <Row gap="sm" aria-hidden>
        <View style={styles.day} />
        {SCHOOL_RIDE_TYPES.map((type) => (
          <Text key={type} variant="small" ink="quiet" align="center" grow>
            {t(`legs.${type}`)}
          </Text>
        ))}
        <View style={styles.reset} />
      </Row>
      {props.run.weekdays.map((weekday) => (
        <DayRow key={weekday} {...props} weekday={weekday} mode={mode} />
      ))}
    </Column>
  );
}

interface DayRowProps extends WeekTimesProps {
  weekday: Weekday;
  mode: TimingMode;
}

function useLeg({ run, value: plan, weekday }: DayRowProps, type: SchoolRideType) {
  const own = findOwnTime(plan, weekday, type);
  const timing = useTiming(itineraryOf(run, type, own?.weekday), own?.wanted ?? plan.usual[type]);
  return { ...timing, type, isOwn: !!own };
}

function DayRow(props: DayRowProps) {
  const { value: plan, onChange, weekday, mode } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'times' });
  const legs = [useLeg(props, 'schoolAm'), useLeg(props, 'schoolPm')];
  const refused = legs.find((leg) => leg.isOwn && leg.refusal);
  const day = weekdayName(weekday);

  const tiles = legs.map(({ type, isOwn, pickup = UNKNOWN_TIME, dropOff, pick }) => {
    const name = t('week.cell', { day, leg: t(`legs.${type}`).toLowerCase() });
    const arrival = t('arrives', { time: dropOff ?? '…' });
    async function change() {
      const wanted = await pick(mode, name);
      if (wanted) onChange(withOwnTime(plan, { weekday, type, wanted }));
    }
    return (
      <TimeTile
        key={type}
        aria-label={`${name}: ${pickup}, ${arrival}`}
        chosen={isOwn}
        onPress={() => void change()}
      >
        <Text variant="strong" ink={isOwn ? 'action' : 'plain'}>
          {pickup}
        </Text>
        <Text variant="small" ink="quiet" align="center">
          {arrival}
        </Text>
      </TimeTile>
    );
  });

  return (
    <>
      <Row gap="sm">
        <Text aria-hidden variant="label" maxFontSizeMultiplier={1.2} style={styles.day}>
          {weekdayName(weekday, 'EEE')}
        </Text>
        {tiles}
        <View style={styles.reset}>
          {legs.some(({ isOwn }) => isOwn) && (
            <IconButton
              icon="restore"
              ink="action"
              label={t('week.reset', { day })}
              onPress={() => onChange(withUsualDay(plan, weekday))}
            />
          )}
        </View>
      </Row>
      <Problem error={refused?.refusal} />
    </>
  );
}

const styles = StyleSheet.create({
  day: { width: 38 },
  // The button's target reaches into the card's padding, which leaves the times more room.
  reset: { width: TARGET_SIZE, marginLeft: -6, marginRight: -14 },
});
