import { Button, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useFormat } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { PushInvitation } from '../notifications/push-invitation.tsx';
import { useNextRide } from './next-ride.tsx';

/** It invites a new family to set up a package, and tells any other when their next ride is. */
export function NoRides() {
  const { t } = useTranslation('translation', { keyPrefix: 'home.empty' });
  const format = useFormat();
  const navigation = useAppNavigation();
  const next = useNextRide();
  const message = next
    ? t('next', { ...namesIn(next), when: format.dayAndTime(next.scheduledAt) })
    : t('message');

  return (
    <>
      {next && <PushInvitation />}
      <StateMessage icon="calendar-blank-outline" title={t('title')} message={message}>
        <Button
          kind={next ? 'tinted' : 'filled'}
          label={t('setUp')}
          onPress={() => navigation.navigate('PackageSetup')}
        />
        <Button kind="text" label={t('book')} onPress={() => navigation.navigate('QuickRide')} />
      </StateMessage>
    </>
  );
}
