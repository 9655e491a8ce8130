import { RequestError, useRide, useRides } from '@homebell/client';
import { type NextStep, nextStep, type Ride } from '@homebell/domain';
import { corners, Pinned, Row, Screen, space } from '@homebell/ui';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView, type ScreenProps } from '../../common/index.ts';
import { AreaMap } from '../../device/map/area-map.tsx';
import { BackButton } from '../../navigation/back-button.tsx';
import { useWithOwnSteps } from '../streaming/step-log.ts';
import { DrivingPanel } from './driving-panel.tsx';
import { GuideCard } from './guide-card.tsx';
import { RideOver } from './ride-over.tsx';
import { useFix } from './use-fix.ts';
import { useGuidance } from './use-guidance.ts';

export function DriverRideScreen({ route }: ScreenProps<'DriverRide'>) {
  const { rideId } = route.params;
  const query = useRide(rideId);
  // Today's copy opens a ride that hasn't been read yet, so no signal is needed.
  const listed = useRides({ phase: 'open' }).data?.find(({ id }) => id === rideId);
  const lastRead = query.data ?? listed;
  const withOwnSteps = useWithOwnSteps();

  if (RequestError.hasCode(query.error, 'notFound')) return <RideOver rideId={rideId} />;
  if (!lastRead) {
    return (
      <Screen>
        <BackButton />
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const ride = withOwnSteps(lastRead);
  const next = nextStep(ride);
  if (!next) return <RideOver rideId={rideId} ride={ride} />;
  return (
    <Pinned>
      <Driving key={rideId} ride={ride} next={next} />
    </Pinned>
  );
}

function Driving({ ride, next }: { ride: Ride; next: NextStep }) {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const [topBarHeight, setTopBarHeight] = useState(0);
  const fix = useFix();
  const { polyline, turn, roadAhead } = useGuidance(ride.stops, next.stop, fix);
  // Letting go fails once Android has closed the screen, when there is nothing left to let go of.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.screen}>
      <AreaMap
        label={t('driverRide.map', { place: next.stop.label })}
        stops={[next.stop]}
        route={polyline}
        car={fix}
        focus={next.kind === 'start' ? undefined : roadAhead}
        insets={{ top: topBarHeight, bottom: corners.sheet }}
        style={styles.map}
      />
      <DrivingPanel ride={ride} next={next} fix={fix} />
      <Row
        gap="sm"
        align="flex-start"
        onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}
        style={[styles.top, { paddingTop: safeArea.top + space.md }]}
      >
        <BackButton />
        <GuideCard ride={ride} next={next} fix={fix} turn={turn} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flex: 1, marginBottom: -corners.sheet },
  top: { position: 'absolute', top: 0, left: space.md, right: space.md, pointerEvents: 'box-none' },
});
