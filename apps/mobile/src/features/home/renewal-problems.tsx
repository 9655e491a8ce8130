import { useChildren, usePackages } from '@homebell/client';
import { firstName, type Package } from '@homebell/domain';
import { Avatar, Card, ListRow, space } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../common/index.ts';
import { RenewNow } from './renew-now.tsx';

/** A card for each school run that will stop unless the parent renews it. */
export function RenewalProblems() {
  const latestPackages = usePackages().data?.filter(({ isLatest }) => isLatest);
  return latestPackages?.map(
    (latest) =>
      latest.renewalProblem && (
        <Card key={latest.id}>
          <PackageRow latest={latest} />
          <RenewNow latest={latest} problem={latest.renewalProblem} />
        </Card>
      ),
  );
}

function PackageRow({ latest }: { latest: Package }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const child = useChildren().data?.find(({ id }) => id === latest.childId);
  const name = child ? firstName(child.name) : t('rideParts.someChild');
  return (
    <View style={styles.toCardEdges}>
      <ListRow
        leading={<Avatar {...child} name={name} />}
        title={t('home.renewal.heading', { child: name })}
        onPress={() => navigation.navigate('Package', { packageId: latest.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toCardEdges: { marginHorizontal: -space.lg, marginVertical: -space.md },
});
