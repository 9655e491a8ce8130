import {
  Button,
  type ButtonProps,
  Card,
  Column,
  IconTile,
  Row,
  StateMessage,
  Text,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../common/index.ts';
import { PushInvitation } from '../notifications/push-invitation.tsx';
import { NextRides, useNextRides } from './next-rides.tsx';

/** It invites a new family to set up a package, and shows any other their next rides. */
export function NoRides() {
  const { t } = useTranslation('translation', { keyPrefix: 'home.empty' });
  const hasRidesAhead = useNextRides().length > 0;

  if (!hasRidesAhead) {
    return (
      <StateMessage icon="calendar-blank-outline" title={t('title')} message={t('message')}>
        <WaysToBook kind="filled" />
      </StateMessage>
    );
  }
  return (
    <>
      <Card>
        <Row>
          <IconTile icon="calendar-blank-outline" size={44} />
          <Text variant="heading" grow>
            {t('title')}
          </Text>
        </Row>
      </Card>
      <PushInvitation />
      <NextRides />
      <WaysToBook kind="tinted" />
    </>
  );
}

function WaysToBook({ kind }: Pick<ButtonProps, 'kind'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'home.empty' });
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <Button kind={kind} label={t('setUp')} onPress={() => navigation.navigate('PackageSetup')} />
      <Button kind="text" label={t('book')} onPress={() => navigation.navigate('QuickRide')} />
    </Column>
  );
}
