import type { LatLng } from '@homebell/domain';
import { Button, Screen, Text } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AreaMap } from '../../device/map/area-map.tsx';

interface PinDropProps {
  /** Null shows the whole area. */
  from: LatLng | null;
  onDone: (point: LatLng) => void;
}

export function PinDrop({ from, onDone }: PinDropProps) {
  const { t } = useTranslation();
  const [point, setPoint] = useState(from);
  const footer = (
    <>
      <Text variant="caption" ink="quiet" align="center">
        {t('places.pin.how')}
      </Text>
      <Button
        label={t('places.pin.use')}
        disabled={!point}
        onPress={() => point && onDone(point)}
      />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <AreaMap
        label={t('places.pin.map')}
        focus={from ? [from] : undefined}
        onPinMoved={setPoint}
        style={styles.map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
