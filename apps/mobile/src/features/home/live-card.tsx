import type { Ride } from '@homebell/domain';
import {
  Avatar,
  Button,
  Card,
  Column,
  Line,
  Pill,
  Row,
  space,
  Text,
  themedStyles,
  useHasLargeText,
} from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useAppNavigation, useNow } from '../../common/index.ts';
import { describeRide, namesIn } from '../../common/rides/describe-ride.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { Eta } from '../live-ride/eta.tsx';
import { RunningLate } from '../live-ride/running-late.tsx';
import { SignalBanner } from '../live-ride/signal-banner.tsx';
import { SosBanner } from '../live-ride/sos-banner.tsx';
import { useIsStale } from '../live-ride/use-is-stale.ts';

interface LiveCardProps {
  ride: Ride;
  /** The first live ride has the screen's one filled button. */
  isFirst: boolean;
  children: ReactNode;
}

export function LiveCard({ ride, isFirst, children }: LiveCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isStale = useIsStale(ride);
  const hasLargeText = useHasLargeText();
  const names = namesIn(ride);
  const watch = () => navigation.navigate('LiveRide', { rideId: ride.id });

  return (
    <Card style={styles.card}>
      <Pressable
        accessible={false}
        onPress={watch}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Row>
          <Avatar {...ride.child} name={names.child} />
          <Column grow>
            <Text variant="strong" numberOfLines={3}>
              {describeRide(ride, useNow()).sentence}
            </Text>
          </Column>
          {!isStale && !hasLargeText && <Pill tone="live" label={t('home.live')} />}
        </Row>
        <Eta ride={ride} />
      </Pressable>
      <SosBanner ride={ride} />
      <SignalBanner ride={ride} />
      {children}
      <Line />
      {ride.driver && <DriverRow driver={ride.driver} />}
      <Column gap="sm">
        <Button
          kind={isFirst ? 'filled' : 'tinted'}
          icon="map-marker-radius-outline"
          label={t('home.watch')}
          aria-label={t('home.watchChild', names)}
          onPress={watch}
        />
        <RunningLate ride={ride} />
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderWidth: 1.5, borderColor: `${palette.live.strong}66` },
  summary: { gap: space.sm },
  pressed: { opacity: 0.6 },
}));
