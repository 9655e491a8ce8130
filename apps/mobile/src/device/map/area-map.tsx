import { type CarPosition, type LatLng, RouteLine } from '@homebell/domain';
import { IconButton, space, Text, themedStyles, usePalette, useScheme } from '@homebell/ui';
import { MAP_CREDIT } from '@homebell/ui/map-style';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useDevice } from '../device.context.tsx';
import { MovingCar } from './moving-car.tsx';
import { CentrePin, type MapStop, StopMarker } from './stop-marker.tsx';
import { type MapInsets, useCamera } from './use-camera.ts';

interface AreaMapProps {
  /** What the map shows, for a screen reader. */
  label: string;
  stops?: MapStop[];
  /** An encoded polyline. The part behind the car fades. */
  route?: string | null;
  car?: CarPosition | null;
  /** What the camera keeps in view: by default everything drawn, or else the whole area. */
  focus?: LatLng[];
  /** How much of the map lies under other views. */
  insets?: MapInsets;
  /** A picture that takes no touches, for use in a scrolling screen. */
  still?: boolean;
  /** Shows a pin in the centre, and reports where it points after each move. */
  onPinMoved?: (point: LatLng) => void;
  style?: StyleProp<ViewStyle>;
}

export function AreaMap(props: AreaMapProps) {
  const { label, stops = [], route, car, insets, still, onPinMoved } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { map } = useDevice();
  const line = useMemo(() => (route ? new RouteLine(route) : null), [route]);
  const points = useMemo(() => line?.slice(0) ?? [], [line]);
  const focus = props.focus ?? [...stops, ...points, ...(car ? [car] : [])];
  // Until it is measured, the map is taken to have room for whole margins.
  const [height, setHeight] = useState(Infinity);
  const camera = useCamera(focus, { ...insets, height }, onPinMoved);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.map, still && styles.still, props.style]}
    >
      <View role="group" aria-label={label} accessible style={StyleSheet.absoluteFill}>
        <map.Canvas scheme={useScheme()} {...camera}>
          <map.Line
            id="route"
            points={points}
            color={palette.action.strong}
            opacity={car ? 0.25 : 1}
          />
          {car && <MovingCar car={car} line={line} />}
          {stops.map((stop, index) => (
            <StopMarker key={stop.order ?? index} stop={stop} number={stop.order ?? index} />
          ))}
        </map.Canvas>
      </View>
      {onPinMoved && <CentrePin />}
      <View style={[styles.foot, { bottom: insets?.bottom ?? 0 }]}>
        <Text variant="caption" ink="quiet" allowFontScaling={false} style={styles.credit}>
          {MAP_CREDIT}
        </Text>
        {!camera.isFollowing && !onPinMoved && (
          <IconButton
            raised
            icon="crosshairs-gps"
            ink="action"
            label={t('device.recentre')}
            onPress={camera.follow}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  map: { overflow: 'hidden', backgroundColor: palette.neutral.tint },
  still: { pointerEvents: 'none' },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  credit: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: `${palette.card}D9`,
    fontSize: 10,
    lineHeight: 14,
  },
}));
