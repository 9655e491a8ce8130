import { destinationOf, isLiveStatus, isOpenStatus, type Ride } from '@homebell/domain';
import { Avatar, Column, Icon, Pill, Row, space, Text, useHasLargeText } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppNavigation, useFormat, useNow } from '../../common/index.ts';
import { describeRide, namesIn } from '../../common/rides/describe-ride.ts';
import { isCalledOff } from '../ride/is-called-off.ts';

function screenFor({ status }: Ride) {
  if (status === 'completed') return 'PastRide';
  return isLiveStatus(status) ? 'LiveRide' : 'Ride';
}

/** A ride in a day's list. Only what is out of the ordinary gets a pill. */
export function RideRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const time = format.time(ride.scheduledAt);
  const { label, tone } = describeRide(ride, useNow());
  const name = namesIn(ride).child;
  const destination =
    ride.type === 'quick'
      ? t('schedule.day.to', { place: destinationOf(ride).label })
      : t(`times.legs.${ride.type}`);
  const isOff = isCalledOff(ride);
  const moved = isOpenStatus(ride.status) && !!ride.movedFrom && t('rideParts.moved');
  const makeUp = ride.isMakeUp && t('rideParts.makeUp');
  const showsStatus = ride.status !== 'scheduled';
  const hasLargeText = useHasLargeText();

  const times = (
    <>
      <Text variant="strong" ink={isOff ? 'quiet' : 'plain'} style={isOff && styles.struck}>
        {time}
      </Text>
      {isOpenStatus(ride.status) && (
        <Text variant="caption" ink="quiet">
          {format.time(ride.plannedEndAt)}
        </Text>
      )}
    </>
  );

  return (
    <TouchableRipple
      role="button"
      aria-label={[time, name, destination, label, moved, makeUp].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(screenFor(ride), { rideId: ride.id })}
    >
      <Row style={styles.row}>
        {!hasLargeText && (
          <Column gap="none" align="flex-end">
            {times}
          </Column>
        )}
        <Avatar {...ride.child} name={name} size={36} />
        <Column gap="none" grow>
          {hasLargeText && (
            <Row gap="sm" align="baseline">
              {times}
            </Row>
          )}
          <Text variant="strong" ink={isOff ? 'quiet' : 'plain'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" ink="quiet" numberOfLines={1}>
            {destination}
          </Text>
          {(showsStatus || moved || makeUp) && (
            <Row gap="xs" wrap style={styles.pills}>
              {showsStatus && <Pill label={label} tone={tone} />}
              {moved && <Pill icon="clock-edit-outline" label={moved} />}
              {makeUp && <Pill icon="ticket-outline" label={makeUp} />}
            </Row>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: 10 },
  struck: { textDecorationLine: 'line-through' },
  pills: { marginTop: space.xs },
});
