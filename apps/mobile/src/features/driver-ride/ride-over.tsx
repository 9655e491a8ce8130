import { useEarnings } from '@homebell/client';
import { type Ride, toWallTime } from '@homebell/domain';
import { Banner, Button, Card, Column, Screen, StateMessage, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useArea, useFormat, useOpenTab } from '../../common/index.ts';
import { CallSupport } from '../sos/call-support.tsx';
import { useStepsOf } from '../streaming/step-log.ts';
import { UnsentSteps } from '../streaming/unsent-steps.tsx';
import { ENDING_LOOKS, endingOf } from './ending.ts';

/** A ride that was handed back can no longer be read, so there is only its id. */
export function RideOver({ rideId, ride }: { rideId: string; ride?: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide.over' });
  const openTab = useOpenTab();
  const ending = ride ? endingOf(ride) : 'handedBack';
  const wasPickedUp = useStepsOf(rideId).some(({ step }) => step.kind === 'pickUp');
  const mayHaveChild = wasPickedUp && ending !== 'completed';

  return (
    <Screen
      footer={
        <Button
          large
          kind={mayHaveChild ? 'tinted' : 'filled'}
          label={t('back')}
          onPress={() => openTab('Today')}
        />
      }
    >
      <StateMessage
        {...ENDING_LOOKS[ending]}
        title={t(`${ending}.title`)}
        message={mayHaveChild ? undefined : t(`${ending}.message`)}
      >
        {mayHaveChild && (
          <Banner tone="danger" title={t('strayTitle')} message={t('stray')}>
            <CallSupport tone="danger" />
          </Banner>
        )}
        <UnsentSteps />
        {ride && !mayHaveChild && <Earned ride={ride} />}
      </StateMessage>
    </Screen>
  );
}

function Earned({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const week = useEarnings(toWallTime(ride.scheduledAt, useArea().timeZone).date).data;
  const earning = week?.days
    .flatMap((day) => day.earnings)
    .find(({ rideId }) => rideId === ride.id);
  if (!earning) return null;
  return (
    <Card>
      <Column accessible gap="none" align="center">
        <Text ink="quiet">{t('driverRide.over.earned')}</Text>
        <Text variant="display">{money(earning.amountMinor)}</Text>
      </Column>
    </Card>
  );
}
