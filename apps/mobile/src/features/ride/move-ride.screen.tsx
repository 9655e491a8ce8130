import { useMoveRide, usePackage, useRide } from '@homebell/client';
import { checkMovable, formatWallTime, type Ride } from '@homebell/domain';
import { Button, Screen } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, QueryScreen, type ScreenProps, useNow } from '../../common/index.ts';
import { StrandedChildWarning } from '../../common/rides/cancellation-cost.tsx';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { SlotFields, SlotFooter } from '../../common/pickup-times/slot-fields.tsx';
import { RidePlan } from './ride-plan.tsx';
import { RideTerms } from './ride-terms.tsx';
import { Shortcuts } from './shortcuts.tsx';
import { type MoveSubject, useMove } from './use-move.ts';
import { useStranding } from './use-stranding.ts';

export function MoveRideScreen({ route }: ScreenProps<'MoveRide'>) {
  const now = useNow();
  const query = useRide(route.params.rideId);
  const period = usePackage(query.data?.packageId ?? null);
  const moving = useMoveRide();

  return (
    <QueryScreen query={query}>
      {(ride) => {
        // A move to the earliest time allowed is at once too near to be moved again.
        const isLeaving = moving.isPending || moving.isSuccess;
        if (checkMovable(ride, now) && !isLeaving) return <Unmovable ride={ride} />;
        if (!ride.packageId) return <MoveForm ride={ride} period={null} moving={moving} />;
        return (
          <QueryScreen query={period}>
            {(bought) => <MoveForm ride={ride} period={bought} moving={moving} />}
          </QueryScreen>
        );
      }}
    </QueryScreen>
  );
}

/** The deadline passed, or the ride was cancelled, while this screen was open. */
function Unmovable({ ride }: { ride: Ride }) {
  return (
    <Screen>
      <RideTerms ride={ride} />
      <RidePlan ride={ride} />
    </Screen>
  );
}

function MoveForm(props: MoveSubject) {
  const { ride, moving } = props;
  const { t } = useTranslation();
  const { present, choice, change, slot, isUnchanged, confirm } = useMove(props);
  const stranding = useStranding(ride, choice.date);
  const names = namesIn(ride);
  const target = isUnchanged ? null : slot.accepted;
  const pickup = target && (target.date === present.date ? target.time : formatWallTime(target));
  const error = stranding.error ?? moving.error;

  const footer = (
    <SlotFooter slot={slot} onChange={change}>
      {stranding.strandsChild && <StrandedChildWarning />}
      <Problem error={error} onRetry={stranding.error ? stranding.retry : confirm} />
      <Button
        label={pickup ? t('ride.move.buttonTo', { pickup }) : t('ride.move.button')}
        busy={moving.isPending}
        disabled={!target || !stranding.isKnown}
        disabledReason={isUnchanged && moving.isIdle ? t('ride.move.unchanged') : null}
        onPress={confirm}
      />
    </SlotFooter>
  );

  return (
    <Screen footer={footer}>
      <ChildHeading
        child={{ ...ride.child, name: names.child }}
        title={t(`ride.names.${ride.type}`, names)}
        subtitle={t('ride.move.now', { pickup: formatWallTime(present) })}
      />
      <Shortcuts present={present} slot={slot} value={choice} onChange={change} />
      <SlotFields slot={slot} value={choice} onChange={change} hidesOutage={!!error} />
    </Screen>
  );
}
