import { ridesApi } from '@homebell/client';
import { addLocalDays, MAX_CHILDREN, type Ride, toWallTime } from '@homebell/domain';
import { Section } from '@homebell/ui';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useArea, useFormat, useToday } from '../../common/index.ts';
import { RideCard } from '../../common/rides/ride-card.tsx';

/** A school day of the largest family. */
const MOST_RIDES = MAX_CHILDREN * 2;

/** The next day with rides. Today isn't in the key, so that it still shows offline tomorrow. */
export function useNextRides(): Ride[] {
  const today = useToday();
  const { timeZone } = useArea();
  const { data } = useQuery({
    queryKey: ['rides', 'next'],
    queryFn: () =>
      ridesApi.page({ from: addLocalDays(today, 1), phase: 'open', limit: MOST_RIDES }),
  });

  const dateOf = (ride: Ride) => toWallTime(ride.scheduledAt, timeZone).date;
  const rides = data?.items ?? [];
  const nextDate = rides.map(dateOf).find((date) => date > today);
  return rides.filter((ride) => dateOf(ride) === nextDate);
}

export function NextRides() {
  const { t } = useTranslation();
  const { day } = useFormat();
  const rides = useNextRides();
  if (!rides[0]) return null;
  return (
    <Section title={t('home.sections.next', { day: day(rides[0].scheduledAt) })}>
      {rides.map((ride) => (
        <RideCard key={ride.id} ride={ride} />
      ))}
    </Section>
  );
}
