import type { DriverCard } from '@homebell/domain';
import { Avatar, Column, Icon, palettes, Row, space, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Who is driving, and the car to look out for. */
export function DriverRow({ driver }: { driver: DriverCard }) {
  const { t } = useTranslation();
  const { make, model, plate } = driver.vehicle;
  return (
    <Row>
      <Avatar name={driver.name} photoUrl={driver.photoUrl} size={48} />
      <Column gap="none" grow>
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {driver.name}
          </Text>
          <Rating driver={driver} />
        </Row>
        <Row gap="sm">
          <Text variant="caption" ink="quiet" numberOfLines={1} style={styles.name}>
            {make} {model}
          </Text>
          <View style={styles.plate}>
            <Text
              variant="label"
              aria-label={t('rideParts.driver.plate', { plate })}
              style={styles.plateText}
            >
              {plate}
            </Text>
          </View>
        </Row>
      </Column>
    </Row>
  );
}

function Rating({ driver: { ratingAvg, ratingCount: count } }: { driver: DriverCard }) {
  const { t } = useTranslation();
  const average = ratingAvg?.toFixed(1);
  return (
    <Row gap="none">
      <Icon name={average ? 'star' : 'star-outline'} size={16} ink="attention" />
      <Text
        variant="label"
        ink="quiet"
        aria-label={average && t('rideParts.driver.rating', { average, count })}
        style={styles.average}
      >
        {average ?? t('rideParts.driver.unrated')}
      </Text>
    </Row>
  );
}

// A number plate looks the same by day and by night.
const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  average: { marginLeft: 2 },
  plate: {
    maxWidth: '70%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: palettes.light.bell,
  },
  plateText: { color: palettes.light.text, letterSpacing: 1 },
});
