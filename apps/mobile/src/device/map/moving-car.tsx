import type { CarPosition, RouteLine } from '@homebell/domain';
import { corners, themedStyles, usePalette } from '@homebell/ui';
import { CAR_SHAPE } from '@homebell/ui/map/car-shape';
import { useGlidingPose } from '@homebell/ui/map/use-gliding-pose';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { useDevice } from '../device.context.tsx';

const CAR_SIZE = 48;

/** The route shortens in steps that the car covers, so most frames redraw only the car. */
const ROUTE_STEP_METRES = 15;

/** The car, and the part of its route that it has yet to drive. */
export function MovingCar({ car, line }: { car: CarPosition; line: RouteLine | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { map } = useDevice();
  const pose = useGlidingPose(car, line, useReducedMotion());
  const fromMetres = Math.floor(pose.alongMetres / ROUTE_STEP_METRES) * ROUTE_STEP_METRES;
  return (
    <>
      <RouteAhead line={pose.line} fromMetres={fromMetres} />
      <map.Marker at={pose} anchor="center" zIndex={2}>
        <View role="img" aria-label={t('device.car')} collapsable={false} style={styles.halo}>
          <View style={{ transform: [{ rotate: `${pose.heading}deg` }] }}>
            <CarFromAbove />
          </View>
        </View>
      </map.Marker>
    </>
  );
}

const RouteAhead = memo(function RouteAhead(props: { line: RouteLine | null; fromMetres: number }) {
  const { map } = useDevice();
  const points = props.line?.slice(props.fromMetres) ?? [];
  return <map.Line id="route-ahead" points={points} color={usePalette().action.strong} />;
});

/** It faces north. */
const CarFromAbove = memo(function CarFromAbove() {
  const { live, card, bell } = usePalette();
  return (
    <Svg width={CAR_SIZE} height={CAR_SIZE} viewBox="0 0 48 48">
      <Path d={CAR_SHAPE.body} fill={live.strong} stroke={card} strokeWidth={2} />
      <Path d={CAR_SHAPE.windows} fill={live.tint} />
      <Rect x={21} y={25.5} width={6} height={3.5} rx={1.5} fill={bell} />
    </Svg>
  );
});

const useStyles = themedStyles((palette) => ({
  halo: {
    width: CAR_SIZE,
    height: CAR_SIZE,
    borderRadius: corners.round,
    backgroundColor: `${palette.live.strong}2E`,
  },
}));
