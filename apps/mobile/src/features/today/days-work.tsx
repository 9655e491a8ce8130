import { useOffers, useRides } from '@homebell/client';
import { type Driver, isLiveStatus, isOpenStatus, type Offer, type Ride } from '@homebell/domain';
import { Pinned, Section } from '@homebell/ui';
import { isAfter } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { both, Problem, QueryView, useIsOnline, useNow, useToday } from '../../common/index.ts';
import { useWithOwnSteps } from '../streaming/step-log.ts';
import { FinishedRides } from './finished-rides.tsx';
import { NothingToDrive } from './nothing-to-drive.tsx';
import { OfferCard } from './offer-card.tsx';
import { OpenRideCard } from './open-ride-card.tsx';

const COUNTDOWN_TICK_MS = 1000;

/** Today's rides in order, with any of an earlier day that is still open. */
function useDaysRides() {
  const today = useToday();
  const withOwnSteps = useWithOwnSteps();
  const todays = useRides({ from: today, to: today });
  const stillOpen = useRides({ phase: 'open' });

  const open = stillOpen.data ?? [];
  const ended = (todays.data ?? []).filter(({ status }) => !isOpenStatus(status));
  const byId = new Map([...open, ...ended].map((ride) => [ride.id, withOwnSteps(ride)]));
  const pickupAt = (ride: Ride) => ride.promisedAt ?? ride.scheduledAt;
  const rides = [...byId.values()].sort((a, b) => pickupAt(a).localeCompare(pickupAt(b)));
  return { query: both(todays, stillOpen), rides };
}

/** A quick ride's offer has seconds to run, so it comes first. A school ride's joins the rides. */
export function DaysWork({ driver, reminder }: { driver: Driver | null; reminder: ReactNode }) {
  const { t } = useTranslation();
  const { query, rides } = useDaysRides();
  const { data: made = [], error, refetch } = useOffers();
  const isConnected = useIsOnline();
  const now = useNow(made.length > 0 ? COUNTDOWN_TICK_MS : undefined);

  const offers = made.filter(({ expiresAt }) => isAfter(expiresAt, now));
  const schoolOffers = offers.filter(({ type }) => type !== 'quick');
  const open = rides.filter(({ status }) => isOpenStatus(status));
  const current = open.find(({ status }) => isLiveStatus(status)) ?? open[0];
  // Under the largest text, Accept would be a screen away while the seconds run.
  const card = (offer: Offer) => (
    <Pinned key={offer.rideId + offer.offeredAt}>
      <OfferCard offer={offer} now={now} isFree={!current} />
    </Pinned>
  );

  return (
    <>
      {isConnected && query.data && <Problem error={error} onRetry={() => void refetch()} />}
      {offers.filter(({ type }) => type === 'quick').map(card)}
      {open.length + schoolOffers.length > 0 && (
        <Section title={t('today.rides')}>
          {open.map((ride) => (
            <OpenRideCard
              key={ride.id}
              ride={ride}
              isMain={ride === current && offers.length === 0}
            />
          ))}
          {schoolOffers.map(card)}
        </Section>
      )}
      {reminder}
      <QueryView query={query}>
        {() => open.length + offers.length === 0 && <NothingToDrive driver={driver} />}
      </QueryView>
      <FinishedRides rides={rides.filter(({ status }) => !isOpenStatus(status))} />
    </>
  );
}
