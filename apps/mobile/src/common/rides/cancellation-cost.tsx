import { type CancellationCost, FREE_CHANGE_MINUTES, LATE_FEE_PERCENT } from '@homebell/domain';
import { Banner, Column, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../time/use-format.ts';

export function StrandedChildWarning() {
  const { t } = useTranslation('translation', { keyPrefix: 'rideParts.cost' });
  return <Banner title={t('strandsTitle')} message={t('strands')} />;
}

/** What a cancellation would cost, in words, after a warning if it leaves a child at school. */
export function CancellationCostNote({ cost }: { cost: CancellationCost }) {
  const { t } = useTranslation('translation', { keyPrefix: 'rideParts.cost' });
  const { money } = useFormat();
  const price = cost.feeMinor > 0 ? 'fee' : 'free';
  const fee = money(cost.feeMinor);
  const returned = [
    cost.refundMinor > 0 && money(cost.refundMinor),
    cost.credits > 0 && t('credits', { count: cost.credits }),
  ]
    .filter(Boolean)
    .join(t('and'));

  return (
    <>
      {cost.strandsChild && <StrandedChildWarning />}
      <Column gap="xs">
        <Text announced variant="strong">
          {returned ? t(`${price}With`, { fee, returned }) : t(price, { fee })}
        </Text>
        {price === 'fee' && (
          <Text variant="caption" ink="quiet">
            {t('whyFee', { minutes: FREE_CHANGE_MINUTES, percent: LATE_FEE_PERCENT })}
          </Text>
        )}
      </Column>
    </>
  );
}
