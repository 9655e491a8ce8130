import { FIRST_PICKUP, LAST_PICKUP, SCHOOL_RIDE_TYPES } from '@homebell/domain';
import { Button, Card, Column, Line, Text } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeWeekdays } from '../time/day-words.ts';
import { TimingField } from './timing-field.tsx';
import { TimingOutage } from './timing-outage.tsx';
import { daysWithOwnTimes, itineraryOf, timingRequests, withUsualTime } from './week-plan.ts';
import { WeekdayTimes, type WeekTimesProps } from './weekday-times.tsx';

interface WeekTimesCardProps extends WeekTimesProps {
  /** Set while the screen's footer shows a failure, so that one outage is told once. */
  hidesOutage: boolean;
}

/** A package's two usual times. Each weekday's own stay tucked away until they are wanted. */
export function WeekTimes({ hidesOutage, ...props }: WeekTimesCardProps) {
  const { run, value: plan, onChange } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'times' });
  const [showsDays, setShowsDays] = useState(false);
  const days = describeWeekdays(daysWithOwnTimes(plan, run.weekdays));

  return (
    <Column gap="sm">
      <Card>
        {SCHOOL_RIDE_TYPES.map((type) => (
          <TimingField
            key={type}
            label={t(`legs.${type}`)}
            itinerary={itineraryOf(run, type)}
            value={plan.usual[type]}
            onChange={(wanted) => onChange(withUsualTime(plan, type, wanted))}
          />
        ))}
        {!hidesOutage && <TimingOutage requests={timingRequests(run, plan)} />}
        {showsDays ? (
          <>
            <Line />
            <WeekdayTimes {...props} />
          </>
        ) : (
          <Button
            kind="text"
            icon="calendar-week-outline"
            label={days ? t('week.openOwn', { days }) : t('week.open')}
            onPress={() => setShowsDays(true)}
          />
        )}
      </Card>
      <Text variant="caption" ink="quiet">
        {t('hours', { first: FIRST_PICKUP, last: LAST_PICKUP })}
      </Text>
    </Column>
  );
}
