import type { CarPosition, RouteLine } from '@homebell/domain';
import { corners, themedStyles, usePalette } from '@homebell/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useDevice } from '../device.context.tsx';
import { useGlidingPose } from './use-gliding-pose.ts';

const CAR_SIZE = 48;

/** The route shortens in steps that the car covers, so most frames redraw only the car. */
const ROUTE_STEP_METRES = 15;

/** The car, and the part of its route that it has yet to drive. */
export function MovingCar({ car, line }: { car: CarPosition; line: RouteLine | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { map } = useDevice();
  const pose = useGlidingPose(car, line);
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
      <Path
        d="M14.5 14c0-5.5 3.5-8 9.5-8s9.5 2.5 9.5 8v22c0 4-2.5 6-9.5 6s-9.5-2-9.5-6z"
        fill={live.strong}
        stroke={card}
        strokeWidth={2}
      />
      <Path d="M17.5 17q6.5-3.5 13 0l-1.5 5h-10zM19 33h10l1 3.5q-6 2-12 0z" fill={live.tint} />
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
