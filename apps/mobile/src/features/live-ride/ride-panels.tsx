import { useRideRating } from '@homebell/client';
import { chatDriverOf, type RideDetail } from '@homebell/domain';
import { ActionTile, Button, Column, IconTile, Row, space, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, useFormat, useNow } from '../../common/index.ts';
import { describeRide, namesIn } from '../../common/rides/describe-ride.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { SosTile } from '../sos/sos-button.tsx';
import { useCallSupport } from '../sos/use-dial.ts';
import { Eta } from './eta.tsx';
import { MapPanel, type PanelProps } from './map-panel.tsx';
import { RideProblems } from './ride-problems.tsx';
import { RunningLate } from './running-late.tsx';
import { SosBanner } from './sos-banner.tsx';

function Headline({ ride }: { ride: RideDetail }) {
  return (
    <Text variant="heading" announced numberOfLines={2}>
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
      <ActionTile icon="headset" label={t('sos.callSupport')} onPress={callSupport} />
      <ActionTile
        icon="message-text-outline"
        label={t('liveRide.chat')}
        disabled={!chatDriverOf(ride)}
        onPress={() => navigation.navigate('RideChat', params)}
      />
    </Row>
  );
}

export function OpenRidePanel({ ride, onCover }: PanelProps) {
  const header = (
    <>
      <Headline ride={ride} />
      <Eta ride={ride} />
    </>
  );

  return (
    <MapPanel ride={ride} onCover={onCover} header={header} footer={<Actions ride={ride} />}>
      <SosBanner ride={ride} />
      <RideProblems ride={ride} timeline={ride.timeline} />
      {ride.driver && <DriverRow driver={ride.driver} />}
      <RunningLate ride={ride} />
    </MapPanel>
  );
}

export function EndedRidePanel({ ride, onCover }: PanelProps) {
  const format = useFormat();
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
    <MapPanel ride={ride} onCover={onCover} header={header} footer={<OpenPastRide ride={ride} />}>
      <RideProblems ride={ride} timeline={ride.timeline} />
      {isCompleted && ride.driver && <DriverRow driver={ride.driver} />}
    </MapPanel>
  );
}

function OpenPastRide({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRated = !!useRideRating(ride.id).data?.rating;
  const canRate = ride.status === 'completed' && !!ride.driver && !isRated;

  return (
    <View style={styles.loneButton}>
      <Button
        kind={canRate ? 'filled' : 'tinted'}
        label={canRate ? t('liveRide.rate', namesIn(ride)) : t('liveRide.details')}
        onPress={() => navigation.replace('PastRide', { rideId: ride.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loneButton: { paddingVertical: space.sm },
});
