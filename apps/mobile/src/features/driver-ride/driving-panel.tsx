import { useLiveRide } from '@homebell/client';
import { AWAITING_PICKUP_STATUSES, minutesUntil, type Ride } from '@homebell/domain';
import {
  Avatar,
  Banner,
  Column,
  corners,
  Icon,
  Row,
  shadows,
  space,
  Text,
  themedStyles,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat, useNow } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { restOfAddress } from '../../common/rides/rest-of-address.ts';
import { LocationAlarm } from '../streaming/location-alarm.tsx';
import { useStepsOf } from '../streaming/step-log.ts';
import { UnsentSteps } from '../streaming/unsent-steps.tsx';
import type { DrivingProps } from './driving.types.ts';
import { RideActions } from './ride-actions.tsx';
import { StartButton } from './start-button.tsx';
import { StepButtons } from './step-buttons.tsx';

/** The actions and the next step keep their places, and only what is above them scrolls. */
export function DrivingPanel(props: DrivingProps) {
  const { ride, next } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  const isParked = next.kind === 'start' || next.kind === 'pickUp';
  const isRunningLate = !!ride.runningLateAt && AWAITING_PICKUP_STATUSES.includes(ride.status);

  return (
    <Column gap="sm" style={[styles.panel, { paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.facts}>
        <LocationAlarm />
        <NextStop {...props} />
        <RefusedStep rideId={ride.id} />
        <UnsentSteps />
        {isRunningLate && (
          <Banner icon="clock-alert-outline" message={t('driverRide.runningLate', namesIn(ride))} />
        )}
        {!!ride.child?.notes && (
          <Row gap="sm" align="flex-start">
            <Icon name="note-text-outline" size={20} />
            <Text variant="caption" numberOfLines={isParked ? 3 : 1} grow>
              {ride.child.notes}
            </Text>
          </Row>
        )}
      </ScrollView>
      <RideActions ride={ride} stop={next.stop} />
      {next.kind === 'start' ? <StartButton {...props} /> : <StepButtons {...props} />}
    </Column>
  );
}

function NextStop({ ride, next: { stop } }: DrivingProps) {
  const { t } = useTranslation();
  const names = namesIn(ride);
  return (
    <Row>
      <Avatar {...ride.child} name={names.child} size={48} />
      <Column accessible gap="none" grow>
        <Text variant="heading" announced numberOfLines={1}>
          {t(`driverRide.stops.${stop.kind}`, { ...names, order: stop.order })}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {stop.label}
        </Text>
        <Text variant="caption" ink="quiet" numberOfLines={2}>
          {restOfAddress(stop)}
        </Text>
      </Column>
      <MinutesLeft ride={ride} />
    </Row>
  );
}

/** The estimate that the family sees. It keeps the ride's socket open, which pings then use. */
function MinutesLeft({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const now = useNow();
  const etaAt = useLiveRide(ride, (live) =>
    live.connection === 'open' && live.status === ride.status ? live.etaAt : null,
  );
  // With the child aboard the estimate is for the destination, whatever stops come before it.
  const isForNextStop =
    ride.status === 'driverArriving' || ride.stops.filter(({ doneAt }) => !doneAt).length === 1;
  if (!etaAt || !isForNextStop) return null;

  const minutes = minutesUntil(etaAt, now);
  return (
    <Column accessible gap="none" align="flex-end">
      <Text variant="heading" role={undefined} ink="live">
        {t('driverRide.minutes', { minutes })}
      </Text>
      <Text variant="caption" ink="quiet">
        {time(etaAt)}
      </Text>
    </Column>
  );
}

function RefusedStep({ rideId }: { rideId: string }) {
  const { t } = useTranslation();
  const last = useStepsOf(rideId).at(-1);
  if (!last?.refusal) return null;
  const step = t(`driverRide.steps.${last.step.kind}`);
  return <Banner tone="danger" title={t('driverRide.refused', { step })} message={last.refusal} />;
}

const useStyles = themedStyles((palette) => ({
  panel: {
    maxHeight: '64%',
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  facts: { gap: space.sm },
}));
