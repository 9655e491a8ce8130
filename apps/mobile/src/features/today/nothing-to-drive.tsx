import type { Driver } from '@homebell/domain';
import { Button, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useIsOnline } from '../../common/index.ts';
import { VERIFICATION_LOOKS } from '../driver-onboarding/verification-looks.ts';

const IDLE_LOOKS = {
  offer: { icon: 'radar', tone: 'live' },
  signal: { icon: 'cloud-off-outline', tone: 'attention' },
  resting: { icon: 'coffee-outline', tone: 'neutral' },
} as const;

/** Says why there are no rides, and what would bring some. */
export function NothingToDrive({ driver }: { driver: Driver | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useIsOnline();
  const openDocuments = () => navigation.navigate('DriverOnboarding');

  if (!driver) {
    return (
      <StateMessage
        icon="card-account-details-outline"
        title={t('driverOnboarding.welcome.title')}
        message={t('driverOnboarding.welcome.message')}
      >
        <Button label={t('today.verification.begin')} onPress={openDocuments} />
      </StateMessage>
    );
  }

  const status = driver.verificationStatus;
  if (status !== 'approved') {
    return (
      <StateMessage
        {...VERIFICATION_LOOKS[status]}
        title={t(`driverOnboarding.statuses.${status}.headline`)}
        message={driver.rejectReason ?? t(`driverOnboarding.statuses.${status}.message`)}
      >
        <Button kind="tinted" label={t(`today.verification.${status}`)} onPress={openDocuments} />
      </StateMessage>
    );
  }

  const waitingFor = isConnected ? 'offer' : 'signal';
  const state = driver.online ? waitingFor : 'resting';
  return (
    <StateMessage
      {...IDLE_LOOKS[state]}
      title={t(`today.empty.${state}.title`)}
      message={t(`today.empty.${state}.message`)}
    />
  );
}
