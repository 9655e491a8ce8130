import { chatDriverOf, type RideDetail } from '@homebell/domain';
import { ActionTile, Button, Column, IconTile, Row, Section, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useFormat, useNow } from '../../common/index.ts';
import { describeRide, namesIn } from '../../common/rides/describe-ride.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { RideTimeline } from '../../common/rides/ride-timeline.tsx';
import { SosTile } from '../sos/sos-button.tsx';
import { useCallSupport } from '../sos/use-dial.ts';
import { Eta } from './eta.tsx';
import { MapPanel } from './map-panel.tsx';
import { RideProblems } from './ride-problems.tsx';
import { RunningLate } from './running-late.tsx';

interface RidePanelProps {
  ride: RideDetail;
  restingHeight: number;
}

function Headline({ ride }: { ride: RideDetail }) {
  return (
    <Text variant="heading" announced numberOfLines={2} maxFontSizeMultiplier={1.4}>
      {describeRide(ride, useNow()).sentence}
    </Text>
  );
}

/** Kept out of the scrolling part, where a trembling thumb would end the SOS hold. */
function Actions({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const callSupport = useCallSupport();
  const params = { rideId: ride.id };

  return (
    <Row gap="xs" align="flex-start">
      <SosTile {...params} />
      <ActionTile
        icon="share-variant-outline"
        label={t('liveRide.share')}
        onPress={() => navigation.navigate('ShareRide', params)}
      />
      <ActionTile icon="headset" label={t('liveRide.callSupport')} onPress={callSupport} />
      <ActionTile
        icon="message-text-outline"
        label={t('liveRide.chat')}
        disabled={!chatDriverOf(ride)}
        onPress={() => navigation.navigate('RideChat', params)}
      />
    </Row>
  );
}

export function OpenRidePanel({ ride, restingHeight }: RidePanelProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <>
      <Headline ride={ride} />
      <Eta ride={ride} />
    </>
  );

  return (
    <MapPanel restingHeight={restingHeight} header={header} footer={<Actions ride={ride} />}>
      {ride.driver && <DriverRow driver={ride.driver} />}
      <RideProblems ride={ride} timeline={ride.timeline} />
      <RunningLate ride={ride} />
      <Section title={t('liveRide.timeline')}>
        <RideTimeline ride={ride} />
      </Section>
      <Button
        kind="text"
        label={t('liveRide.details')}
        onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
      />
    </MapPanel>
  );
}

export function EndedRidePanel({ ride, restingHeight }: RidePanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isCompleted = ride.status === 'completed';
  const header = (
    <Row>
      <IconTile
        icon={isCompleted ? 'check-bold' : 'car-off'}
        tone={describeRide(ride, useNow()).tone}
        size={48}
      />
      <Column gap="none" grow>
        <Headline ride={ride} />
        <Text ink="quiet">{format.dayAndTime(ride.endedAt ?? ride.scheduledAt)}</Text>
      </Column>
    </Row>
  );

  return (
    <MapPanel restingHeight={restingHeight} header={header}>
      <RideProblems ride={ride} timeline={ride.timeline} />
      {isCompleted && ride.driver && <DriverRow driver={ride.driver} />}
      <Button
        kind={isCompleted ? 'filled' : 'tinted'}
        label={isCompleted ? t('liveRide.rate', namesIn(ride)) : t('liveRide.details')}
        onPress={() => navigation.replace('PastRide', { rideId: ride.id })}
      />
      <Section title={t('liveRide.timeline')}>
        <RideTimeline ride={ride} />
      </Section>
    </MapPanel>
  );
}
