import type { Stop } from '@homebell/domain';
import { corners, Icon, shadows, space, Text, themedStyles } from '@homebell/ui';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../device.context.tsx';

export type MapStop = Pick<Stop, 'lat' | 'lng' | 'kind' | 'label'> & Partial<Pick<Stop, 'order'>>;

const PIN_SIZE = 48;

/** A label on a stalk whose foot is the stop. A stop on the way shows its number. */
export function StopMarker({ stop, number }: { stop: MapStop; number: number }) {
  const styles = useStyles();
  const { map } = useDevice();
  const isEnd = stop.kind === 'dropoff';
  return (
    <map.Marker at={stop} anchor="bottom" zIndex={1}>
      <View collapsable={false} style={styles.marker}>
        <View style={[styles.label, isEnd && styles.endLabel]}>
          <Text
            variant="small"
            ink={isEnd ? 'onStrong' : 'plain'}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {stop.kind === 'stop' ? number : stop.label}
          </Text>
        </View>
        <View style={styles.stalk} />
        <View style={styles.foot} />
      </View>
    </map.Marker>
  );
}

/** Stays in the middle while the map moves under it. */
export function CentrePin() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} ink="action" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  marker: { alignItems: 'center' },
  label: {
    maxWidth: 124,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.control,
    borderWidth: 1.5,
    borderColor: palette.action.strong,
    backgroundColor: palette.card,
    boxShadow: shadows.card,
  },
  endLabel: { backgroundColor: palette.action.strong },
  stalk: { width: 2, height: 20, backgroundColor: palette.action.strong },
  foot: {
    width: 12,
    height: 12,
    marginBottom: -6,
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: palette.action.strong,
    backgroundColor: palette.card,
  },
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // The glyph's tip is 10 of its 24 units below its middle.
  pin: { transform: [{ translateY: (-PIN_SIZE * 10) / 24 }] },
}));
