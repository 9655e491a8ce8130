import { formatLocalDate, type Ride, type Stop, toWallTime } from '@homebell/domain';
import { Card, Column, corners, Line, Pill, Row, space, Text, themedStyles } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArea, useFormat, useNow } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { describeRide, namesIn } from '../../common/rides/describe-ride.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';

/** Whose ride it is, its day, and its stops with the pickup and the expected drop-off. */
export function RidePlan({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { label, tone } = describeRide(ride, useNow());
  const { date } = toWallTime(ride.scheduledAt, useArea().timeZone);
  const names = namesIn(ride);
  const times = {
    pickup: format.time(ride.scheduledAt),
    stop: null,
    dropoff: format.time(ride.plannedEndAt),
  };

  return (
    <Card>
      <ChildHeading
        child={{ ...ride.child, name: names.child }}
        title={t(`ride.names.${ride.type}`, names)}
        subtitle={formatLocalDate(date, 'EEEE d MMMM')}
      />
      <Row gap="xs" wrap>
        <Pill label={label} tone={tone} />
        {ride.isMakeUp && <Pill icon="ticket-outline" label={t('rideParts.makeUp')} />}
        {!!ride.arriveBy && (
          <Pill icon="flag-outline" label={t('ride.arriveBy', { time: ride.arriveBy })} />
        )}
      </Row>
      <Line />
      <View>
        {ride.stops.map((stop) => (
          <StopRow key={stop.order} stop={stop} time={times[stop.kind]} />
        ))}
      </View>
      {ride.driver && ride.status !== 'cancelled' && (
        <>
          <Line />
          <DriverRow driver={ride.driver} />
        </>
      )}
    </Card>
  );
}

function StopRow({ stop, time }: { stop: Stop; time: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLast = stop.kind === 'dropoff';
  return (
    <Row accessible align="stretch">
      <View style={styles.rail}>
        <View style={[styles.dot, isLast && styles.end]} />
        {!isLast && <View style={styles.link} />}
      </View>
      <Column gap="none" grow style={!isLast && styles.spaced}>
        <Text variant="small" ink="quiet">
          {t(`ride.stops.${stop.kind}`)}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {stop.label}
        </Text>
        <Text variant="caption" ink="quiet" numberOfLines={2}>
          {stop.addressText}
        </Text>
      </Column>
      {!!time && (
        <Text variant="heading" role={undefined} ink={isLast ? 'quiet' : 'plain'}>
          {time}
        </Text>
      )}
    </Row>
  );
}

const DOT_SIZE = 12;

const useStyles = themedStyles((palette) => ({
  rail: { top: 2, alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: palette.action.strong,
  },
  end: { backgroundColor: palette.action.strong },
  link: { flex: 1, width: 2, backgroundColor: palette.border },
  spaced: { paddingBottom: space.md },
}));
