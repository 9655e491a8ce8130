import type { Package } from '@homebell/domain';
import { Button, Card, Column, corners, Icon, Row, space, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppNavigation } from '../../common/index.ts';
import { PackageOverview } from './package-overview.tsx';
import { RenewalAlert, useRenewalOutlook } from './renewal.tsx';
import { useMayBookMakeUp } from './series.ts';
import { UnpaidPackage } from './unpaid-package.tsx';
import { useRider } from './use-rider.ts';

/** A school run on Schedule. */
export function PackageCard({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.actions' });
  const navigation = useAppNavigation();
  const child = useRider(bought.childId).name;
  const outlook = useRenewalOutlook(bought);
  const mayBookMakeUp = useMayBookMakeUp(bought);
  const params = { packageId: bought.id };

  if (bought.status === 'pendingPayment') {
    return (
      <Card>
        <PackageOverview bought={bought} />
        <UnpaidPackage unpaid={bought} />
      </Card>
    );
  }
  return (
    <Card>
      <TouchableRipple
        role="button"
        borderless
        onPress={() => navigation.navigate('Package', params)}
        style={styles.target}
      >
        <Column>
          <PackageOverview bought={bought} trailing={<Icon name="chevron-right" />} />
          {!bought.renewalProblem && (
            <Row gap="sm">
              <Icon name={bought.renews ? 'autorenew' : 'autorenew-off'} size={18} />
              <Text variant="caption" ink="quiet" grow>
                {outlook}
              </Text>
            </Row>
          )}
        </Column>
      </TouchableRipple>
      <RenewalAlert bought={bought} />
      <Row gap="sm">
        <Button
          grow
          kind="tinted"
          label={t('changeTimes')}
          aria-label={t('changeTimesFor', { child })}
          onPress={() => navigation.navigate('ChangeTimes', params)}
        />
        {mayBookMakeUp && (
          <Button
            grow
            kind="tinted"
            label={t('useCredit')}
            aria-label={t('useCreditFor', { child })}
            onPress={() => navigation.navigate('MakeUpRide', params)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  target: {
    margin: -space.lg,
    marginBottom: -space.sm,
    padding: space.lg,
    paddingBottom: space.sm,
    borderRadius: corners.card,
  },
});
