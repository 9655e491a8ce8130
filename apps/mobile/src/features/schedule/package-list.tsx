import { usePackages } from '@homebell/client';
import type { Package } from '@homebell/domain';
import { Button, Card, Column, IconTile, Row, Section, SkeletonCards, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { QueryView, useAppNavigation } from '../../common/index.ts';
import { PackageCard } from '../packages/package-card.tsx';

/** A school run gets one card, for its present period, even once the next has been bought. */
function isFirstOfSeries(one: Package, all: Package[]): boolean {
  return !all.some((other) => other.seriesId === one.seriesId && other.startDate < one.startDate);
}

export function PackageList({ childId }: { childId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: all, error, refetch } = usePackages();
  const data = all?.filter(
    (one) => (!childId || one.childId === childId) && isFirstOfSeries(one, all),
  );
  const add = {
    label: t('schedule.packages.add'),
    onPress: () => navigation.navigate('PackageSetup', { childId }),
  };

  const empty = (
    <Card>
      <Row>
        <IconTile icon="bag-personal-outline" />
        <Column gap="none" grow>
          <Text variant="strong">{t('schedule.packages.emptyTitle')}</Text>
          <Text variant="caption" ink="quiet">
            {t('schedule.packages.emptyMessage')}
          </Text>
        </Column>
      </Row>
      <Button {...add} />
    </Card>
  );

  return (
    <Section title={t('schedule.packages.title')}>
      <QueryView
        query={{ data, error, refetch }}
        skeleton={<SkeletonCards label={t('common.loading')} count={1} />}
        empty={empty}
      >
        {(packages) => (
          <>
            {packages.map((each) => (
              <PackageCard key={each.id} bought={each} />
            ))}
            <Button kind="tinted" icon="plus" {...add} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
