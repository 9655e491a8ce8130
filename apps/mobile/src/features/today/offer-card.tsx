import { RequestError, serverNow, useAcceptOffer, useDeclineOffer } from '@homebell/client';
import type { Offer, Ride } from '@homebell/domain';
import {
  Button,
  Card,
  Column,
  haptics,
  Icon,
  type IconName,
  IconTile,
  Row,
  Text,
  themedStyles,
  useToast,
} from '@homebell/ui';
import { differenceInMinutes } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Problem, useAppNavigation, useFormat } from '../../common/index.ts';
import { Countdown } from './countdown.tsx';
import { RIDE_TYPE_ICONS } from './ride-type-icons.ts';

const SOON_MINUTES = 3;

const mustStartSoon = ({ startBy }: Ride) =>
  startBy !== null && differenceInMinutes(startBy, serverNow()) < SOON_MINUTES;

const describeDrive = (seconds: number, km: number) => ({
  minutes: Math.max(1, Math.round(seconds / secondsInMinute)),
  km: km.toFixed(1),
});

/** Today stays mounted under the other screens, so an offer is felt on any of them. */
function useAnnounceOffer(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useAppNavigation();
  useEffect(() => {
    haptics.warn();
    if (navigation.isFocused())
      AccessibilityInfo.announceForAccessibility(t('today.offer.arrived'));
    else toast(t('today.offer.arrived'));
  }, [navigation, t, toast]);
}

interface OfferCardProps {
  offer: Offer;
  now: Date;
  /** The driver has no other ride, so accepting may open this one. */
  isFree: boolean;
}

export function OfferCard({ offer, now, isFree }: OfferCardProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'today' });
  const { money, time } = useFormat();
  useAnnounceOffer();

  return (
    <Card style={useStyles().card}>
      <Row accessible>
        <IconTile icon={RIDE_TYPE_ICONS[offer.type]} size={44} />
        <Column gap="none" grow>
          <Text variant="strong">{t(`types.${offer.type}`)}</Text>
          <Text variant="caption" ink="quiet">
            {t('offer.pickupAt', { time: time(offer.pickupAt) })}
          </Text>
        </Column>
        <Text variant="title" role={undefined}>
          {money(offer.payMinor)}
        </Text>
      </Row>
      <Column accessible gap="xs">
        <Fact icon="near-me">
          {t('offer.toPickup', describeDrive(offer.secondsToPickup, offer.kmToPickup))}
        </Fact>
        <Fact icon="map-marker-path">
          {t('offer.ride', describeDrive(offer.plannedSeconds, offer.km))}
        </Fact>
        {offer.extraStops > 0 && (
          <Fact icon="map-marker-plus-outline">
            {t('offer.stops', { count: offer.extraStops })}
          </Fact>
        )}
        {offer.isPreviousDriver && <Fact icon="account-heart-outline">{t('offer.regular')}</Fact>}
      </Column>
      <Countdown offer={offer} now={now} />
      <Answers rideId={offer.rideId} isFree={isFree} />
    </Card>
  );
}

function Fact({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={20} />
      <Text grow>{children}</Text>
    </Row>
  );
}

function Answers({ rideId, isFree }: { rideId: string; isFree: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'today.offer' });
  const toast = useToast();
  const navigation = useAppNavigation();
  const [accepting, declining] = [useAcceptOffer(), useDeclineOffer()];

  async function accept() {
    try {
      const ride = await accepting.mutateAsync(rideId);
      haptics.success();
      if (isFree && mustStartSoon(ride)) navigation.navigate('DriverRide', { rideId });
    } catch (error) {
      // A refused offer takes its card away, and the reason must outlast it.
      if (RequestError.isRefusal(error)) toast(error.message);
    }
  }

  return (
    <>
      <Problem error={accepting.error ?? declining.error} />
      <Row gap="sm">
        <Button
          kind="text"
          tone="neutral"
          label={t('decline')}
          busy={declining.isPending}
          disabled={accepting.isPending}
          onPress={() => declining.mutate(rideId)}
        />
        <Button
          grow
          label={t('accept')}
          busy={accepting.isPending}
          disabled={declining.isPending}
          onPress={() => void accept()}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderWidth: 2, borderColor: palette.action.strong },
}));
