import { formatPhone } from '@homebell/domain';
import { Button, Column, ListRow, RowGroup, Screen, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useArea, useUser } from '../../common/index.ts';
import { HoldDial } from './hold-dial.tsx';
import { SosProgress } from './sos-progress.tsx';
import { useDial } from './use-dial.ts';
import { useRaiseSos } from './use-raise-sos.ts';

export function SosScreen({ route }: ScreenProps<'Sos'>) {
  const { rideId, sosId } = route.params ?? {};
  const { t } = useTranslation();
  const { role } = useUser();
  const { emergencyPhone, supportPhone } = useArea();
  const dial = useDial();

  return (
    <Screen>
      {sosId ? <SosProgress sosId={sosId} /> : <SosInvitation rideId={rideId} />}
      <RowGroup>
        <ListRow
          icon="phone-alert"
          tone="danger"
          title={t('sos.callEmergency')}
          subtitle={formatPhone(emergencyPhone)}
          onPress={() => dial(emergencyPhone)}
        />
        <ListRow
          icon="headset"
          title={t('sos.callHomebell')}
          subtitle={formatPhone(supportPhone)}
          onPress={() => dial(supportPhone)}
        />
      </RowGroup>
      <Text variant="caption" ink="quiet" align="center">
        {t(`sos.whoIsTold.${role}`)}
      </Text>
    </Screen>
  );
}

function SosInvitation({ rideId }: { rideId?: string }) {
  const { t } = useTranslation();
  const raise = useRaiseSos(rideId);
  return (
    <Column align="center" justify="center" style={{ flexGrow: 1 }}>
      <HoldDial size={168} onHeld={raise} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {t('sos.ask.title')}
        </Text>
        <Text ink="quiet" align="center">
          {t('sos.ask.message')}
        </Text>
      </Column>
      <Button kind="text" tone="danger" label={t('sos.ask.sendNow')} onPress={raise} />
    </Column>
  );
}
