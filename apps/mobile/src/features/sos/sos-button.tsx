import { Column, Pinned, space, TARGET_SIZE, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../common/index.ts';
import { HoldDial } from './hold-dial.tsx';
import { useRaiseSos } from './use-raise-sos.ts';

/** Holding it raises an SOS. A tap opens the SOS screen, which explains it and needs no hold. */
export function SosButton({ rideId, size = 52 }: { rideId?: string; size?: number }) {
  const navigation = useAppNavigation();
  const raise = useRaiseSos(rideId);
  const explain = () => navigation.navigate('Sos', { rideId });
  return <HoldDial size={size} onHeld={raise} onLetGo={explain} />;
}

/** The same button, laid out to share a row with `ActionTile`s. */
export function SosTile({ rideId }: { rideId: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center" grow style={styles.tile}>
      <Column style={styles.inFront}>
        <SosButton rideId={rideId} size={TARGET_SIZE} />
      </Column>
      <Pinned>
        <Text aria-hidden variant="small" align="center">
          {t('sos.holdCaption')}
        </Text>
      </Pinned>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: space.xs, zIndex: 1 },
  inFront: { zIndex: 1 },
});
