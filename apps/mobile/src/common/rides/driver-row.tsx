import type { DriverCard } from '@homebell/domain';
import { Avatar, Column, Icon, palettes, Row, space, Text, useHasLargeText } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const LONGEST_PLATE_BESIDE = 9;

/** Who is driving, and the car to look out for. */
export function DriverRow({ driver }: { driver: DriverCard }) {
  const isCarBelow = useHasLargeText() || driver.vehicle.plate.length > LONGEST_PLATE_BESIDE;
  return (
    <Column gap="sm">
      <Row>
        <Avatar name={driver.name} photoUrl={driver.photoUrl} />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {driver.name}
          </Text>
          <Rating driver={driver} />
        </Column>
        {!isCarBelow && (
          <Column gap="none" align="flex-end" style={styles.car}>
            <Car driver={driver} align="right" />
          </Column>
        )}
      </Row>
      {isCarBelow && (
        <Column gap="xs" align="flex-start">
          <Car driver={driver} />
        </Column>
      )}
    </Column>
  );
}

function Car({ driver, align }: { driver: DriverCard; align?: 'right' }) {
  const { t } = useTranslation();
  const { make, model, plate } = driver.vehicle;
  return (
    <>
      <View style={styles.plate}>
        <Text
          variant="label"
          aria-label={t('rideParts.driver.plate', { plate })}
          style={styles.plateText}
        >
          {plate}
        </Text>
      </View>
      <Text variant="caption" ink="quiet" align={align} numberOfLines={2}>
        {make} {model}
      </Text>
    </>
  );
}

function Rating({ driver: { ratingAvg, ratingCount: count } }: { driver: DriverCard }) {
  const { t } = useTranslation('translation', { keyPrefix: 'rideParts.driver' });
  const average = ratingAvg?.toFixed(1);
  return (
    <Row gap="xs">
      {!!average && <Icon name="star" size={16} ink="action" />}
      <Text
        variant="caption"
        ink="quiet"
        aria-label={average && t('rating', { average, count })}
        grow
      >
        {average ? `${average} (${count})` : t('unrated')}
      </Text>
    </Row>
  );
}

// A number plate looks the same by day and by night.
const styles = StyleSheet.create({
  car: { maxWidth: '42%' },
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: palettes.light.bell,
  },
  plateText: { color: palettes.light.text, letterSpacing: 1 },
});
