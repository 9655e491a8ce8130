import {
  formatLocalDate,
  isOpenStatus,
  type Ride,
  SEARCH_LEAD_MINUTES,
  type Stop,
  toWallTime,
} from '@homebell/domain';
import { Card, Icon, Line, Pill, Row, Text } from '@homebell/ui';
import { subMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useArea, useFormat, useNow } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { describeRide, namesIn } from '../../common/rides/describe-ride.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { StopRail } from '../../common/rides/stop-rail.tsx';
import { isCalledOff } from './is-called-off.ts';

/** Whose ride it is, its day, its stops with their times, and who drives it. */
export function RidePlan({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { label, tone } = describeRide(ride, useNow());
  const { date } = toWallTime(ride.scheduledAt, useArea().timeZone);
  const names = namesIn(ride);
  const stops = ride.stops.map((stop) => {
    const isExpected = stop.kind === 'dropoff' && isOpenStatus(ride.status);
    return {
      ...stop,
      caption: t(isExpected ? 'ride.expectedDropOff' : `ride.stops.${stop.kind}`),
      trailing: <StopTime ride={ride} stop={stop} />,
    };
  });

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
      <StopRail stops={stops} />
      {!isCalledOff(ride) && <WhoDrives ride={ride} />}
    </Card>
  );
}

/** When the stop was made, or else when it is planned. */
function StopTime({ ride, stop }: { ride: Ride; stop: Stop }) {
  const format = useFormat();
  const isOff = isCalledOff(ride);
  const plan = { pickup: ride.scheduledAt, stop: null, dropoff: isOff ? null : ride.plannedEndAt };
  const at = stop.doneAt ?? plan[stop.kind];
  if (!at) return null;

  return (
    <Text
      variant="heading"
      role={undefined}
      ink={stop.kind === 'pickup' && !isOff ? 'plain' : 'quiet'}
      style={isOff && styles.struck}
    >
      {format.time(at)}
    </Text>
  );
}

/** The driver, or when the search for one starts. */
function WhoDrives({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const searchAt = subMinutes(ride.scheduledAt, SEARCH_LEAD_MINUTES);
  const awaitsSearch = useNow() < searchAt && ride.status !== 'pendingPayment';
  if (!ride.driver && !awaitsSearch) return null;

  return (
    <>
      <Line />
      {ride.driver ? (
        <DriverRow driver={ride.driver} />
      ) : (
        <Row gap="sm">
          <Icon name="steering" size={18} />
          <Text variant="caption" ink="quiet" grow>
            {t('ride.searchStarts', { time: format.time(searchAt) })}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
