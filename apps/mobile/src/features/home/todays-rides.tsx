import { useRide } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Section } from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../common/index.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { RideCard } from '../../common/rides/ride-card.tsx';
import { RideProblems } from '../live-ride/ride-problems.tsx';
import { RunningLate } from '../live-ride/running-late.tsx';
import { groupRides, isRecent, offersDayOff } from './group-rides.ts';
import { LiveCard } from './live-card.tsx';
import { NextRides } from './next-rides.tsx';
import { NotGoingToday } from './not-going-today.tsx';

interface TodaysRidesProps {
  rides: Ride[];
  /** They come after what is happening now, and before the rest of the day. */
  reminders: ReactNode;
}

export function TodaysRides({ rides, reminders }: TodaysRidesProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { troubled, live, upcoming, finished } = groupRides(rides, now);

  return (
    <>
      {troubled.map((ride) => (
        <RideCard key={ride.id} ride={ride}>
          <RideProblems ride={ride} />
        </RideCard>
      ))}
      {live.map((ride, index) => (
        <LiveCard key={ride.id} ride={ride} isFirst={index === 0}>
          <DriverProblems ride={ride} />
        </LiveCard>
      ))}
      {reminders}
      {upcoming.length > 0 && (
        <Section title={t('home.sections.upcoming')}>
          {upcoming.map((ride) => (
            <RideCard key={ride.id} ride={ride}>
              {ride.driver && <DriverRow driver={ride.driver} />}
              {ride.status !== 'scheduled' && <DriverProblems ride={ride} />}
              <RunningLate ride={ride} />
              {offersDayOff(ride, rides) && <NotGoingToday ride={ride} />}
            </RideCard>
          ))}
        </Section>
      )}
      {finished.length > 0 && (
        <Section title={t('home.sections.finished')}>
          {finished.map((ride) => (
            <RideCard key={ride.id} ride={ride}>
              {ride.status === 'completed' && isRecent(ride, now) && <DriverProblems ride={ride} />}
            </RideCard>
          ))}
        </Section>
      )}
      {upcoming.length === 0 && <NextRides />}
    </>
  );
}

/** A change of driver or a distant drop-off shows only in the timeline, which lists lack. */
function DriverProblems({ ride }: { ride: Ride }) {
  return <RideProblems ride={ride} timeline={useRide(ride.id).data?.timeline} />;
}
