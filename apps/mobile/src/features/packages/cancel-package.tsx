import { useCancelPackage, usePackageCancellationCost } from '@homebell/client';
import type { Package } from '@homebell/domain';
import { Banner, Button, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CostConfirmation } from '../../common/rides/cost-confirmation.tsx';
import { describeDates } from '../../common/time/day-words.ts';
import { isRunning, useOtherPeriods } from './series.ts';
import { useRider } from './use-rider.ts';

/** Ends the whole school run, once the parent has seen what that costs and what comes back. */
export function CancelPackage({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.cancel' });
  const toast = useToast();
  const child = useRider(bought.childId).name;
  const [isAsking, setAsking] = useState(false);
  const cost = usePackageCancellationCost(isAsking ? bought.id : null);
  const cancel = useCancelPackage();
  const otherPeriods = useOtherPeriods(bought).map(({ startDate, endDate }) =>
    t('otherPeriod', { dates: describeDates(startDate, endDate, 'd MMM') }),
  );

  function onSuccess() {
    setAsking(false);
    toast(t('done'));
  }

  return (
    <>
      {isRunning(bought) && (
        <Button
          kind="text"
          tone="neutral"
          icon="close-circle-outline"
          label={t('action')}
          onPress={() => setAsking(true)}
        />
      )}
      <CostConfirmation
        visible={isAsking}
        title={t('title', { child })}
        message={
          cost.data && [t('rides', { count: cost.data.rides.length }), ...otherPeriods].join(' ')
        }
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        cost={cost}
        write={cancel}
        onConfirm={(consent) => cancel.mutate({ id: bought.id, ...consent }, { onSuccess })}
        onClose={() => setAsking(false)}
      >
        {cost.data?.hasChildAboard && <Banner tone="neutral" message={t('aboard', { child })} />}
      </CostConfirmation>
    </>
  );
}
