import { useAddDaysOff, useDaysOffPreview } from '@homebell/client';
import type { CancellationPreview, Ride } from '@homebell/domain';
import { Bone, Button, Confirmation, FactRow, Line, space, themedStyles } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newId, Problem, QueryView, useFormat, useToday } from '../../common/index.ts';
import { CancellationCostNote } from '../../common/rides/cancellation-cost.tsx';
import { namesIn } from '../../common/rides/describe-ride.ts';

/** Gives the ride's child today off, which cancels both legs, once the parent has seen the cost. */
export function NotGoingToday({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'home.notGoing' });
  const styles = useStyles();
  const today = useToday();
  const [id] = useState(newId);
  const [isAsking, setAsking] = useState(false);
  const dayOff = { childIds: ride.childId ? [ride.childId] : [], fromDate: today, toDate: today };
  const preview = useDaysOffPreview(isAsking ? dayOff : null);
  const add = useAddDaysOff();
  const names = namesIn(ride);

  function close() {
    setAsking(false);
    add.reset();
  }

  function confirm() {
    add.mutate({ ...dayOff, id, expectedFeeMinor: preview.data?.feeMinor }, { onSuccess: close });
  }

  return (
    <>
      <View style={styles.foot}>
        <Button
          kind="text"
          label={t('open')}
          aria-label={t('openFor', names)}
          onPress={() => setAsking(true)}
        />
      </View>
      <Confirmation
        visible={isAsking}
        title={t('title', names)}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        busy={add.isPending}
        disabled={!preview.data}
        onConfirm={confirm}
        onClose={close}
      >
        <QueryView query={preview} skeleton={<Bone height={96} />}>
          {(cost) => <RidesAndCost cost={cost} />}
        </QueryView>
        <Problem error={add.error} />
      </Confirmation>
    </>
  );
}

function RidesAndCost({ cost }: { cost: CancellationPreview }) {
  const { t } = useTranslation('translation', { keyPrefix: 'home.notGoing' });
  const format = useFormat();
  return (
    <>
      {cost.rides.map(({ rideId, type, scheduledAt, feeMinor }) => (
        <FactRow
          key={rideId}
          label={t(type, { time: format.time(scheduledAt) })}
          value={feeMinor > 0 ? format.money(feeMinor) : t('free')}
        />
      ))}
      <Line />
      <CancellationCostNote cost={cost} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // It runs out to the edges of the card that it ends.
  foot: {
    marginTop: space.xs,
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
