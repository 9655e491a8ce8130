import { useSetRenewal } from '@homebell/client';
import { formatLocalDate, type Package, toWallTime } from '@homebell/domain';
import { RowGroup, SwitchRow } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useArea, useFormat } from '../../common/index.ts';
import { laterDate } from '../../common/time/wall-clock.ts';
import { RenewNow } from '../home/renew-now.tsx';
import { useOtherPeriods } from './series.ts';

/** What comes next for the school run: a charge, or its last day. */
export function useRenewalOutlook(bought: Package): string {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.renewal' });
  const { timeZone } = useArea();
  const { money } = useFormat();
  const lastDate = useOtherPeriods(bought)
    .map(({ endDate }) => endDate)
    .reduce(laterDate, bought.endDate);
  const { renews, nextRenewal, renewalProblem } = bought;

  if (!renews) return t('off', { date: formatLocalDate(lastDate) });
  if (renewalProblem || !nextRenewal) return t('waiting');
  const next = t('next', {
    date: formatLocalDate(toWallTime(nextRenewal.chargeAt, timeZone).date),
    price: money(nextRenewal.priceMinor),
  });
  return bought.isLatest ? next : `${t('paidUntil', { date: formatLocalDate(lastDate) })}. ${next}`;
}

export function RenewalAlert({ bought }: { bought: Package }) {
  return bought.renewalProblem && <RenewNow latest={bought} problem={bought.renewalProblem} />;
}

export function RenewalSwitch({ bought }: { bought: Package }) {
  const { t } = useTranslation();
  const choice = useSetRenewal();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="autorenew"
          title={t('packages.renewal.title')}
          subtitle={useRenewalOutlook(bought)}
          value={choice.isPending ? choice.variables.renews : bought.renews}
          disabled={choice.isPending}
          onChange={(renews) => choice.mutate({ id: bought.id, renews })}
        />
      </RowGroup>
      {choice.isError && (
        <Problem error={choice.error} onRetry={() => choice.mutate(choice.variables)} />
      )}
    </>
  );
}
