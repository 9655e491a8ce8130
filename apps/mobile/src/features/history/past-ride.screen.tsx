import { useRide, useTrail } from '@homebell/client';
import { KEEP_POSITIONS_HOURS, type RideDetail } from '@homebell/domain';
import { Card, Column, corners, Pill, Row, Screen, Section, Text } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryScreen, type ScreenProps, useFormat, useNow } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { describeRide, describeRoute, namesIn } from '../../common/rides/describe-ride.ts';
import { RideTimeline } from '../../common/rides/ride-timeline.tsx';
import { AreaMap } from '../../device/map/area-map.tsx';
import { RideProblems } from '../live-ride/ride-problems.tsx';
import { DriverRating } from './driver-rating.tsx';
import { RideFare } from './ride-fare.tsx';

export function PastRideScreen({ route }: ScreenProps<'PastRide'>) {
  return (
    <QueryScreen query={useRide(route.params.rideId)}>
      {(ride) => <PastRide key={ride.id} ride={ride} />}
    </QueryScreen>
  );
}

function PastRide({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const queryClient = useQueryClient();
  const isTodays = day(ride.scheduledAt) === day(useNow());
  // A ride may have been cancelled days ahead.
  const lastDay = (
    <Text variant="caption" ink="quiet">
      {day(ride.endedAt ?? ride.scheduledAt)}
    </Text>
  );

  return (
    <Screen onRefresh={() => queryClient.invalidateQueries()}>
      {isTodays && <RideProblems ride={ride} timeline={ride.timeline} />}
      <Summary ride={ride} />
      {ride.status === 'completed' && ride.driver && (
        <DriverRating rideId={ride.id} driver={ride.driver} />
      )}
      {!!ride.stops[0]?.doneAt && <RouteDriven ride={ride} />}
      <Section title={t('history.times')} action={lastDay}>
        <Card>
          <RideTimeline ride={ride} />
        </Card>
      </Section>
      <RideFare ride={ride} />
    </Screen>
  );
}

function Summary({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { label, tone } = describeRide(ride, useNow());
  const names = namesIn(ride);

  return (
    <Card>
      <ChildHeading
        child={{ ...ride.child, name: names.child }}
        title={t(`ride.names.${ride.type}`, names)}
        subtitle={format.dayAndTime(ride.scheduledAt)}
      />
      <Row>
        <Text variant="caption" ink="quiet" grow>
          {describeRoute(ride)}
        </Text>
        <Pill label={label} tone={tone} />
      </Row>
    </Card>
  );
}

function RouteDriven({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation('translation', { keyPrefix: 'history' });
  const driven = useTrail(ride.id).data?.withChild;

  return (
    <Column gap="sm">
      <AreaMap still label={t('map')} stops={ride.stops} route={driven} style={styles.map} />
      {driven === null && (
        <Text variant="caption" ink="quiet">
          {t('noTrail', { days: KEEP_POSITIONS_HOURS / 24 })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: corners.card },
});
