import { useRide, useRideFrames } from '@homebell/client';
import { isOpenStatus, type RideDetail } from '@homebell/domain';
import { Column, Pinned, Row, Screen, space, TARGET_SIZE } from '@homebell/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView, type ScreenProps } from '../../common/index.ts';
import { BackButton } from '../../navigation/back-button.tsx';
import { CallSupport } from '../sos/call-support.tsx';
import { SosButton } from '../sos/sos-button.tsx';
import { EndedRideMap, OpenRideMap } from './ride-maps.tsx';
import { EndedRidePanel, OpenRidePanel } from './ride-panels.tsx';
import { SignalBanner } from './signal-banner.tsx';

/** The camera allows for this much until the panel has been measured. */
const USUAL_PANEL_HEIGHT = 300;

/** Pings never redraw this. The map and the ETA each listen for their own part of them. */
export function LiveRideScreen({ route }: ScreenProps<'LiveRide'>) {
  const { rideId } = route.params;
  const query = useRide(rideId);
  const { data: ride, refetch } = query;

  useRideFrames(ride && isOpenStatus(ride.status) ? ride : undefined, ({ event, data }) => {
    if (event === 'status' && data.status !== ride?.status) void refetch();
  });

  if (ride) return <MapAndPanel ride={ride} />;

  const help = (
    <Row>
      <CallSupport grow kind="tinted" />
      <SosButton rideId={rideId} />
    </Row>
  );
  return (
    <Screen footer={help}>
      <BackButton />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function MapAndPanel({ ride }: { ride: RideDetail }) {
  const top = useSafeAreaInsets().top + space.md;
  const [topBarHeight, setTopBarHeight] = useState(TARGET_SIZE);
  const [panelHeight, setPanelHeight] = useState(USUAL_PANEL_HEIGHT);
  // The camera's own room for labels clears the lower half of the top bar.
  const insets = { top: top + topBarHeight / 2, bottom: panelHeight };
  const isOpen = isOpenStatus(ride.status);
  const RideMap = isOpen ? OpenRideMap : EndedRideMap;
  const RidePanel = isOpen ? OpenRidePanel : EndedRidePanel;

  return (
    <View style={styles.fill}>
      <RideMap ride={ride} insets={insets} />
      <Row
        align="flex-start"
        gap="sm"
        onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}
        style={[styles.topBar, { top }]}
      >
        <BackButton />
        <Column grow>
          <Pinned>{isOpen && <SignalBanner ride={ride} />}</Pinned>
        </Column>
      </Row>
      <RidePanel ride={ride} onCover={setPanelHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
});
