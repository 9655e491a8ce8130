import { useChildren, usePackages, useRenewNow } from '@homebell/client';
import { firstName, formatLocalDate, type Package, type RenewalProblem } from '@homebell/domain';
import { Avatar, Banner, Button, Card, Column, Row, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useAppNavigation, useFormat } from '../../common/index.ts';

/** A card for each school run that will stop unless the parent renews it. */
export function RenewalProblems() {
  const packages = usePackages().data ?? [];
  return packages.map(
    (each) =>
      each.isLatest &&
      each.renewalProblem && (
        <RenewalCard key={each.id} latest={each} problem={each.renewalProblem} />
      ),
  );
}

function RenewalCard({ latest, problem }: { latest: Package; problem: RenewalProblem }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const renewal = useRenewNow();
  const child = useChildren().data?.find(({ id }) => id === latest.childId);
  const name = child ? firstName(child.name) : t('rideParts.someChild');
  const dates = { from: formatLocalDate(problem.startDate), to: formatLocalDate(problem.endDate) };
  const reason =
    problem.kind === 'priceRise'
      ? t('home.renewal.newPrice', { was: money(latest.priceMinor) })
      : problem.declineReason;
  const renew = () =>
    renewal.mutate(latest.id, {
      onSuccess: ({ orderId }) => navigation.navigate('Payment', { orderId }),
    });

  return (
    <Card>
      <Row>
        <Avatar {...child} name={name} />
        <Column gap="none" grow>
          <Text variant="strong">{t('home.renewal.heading', { child: name })}</Text>
          <Text variant="caption" ink="quiet">
            {t('home.renewal.period', dates)}
          </Text>
        </Column>
      </Row>
      <Banner
        title={t(`home.renewal.${problem.kind}`)}
        message={[reason, t('home.renewal.unbooked')].filter(Boolean).join(' ')}
      />
      <Problem error={renewal.error} />
      <Column gap="none">
        <Button
          kind="tinted"
          label={t('home.renewal.renew', { price: money(problem.priceMinor) })}
          busy={renewal.isPending}
          onPress={renew}
        />
        <Button
          kind="text"
          label={t('home.renewal.open')}
          onPress={() => navigation.navigate('Package', { packageId: latest.id })}
        />
      </Column>
    </Card>
  );
}
