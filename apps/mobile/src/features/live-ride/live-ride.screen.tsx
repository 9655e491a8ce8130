import { useRide, useRideFrames } from '@homebell/client';
import { isOpenStatus, type RideDetail } from '@homebell/domain';
import { Column, corners, Row, Screen, space } from '@homebell/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView, type ScreenProps } from '../../common/index.ts';
import { BackButton } from '../../navigation/back-button.tsx';
import { EndedRideMap, OpenRideMap } from './ride-maps.tsx';
import { EndedRidePanel, OpenRidePanel } from './ride-panels.tsx';
import { SignalBanner } from './signal-banner.tsx';
import { SosBanner } from './sos-banner.tsx';

const PANEL_SHARE_OF_SCREEN = 0.44;
/** Enough for the minutes, the driver, the four actions and one more button. */
const LEAST_PANEL_HEIGHT = 320;

/** Pings never redraw this. The map and the ETA each listen for their own part of them. */
export function LiveRideScreen({ route }: ScreenProps<'LiveRide'>) {
  const query = useRide(route.params.rideId);
  const { data: ride, refetch } = query;

  useRideFrames(ride && isOpenStatus(ride.status) ? ride : undefined, ({ event, data }) => {
    if (event === 'status' && data.status !== ride?.status) void refetch();
  });

  if (ride) return <MapAndPanel ride={ride} />;
  return (
    <Screen>
      <BackButton />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function MapAndPanel({ ride }: { ride: RideDetail }) {
  const safeArea = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const [topBarHeight, setTopBarHeight] = useState(0);
  const panelHeight = Math.max(
    LEAST_PANEL_HEIGHT + safeArea.bottom,
    height * PANEL_SHARE_OF_SCREEN,
  );
  const isOpen = isOpenStatus(ride.status);
  const RideMap = isOpen ? OpenRideMap : EndedRideMap;
  const RidePanel = isOpen ? OpenRidePanel : EndedRidePanel;

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, { marginBottom: panelHeight - corners.sheet }]}>
        <RideMap ride={ride} insets={{ top: topBarHeight, bottom: corners.sheet }} />
      </View>
      <Row
        align="flex-start"
        gap="sm"
        onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}
        style={[styles.topBar, { paddingTop: safeArea.top + space.md }]}
      >
        <BackButton />
        {isOpen && (
          <Column gap="sm" grow>
            <SosBanner ride={ride} />
            <SignalBanner ride={ride} />
          </Column>
        )}
      </Row>
      <RidePanel ride={ride} restingHeight={panelHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    position: 'absolute',
    top: 0,
    left: space.md,
    right: space.md,
    pointerEvents: 'box-none',
  },
});
