import { useRenewNow } from '@homebell/client';
import { formatLocalDate, type Package, type RenewalProblem } from '@homebell/domain';
import { Banner, Button } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useAppNavigation, useFormat } from '../../common/index.ts';

/** Why the next period wasn't bought, and the button that buys it. */
export function RenewNow({ latest, problem }: { latest: Package; problem: RenewalProblem }) {
  const { t } = useTranslation('translation', { keyPrefix: 'home.renewal' });
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const renewal = useRenewNow();
  const dates = { from: formatLocalDate(problem.startDate), to: formatLocalDate(problem.endDate) };
  const reason =
    problem.kind === 'priceRise'
      ? t('oldPrice', { was: money(latest.priceMinor) })
      : problem.declineReason;
  const renew = () =>
    renewal.mutate(latest.id, {
      onSuccess: ({ orderId }) => navigation.navigate('Payment', { orderId }),
    });

  return (
    <>
      <Banner
        title={t(problem.kind)}
        message={[reason, t('unbooked', dates)].filter(Boolean).join(' ')}
      />
      <Problem error={renewal.error} />
      <Button
        kind="tinted"
        label={t('renew', { price: money(problem.priceMinor) })}
        busy={renewal.isPending}
        onPress={renew}
      />
    </>
  );
}
