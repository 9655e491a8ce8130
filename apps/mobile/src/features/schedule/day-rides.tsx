import { useDaysOff } from '@homebell/client';
import {
  type Child,
  firstName,
  formatLocalDate,
  isDayOff,
  listNames,
  type LocalDate,
  type Ride,
} from '@homebell/domain';
import { Banner, ListRow, RowGroup, Section, SkeletonCards } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { QueryView, useAppNavigation, useFormat, useToday } from '../../common/index.ts';
import { RideRow } from './ride-row.tsx';
import { useComingRenewals } from './use-coming-renewals.ts';
import { useWeekRides } from './use-week-rides.ts';

const NOON = '12:00';

const namesOf = (children: Child[]) => listNames(children.map(({ name }) => firstName(name)));

interface DayRidesProps {
  date: LocalDate;
  childId: string | undefined;
  family: Child[];
  onRetry: () => Promise<unknown>;
}

export function DayRides(props: DayRidesProps) {
  const { date, childId, onRetry } = props;
  const { t } = useTranslation();
  const { ridesOn, error } = useWeekRides(date, childId);
  const renewing = namesOf(useComingRenewals(childId)(date));

  return (
    <Section title={formatLocalDate(date, 'EEEE d MMMM')}>
      <DayOffNote {...props} />
      <QueryView
        query={{ data: ridesOn(date), error, refetch: onRetry }}
        skeleton={<SkeletonCards label={t('common.loading')} count={2} />}
        empty={!renewing && <NoRides {...props} />}
      >
        {(rides) => <HalfDays rides={rides} />}
      </QueryView>
      {!!renewing && (
        <Banner
          tone="action"
          icon="autorenew"
          message={t('schedule.day.renewing', { names: renewing })}
        />
      )}
    </Section>
  );
}

/** A card for the morning and one for the afternoon, which keeps a large family's day readable. */
function HalfDays({ rides }: { rides: Ride[] }) {
  const format = useFormat();
  const isMorning = (ride: Ride) => format.time(ride.scheduledAt) < NOON;
  const halves = [rides.filter(isMorning), rides.filter((ride) => !isMorning(ride))];

  return halves.map(
    (half, index) =>
      half.length > 0 && (
        <RowGroup key={index}>
          {half.map((ride) => (
            <RideRow key={ride.id} ride={ride} />
          ))}
        </RowGroup>
      ),
  );
}

function NoRides({ date, childId }: DayRidesProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'schedule.day' });
  const navigation = useAppNavigation();
  const nextStep = date >= useToday() && {
    subtitle: t('quickRide'),
    onPress: () => navigation.navigate('QuickRide', { childId, date }),
  };
  return (
    <RowGroup>
      <ListRow icon="calendar-blank-outline" tone="neutral" title={t('empty')} {...nextStep} />
    </RowGroup>
  );
}

function DayOffNote({ date, childId, family }: DayRidesProps) {
  const { t } = useTranslation();
  const ranges = useDaysOff().data?.filter((range) => isDayOff(date, [range])) ?? [];
  const names = namesOf(
    family
      .filter(({ id }) => !childId || id === childId)
      .filter(({ id }) => ranges.some(({ childIds }) => childIds.includes(id))),
  );
  if (!names) return null;
  return <Banner tone="neutral" icon="beach" message={t('schedule.day.dayOff', { names })} />;
}
