import { destinationOf, isOpenStatus, type Ride } from '@homebell/domain';
import {
  Avatar,
  Card,
  Column,
  corners,
  Pill,
  Row,
  space,
  Text,
  useHasLargeText,
} from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { useFormat } from '../time/use-format.ts';
import { useNow } from '../time/use-now.ts';
import { describeRide, describeRoute, namesIn } from './describe-ride.ts';

interface RideCardProps {
  ride: Ride;
  /** Notes and buttons, under the summary. */
  children?: ReactNode;
}

function screenFor({ type, status, driverId, scheduledAt }: Ride, now: Date) {
  if (!isOpenStatus(status)) return 'PastRide';
  if (driverId) return 'LiveRide';
  const isWantedNow = type === 'quick' && new Date(scheduledAt) <= now;
  return isWantedNow && status === 'searching' ? 'Searching' : 'Ride';
}

/** A ride in any of a parent's lists. It opens the screen that suits the ride's status. */
export function RideCard({ ride, children }: RideCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const now = useNow();
  const wraps = useHasLargeText();
  const { label, tone } = describeRide(ride, now);
  const { doneAt } = destinationOf(ride);
  const status = doneAt ? t('rideParts.droppedOffAt', { time: format.time(doneAt) }) : label;
  const name = namesIn(ride).child;
  const open = () => navigation.navigate(screenFor(ride, now), { rideId: ride.id });

  return (
    <Card>
      <TouchableRipple role="button" borderless onPress={open} style={styles.target}>
        <Row align="flex-start">
          <Avatar {...ride.child} name={name} />
          <Column gap="none" grow>
            <Row gap="sm" justify="space-between" wrap={wraps} style={styles.heading}>
              <Text variant="strong" numberOfLines={1} grow={!wraps}>
                {name}
              </Text>
              <Text variant="strong">{format.time(ride.scheduledAt)}</Text>
            </Row>
            <Text variant="caption" ink="quiet" numberOfLines={2}>
              {describeRoute(ride)}
            </Text>
            <Row gap="xs" wrap style={styles.pills}>
              <Pill label={status} tone={tone} />
              {!!ride.movedFrom && <Pill icon="clock-edit-outline" label={t('rideParts.moved')} />}
              {ride.isMakeUp && <Pill icon="ticket-outline" label={t('rideParts.makeUp')} />}
            </Row>
          </Column>
        </Row>
      </TouchableRipple>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { margin: -space.lg, padding: space.lg, borderRadius: corners.card },
  heading: { rowGap: 0 },
  pills: { marginTop: space.sm },
});
