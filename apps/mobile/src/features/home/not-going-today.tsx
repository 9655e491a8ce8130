import { useAddDaysOff, useDaysOffPreview } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Button, FactRow, space, themedStyles } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newId, useFormat, useToday } from '../../common/index.ts';
import { CostConfirmation } from '../../common/rides/cost-confirmation.tsx';
import { namesIn } from '../../common/rides/describe-ride.ts';

/** Gives the ride's child today off, which cancels both legs, once the parent has seen the cost. */
export function NotGoingToday({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'home.notGoing' });
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const [id] = useState(newId);
  const [isAsking, setAsking] = useState(false);
  const dayOff = { childIds: ride.childId ? [ride.childId] : [], fromDate: today, toDate: today };
  const preview = useDaysOffPreview(isAsking ? dayOff : null);
  const add = useAddDaysOff();
  const names = namesIn(ride);
  const close = () => setAsking(false);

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
      <CostConfirmation
        visible={isAsking}
        title={t('title', names)}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        cost={preview}
        write={add}
        onConfirm={(consent) => add.mutate({ ...dayOff, ...consent, id }, { onSuccess: close })}
        onClose={close}
      >
        {preview.data?.rides.map(({ rideId, type, scheduledAt, feeMinor }) => (
          <FactRow
            key={rideId}
            label={t(type, { time: format.time(scheduledAt) })}
            value={feeMinor > 0 ? format.money(feeMinor) : t('free')}
          />
        ))}
      </CostConfirmation>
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
