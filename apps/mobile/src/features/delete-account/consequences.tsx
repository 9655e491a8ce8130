import { DELETION_GRACE_DAYS, type DeletionPreview } from '@homebell/domain';
import { ListRow, RowGroup, Section } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../common/index.ts';

/** What deleting this account does, in the order in which it happens. */
export function Consequences({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation('translation', { keyPrefix: 'deleteAccount' });
  const { money } = useFormat();
  const { role } = useUser();
  const { ridesGivenUp, refundMinor, payOutMinor, hasChildAboard } = preview;

  return (
    <>
      <Section title={t('now')}>
        <RowGroup>
          {ridesGivenUp > 0 && (
            <ListRow
              icon="calendar-remove-outline"
              tone="attention"
              title={t(`${role}.rides`, { count: ridesGivenUp })}
              subtitle={t(`${role}.ridesDetail`)}
            />
          )}
          {hasChildAboard && (
            <ListRow
              icon="car"
              tone="live"
              title={t('childAboard')}
              subtitle={t('childAboardDetail')}
            />
          )}
          <ListRow
            icon="stop-circle-outline"
            tone="neutral"
            title={t(`${role}.stops`)}
            subtitle={t(`${role}.stopsDetail`)}
          />
          {refundMinor > 0 && (
            <ListRow
              icon="cash-refund"
              tone="done"
              title={t('refund', { amount: money(refundMinor) })}
              subtitle={t('refundDetail')}
            />
          )}
          {payOutMinor > 0 && (
            <ListRow
              icon="wallet-outline"
              title={t('payOut', { amount: money(payOutMinor) })}
              subtitle={t('payOutDetail')}
            />
          )}
        </RowGroup>
      </Section>

      <Section title={t('after', { days: DELETION_GRACE_DAYS })} note={t('grace')}>
        <RowGroup>
          <ListRow
            icon="trash-can-outline"
            tone="neutral"
            title={t('erased')}
            subtitle={t(`${role}.erasedDetail`)}
          />
          <ListRow
            icon="receipt-text-outline"
            tone="neutral"
            title={t(`${role}.money`)}
            subtitle={t(`${role}.moneyDetail`)}
          />
        </RowGroup>
      </Section>
    </>
  );
}
