import { type Ride, type TimelineEntry } from '@homebell/domain';
import { Banner, Button, Column } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useFormat, useNow } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { sameRideAgain } from '../../common/rides/same-ride-again.ts';
import { CallSupport } from '../sos/call-support.tsx';
import { dropOffReason, findRideProblems, type RideProblem } from './find-ride-problems.ts';

/** Whatever has gone wrong with a ride, each with its next step. */
export function RideProblems({ ride, timeline = [] }: { ride: Ride; timeline?: TimelineEntry[] }) {
  return findRideProblems(ride, timeline, useNow()).map((problem) => (
    <ProblemBanner key={problem} problem={problem} ride={ride} timeline={timeline} />
  ));
}

interface ProblemBannerProps {
  problem: RideProblem;
  ride: Ride;
  timeline: TimelineEntry[];
}

function ProblemBanner({ problem, ride, timeline }: ProblemBannerProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'liveRide' });
  const navigation = useAppNavigation();
  const time = useFormat().time(ride.promisedAt ?? ride.scheduledAt);
  const names = namesIn(ride);
  const { id: rideId, orderId } = ride;

  switch (problem) {
    case 'unpaid': {
      const pay = () => orderId && navigation.navigate('Payment', { orderId });
      const action = { label: t('problems.pay'), onPress: pay };
      return <Banner message={t('problems.unpaid')} action={action} />;
    }
    case 'late':
      return (
        <Banner
          title={t('problems.late', names)}
          message={t('problems.wasDue', { time })}
          action={{ label: t('chat'), onPress: () => navigation.navigate('RideChat', { rideId }) }}
        />
      );
    case 'veryLate':
      return (
        <Banner
          title={t('problems.late', names)}
          message={t('problems.mayCancel', { time })}
          action={{
            label: t('problems.seeOptions'),
            onPress: () => navigation.navigate('Ride', { rideId }),
          }}
        />
      );
    case 'replacing':
      return <Banner title={t('problems.replacing')} message={t('problems.findingAnother')} />;
    case 'replaced': {
      if (!ride.driver) return null;
      const message = t('problems.lookOut', { ...names, ...ride.driver.vehicle });
      return <Banner title={t('problems.replaced')} message={message} />;
    }
    case 'distantDropOff':
      return (
        <Banner
          title={t('problems.distantDropOff')}
          message={t('problems.driverSaid', { ...names, reason: dropOffReason(timeline) })}
        >
          <CallSupport kind="tinted" tone="attention" />
        </Banner>
      );
    case 'noDriver':
      return (
        <Banner
          title={t('problems.noDriver')}
          message={t(ride.packageId ? 'problems.creditBack' : 'problems.fareBack')}
        >
          <WaysForward ride={ride} />
        </Banner>
      );
    case 'childAbsent':
      return (
        <Banner title={t('problems.childAbsent', names)} message={t('problems.driverLeft')}>
          <WaysForward ride={ride} />
        </Banner>
      );
  }
}

/** For a child who is left without a ride. */
function WaysForward({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <Button
        kind="tinted"
        tone="attention"
        icon="car-outline"
        label={t('liveRide.problems.bookAgain')}
        onPress={() => navigation.navigate('QuickRide', sameRideAgain(ride))}
      />
      <CallSupport kind="tinted" tone="attention" />
    </Column>
  );
}
